import { SITE } from '../server/testing/hauler.js';
import * as booking from './support/booking.js';
import { expect, expectAccessible, shoot, tap, test } from './support/fixtures.js';

const { field, goOn, heading, jobsOf, tapDays } = booking;

const CALLER = { name: 'María Peña', phone: '512-555-0142' };

test('an owner takes a phone booking for someone new, waiving their own lead time', async ({
  openApp,
  hauler,
}) => {
  const { owner, day } = hauler;
  const page = await openApp(owner, 'book');
  await field(page, 'Name').fill(CALLER.name);
  await field(page, 'Phone').fill('555-0142');
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('area code');
  await field(page, 'Phone').fill(CALLER.phone);
  await shoot(page, 'phone-customer');
  await expectAccessible(page);
  await goOn(page, 'What size?');

  await owner.patch('/rules', { minLeadHours: 72 });
  await page.reload();
  await booking.toDates(page);
  await tapDays(page, day(1));
  await tap(page, 'Waive my rule for this job');
  await goOn(page, 'Where to?');
  await field(page, 'Delivery address').fill(SITE.address);
  await goOn(page, 'Mark the spot');
  await goOn(page, 'For the driver', 'Confirm spot');
  await expect(field(page, 'Contact phone')).toHaveValue(CALLER.phone);
  await goOn(page, 'Your quote');
  await goOn(page, 'Payment');
  await expect(page.getByRole('radio', { name: 'No card for now' })).toBeChecked();
  await shoot(page, 'phone-pay');
  await tap(page, 'Book for $433.00');

  await expect(page).toHaveURL(/jobs\/[\w-]+$/);
  const [job] = await jobsOf(hauler);
  expect(job).toMatchObject({ customerName: CALLER.name, dropDate: day(1), paymentState: 'unpaid' });
  expect(job.events.map(({ kind }) => kind)).toContain('rule_waived');
});

test("a known caller's address, pin and card are offered again", async ({ openApp, hauler }) => {
  const { owner, book, day } = hauler;
  const first = await book({ by: owner, customer: CALLER });
  const page = await openApp(owner, 'book');
  await tap(page, 'Booked before', 'radio');
  await field(page, 'Search by name or phone').fill('pena');
  await expect(page.getByRole('radio', { name: 'Casey Customer' })).toHaveCount(0);
  await shoot(page, 'phone-known');
  await tap(page, CALLER.name, 'radio');

  await booking.toDates(page);
  await tapDays(page, day(4));
  await goOn(page, 'Where to?');
  await shoot(page, 'saved-address');
  await goOn(page, 'Mark the spot', new RegExp(SITE.address));
  await goOn(page, 'For the driver', 'Confirm spot');
  await goOn(page, 'Your quote');
  await goOn(page, 'Payment');
  await expect(page.getByRole('radio', { name: 'Visa ending in 4242' })).toBeChecked();
  await tap(page, 'Pay $433.00');

  await expect(page).toHaveURL(/jobs\/[\w-]+$/);
  const [job] = await jobsOf(hauler);
  expect(job).toMatchObject({
    ...SITE,
    customerId: first.customerId,
    dropDate: day(4),
    paymentState: 'authorized',
  });
});

test("a caller's declined card doesn't hold up the next phone booking", async ({ openApp, hauler }) => {
  const past = await hauler.book({ by: hauler.owner, customer: CALLER });
  const page = await openApp(hauler.owner, `book?fromJobId=${past.id}`);
  await tapDays(page, hauler.day(4));
  await goOn(page, 'Your quote');
  await goOn(page, 'Payment');
  await tap(page, 'New card', 'radio');
  await booking.payWith(page, booking.DECLINED);
  await expect(heading(page, 'Card declined')).toBeVisible();

  await goOn(page, "Who's it for?", 'Start a different booking');
  await expect(field(page, 'Name')).toHaveValue('');
});

