import * as booking from './support/booking.js';
import { CALLER, cardsOf, confirm, fill, phoneBooking, sheetOf, shown } from './support/dispatch.js';
import { expect, expectAccessible, shoot, tap, test } from './support/fixtures.js';

test.use({ haulerOptions: { containers: 4 } });

test('an admin finds a customer, sees their jobs and balance, and corrects their details', async ({
  hauler,
  openApp,
}) => {
  await hauler.takeTo(await phoneBooking(hauler), 'accepted');
  await phoneBooking(hauler);
  await hauler.book();
  const page = await openApp(hauler.owner, 'jobs');

  await tap(page, 'Customers');
  await expect(shown(page, 'Owes $433.00')).toBeVisible();
  await shoot(page, 'customers');
  await fill(page, 'Search customers', 'pena');
  await expect(shown(page, 'Casey Customer')).toHaveCount(0);
  await tap(page, /^José Peña/);
  await expect(cardsOf(page)).toHaveCount(2);
  await expect(shown(page, 'Balance').locator('..')).toContainText('$433.00');
  await shoot(page, 'customer');
  await expectAccessible(page);

  await tap(page, /^Name and contact/);
  await fill(page, 'Name', 'Peña Roofing');
  await fill(page, 'Email', 'not an address');
  await tap(page, 'Save');
  await expect(sheetOf(page)).toContainText('Enter an email address');
  await fill(page, 'Email', ' Office@Example.com');
  await confirm(page, 'Save');
  await expect(shown(page, 'office@example.com')).toBeVisible();
  await expect(cardsOf(page)).toContainText(['Peña Roofing', 'Peña Roofing']);
});

test("a tax-exempt customer's next booking has no tax", async ({ hauler, openApp }) => {
  const { customerId } = await phoneBooking(hauler);
  const page = await openApp(hauler.owner, `customers/${customerId}`);
  await tap(page, 'Tax-exempt', 'switch');
  await expect(page.getByRole('switch', { name: 'Tax-exempt' })).toBeChecked();

  await phoneBooking(hauler);
  await expect(cardsOf(page)).toContainText(['$400.00', '$433.00']);
});

test("undoing a wrong link takes the jobs out of that person's app", async ({ hauler, openApp }) => {
  const wrong = await hauler.join('customer', 'Wrong Person', CALLER.phone);
  const job = await phoneBooking(hauler);
  const theirs = await openApp(wrong);
  await expect(shown(theirs, `#${job.number}`)).toBeVisible();

  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await tap(page, /^José Peña/);
  await tap(page, /^Linked to Wrong Person's account/);
  await shoot(page, 'unlink');
  await confirm(page, 'Unlink');
  await expect(shown(page, 'Allow linking again')).toBeVisible();
  await expect(cardsOf(page)).toHaveCount(1);
  await expect(shown(theirs, `#${job.number}`)).toHaveCount(0);
});

test('an admin rebooks a customer from their last job', async ({ hauler, openApp }) => {
  const first = await hauler.takeTo(await phoneBooking(hauler), 'completed');
  const page = await openApp(hauler.owner, `customers/${first.customerId}`);
  await tap(page, 'Book again');
  await booking.tapDays(page, hauler.day(4), hauler.day(11));
  await booking.goOn(page, 'Your quote');
  await booking.goOn(page, 'Payment');
  await tap(page, 'Book for $433.00');

  await expect(page.getByRole('heading', { name: 'Job #1002' })).toBeVisible();
  const [again] = await booking.jobsOf(hauler);
  const { customerId, address, lat, lng, instructions } = first;
  expect(again).toMatchObject({ customerId, address, lat, lng, instructions });
});