test('booking again starts filled in after a declined booking was settled elsewhere', async ({
  openApp,
  hauler,
}) => {
  const past = await hauler.takeTo(await hauler.book(), 'completed');
  const page = await openApp(hauler.customer, `orders/${past.id}`);
  await goOn(page, 'Which days?', /Book again/);
  await tapDays(page, hauler.day(4));
  await goOn(page, 'Your quote');
  await goOn(page, 'Payment');
  await tap(page, 'New card', 'radio');
  await booking.payWith(page, booking.DECLINED);
  await tap(page, 'Open the order');
  const [declined] = await jobsOf(hauler);
  await hauler.owner.post(`/jobs/${declined.id}/status`, { status: 'accepted', unpaid: true });
  await expect(page.getByRole('button', { name: /^Invoice INV-0002/ })).toBeVisible();

  await tap(page, 'Back');
  await goOn(page, 'Which days?', /Book again/);
  await tapDays(page, hauler.day(4));
  await goOn(page, 'Your quote');
  await expect(page.getByText(SITE.address).filter({ visible: true })).toBeVisible();
});

test('a past order is booked and paid again within six taps', async ({ openApp, hauler }) => {
  const { customer, book, takeTo } = hauler;
  const past = await takeTo(await book(), 'completed');
  const { firstDropDate } = await customer.get('/offer');
  const page = await openApp(customer, `orders/${past.id}`);
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('touchend', () => (globalThis.taps += 1), true);
  });

  await goOn(page, 'Which days?', /Book again/);
  await booking.dayButton(page, firstDropDate).tap();
  await goOn(page, 'Your quote');
  await goOn(page, 'Payment');
  await shoot(page, 'saved-card');
  await goOn(page, 'Booking sent', 'Pay $433.00');

  expect(await page.evaluate(() => globalThis.taps)).toBeLessThanOrEqual(6);
  const [job] = await jobsOf(hauler);
  expect(job).toMatchObject({
    ...SITE,
    dropDate: firstDropDate,
    instructions: past.instructions,
    paymentState: 'authorized',
  });
});

test('an owner books a job again for its customer, and is asked before another draft is lost', async ({
  openApp,
  hauler,
}) => {
  const { owner, book, takeTo, day } = hauler;
  const past = await takeTo(await book(), 'completed');
  const page = await openApp(owner, 'book');
  await field(page, 'Name').fill('Someone Else');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Someone Else');

  await page.goto(`/app/book?fromJobId=${past.id}`);
  await expect(page.getByText('Another booking is unfinished')).toBeVisible();
  await goOn(page, 'Which days?', 'Start this one');
  await tapDays(page, day(4));
  await goOn(page, 'Your quote');
  await goOn(page, 'Payment');
  await tap(page, 'Pay $433.00');

  await expect(heading(page, 'Payment')).toHaveCount(0);
  const [job] = await jobsOf(hauler);
  expect(job).toMatchObject({
    ...SITE,
    customerId: past.customerId,
    dropDate: day(4),
    paymentState: 'authorized',
  });
});

test('a new caller who is tax-exempt is quoted and booked without tax', async ({ openApp, hauler }) => {
  const page = await openApp(hauler.owner, 'book');
  await field(page, 'Name').fill('Made-up Church');
  await field(page, 'Phone').fill(CALLER.phone);
  await tap(page, 'Tax-exempt', 'switch');
  await shoot(page, 'exempt-caller');
  await goOn(page, 'What size?');
  await expect(booking.runningPrice(page)).toContainText('$400.00');
  await booking.toQuote(page, [hauler.day(3)]);
  await expect(page.getByTestId('price-lines')).toContainText('Tax (exempt)$0.00');
  await shoot(page, 'exempt-quote');
  await goOn(page, 'Payment');
  await tap(page, 'Book for $400.00');

  await expect(page).toHaveURL(/jobs\/[\w-]+$/);
  expect(await jobsOf(hauler)).toMatchObject([{ totalCents: 40000 }]);
});
