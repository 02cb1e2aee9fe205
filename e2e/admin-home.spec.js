import { DECLINED_CARD } from '../server/testing/hauler.js';
import { cardsOf, confirm, expectState, fill, phoneBooking, sheetOf, shown } from './support/dispatch.js';
import { expect, expectAccessible, onMonday, reload, shoot, tap, test } from './support/fixtures.js';

test.use(onMonday({ containers: 6, rules: { minLeadHours: 0 } }));

test('from Home, three taps accept a request and give it a driver', async ({ hauler, openApp }) => {
  const job = await hauler.book();
  const page = await openApp(hauler.owner);
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('touchend', () => (window.taps += 1), true);
  });
  await expect(page.getByRole('button', { name: 'New: 1' })).toBeVisible();

  await tap(page, 'Accept, job 1001');
  await expect(sheetOf(page)).toContainText('$433.00');
  await shoot(page, 'accept');
  expect((await reload(hauler, job)).paidCents).toBe(0);
  await tap(page, 'Accept and charge $433.00');
  await expect(sheetOf(page)).toContainText('No stops that day');
  await shoot(page, 'assign');
  await confirm(page, /^Dana Driver/);

  expect(await page.evaluate(() => window.taps)).toBe(3);
  expect(await reload(hauler, job)).toMatchObject({
    status: 'scheduled',
    driverName: 'Dana Driver',
    paidCents: 43300,
  });
  await expect(page.getByRole('button', { name: 'New: 0' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scheduled: 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Revenue today/ })).toContainText('$400.00');
});

test('each count opens its list, and each alert its fix', async ({ server, hauler, openApp }) => {
  const { owner, driver, day, book, takeTo } = hauler;
  const week = { dropDate: day(0), pickupDate: day(7) };
  const overdue = await takeTo(await book(week), 'on_site');
  const unweighed = await takeTo(await book(week), 'completed');
  await server.advance({ days: 9 });
  const next = { dropDate: day(10), pickupDate: day(12) };
  const longName = {
    name: 'Made-up Roofing and Restoration Contractors of Central Texas',
    phone: '512-555-0143',
  };
  const unpaid = await takeTo(await phoneBooking(hauler, { ...next, customer: longName }), 'accepted');
  const blocked = await takeTo(await book(next), 'en_route_drop');
  await driver.post(`/jobs/${blocked.id}/problem`, { reason: 'blocked', note: 'A car is in the driveway' });
  await book({ ...next, card: DECLINED_CARD });

  const page = await openApp(owner);
  const alerts = (kind) => page.getByTestId(`alerts-${kind}`);
  await expect(alerts('payment_failed')).toContainText('$433.00 was declined');
  await shoot(page, 'home');
  await expectAccessible(page);

  await expect(alerts('overdue')).toContainText('2 late days running');
  await alerts('overdue').evaluate((card) => card.scrollIntoView());
  await shoot(page, 'home-alerts');
  await tap(page, `Waive, job ${overdue.number}`);
  await expect(alerts('overdue')).toContainText('no late days to bill');
  expect((await reload(hauler, overdue)).lateDaysWaived).toBe(true);

  await tap(page, `Assign, job ${unpaid.number}`);
  await expect(sheetOf(page).getByRole('button', { name: /^Dana Driver/ })).toContainText('1 stop that day');
  await confirm(page, /^Me \(Olive Owner\)/);
  await expect(alerts('unassigned')).toHaveCount(0);

  await tap(page, `Record, job ${unpaid.number}`);
  await confirm(page, 'Record payment');
  await expect(alerts('balance_due')).toHaveCount(0);

  await tap(page, `Add weight, job ${unweighed.number}`);
  await fill(page, 'Weight', '2');
  await confirm(page, 'Save weight');
  await expect(alerts('weight_missing')).toHaveCount(0);

  await alerts('problem')
    .getByRole('button', { name: /A car is in the driveway/ })
    .tap();
  await expectState(page, 'Scheduled');
  await shoot(page, 'detail-problem');
  await tap(page, 'Mark as handled');
  await expect(shown(page, 'Problem reported')).toHaveCount(0);
  await tap(page, 'Back');
  await expect(alerts('problem')).toHaveCount(0);

  for (const [label, count] of [
    ['New', 1],
    ['Scheduled', 2],
    ['On site', 1],
    ['Due pickup', 1],
  ]) {
    await tap(page, `${label}: ${count}`);
    await expect(page.getByRole('button', { name: `Remove filter: ${label}` })).toBeVisible();
    await expect(cardsOf(page)).toHaveCount(count);
    await tap(page, 'Home', 'tab');
  }
});

test('of two admins who accept at once, the slower is told and sees the job as it stands', async ({
  hauler,
  openApp,
}) => {
  const job = await hauler.book();
  const admin = await hauler.join('admin', 'Alex Admin');
  const [faster, slower] = [await openApp(hauler.owner), await openApp(admin, `jobs/${job.id}`)];
  await tap(faster, 'Accept, job 1001');
  await tap(slower, 'Accept');

  // The slower one's request is held on the wire until the other has won.
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await slower.route(/expectedTotalCents/, (route) => held.then(() => route.continue()));
  await tap(slower, 'Accept and charge $433.00');
  await tap(faster, 'Accept and charge $433.00');
  await expect(sheetOf(faster)).toContainText('Assign driver');
  release();

  await expect(sheetOf(slower).getByRole('alert')).toContainText(/accepted/i);
  await shoot(slower, 'race');
  await confirm(slower, 'Close');
  await expectState(slower, 'Accepted');
  const { payments, invoices } = await reload(hauler, job);
  expect([payments.length, invoices.length]).toEqual([1, 1]);
});

test('a booking that an overdue container threatens is moved from its alert', async ({
  server,
  hauler,
  openApp,
}) => {
  const { owner, fleet, book, takeTo, day } = hauler;
  for (const { id } of fleet.slice(1)) await owner.patch(`/containers/${id}`, { state: 'retired' });
  await takeTo(await book({ dropDate: day(0), pickupDate: day(2) }), 'on_site');
  const next = await takeTo(await book({ dropDate: day(3), pickupDate: day(5) }), 'scheduled');
  await server.advance({ days: 3 });

  const page = await openApp(owner);
  await page
    .getByTestId('alerts-at_risk')
    .getByRole('button', { name: /^#1002/ })
    .tap();
  await expect(shown(page, 'Booking at risk')).toBeVisible();
  await tap(page, 'Reschedule');
  await tap(page, /^Monday, March 8/);
  await confirm(page, 'Save dates');
  await expect(shown(page, 'Booking at risk')).toHaveCount(0);
  expect((await reload(hauler, next)).dropDate).toBe(day(7));
});

test("a card's button is busy until its job has loaded, and says when it can't load", async ({
  hauler,
  openApp,
}) => {
  const job = await hauler.book();
  const page = await openApp(hauler.owner);
  const accept = page.getByRole('button', { name: 'Accept, job 1001' });
  const held = new Promise((hold) => page.route(`**/jobs/${job.id}`, hold, { times: 1 }));

  await accept.tap();
  await expect(accept).toHaveAttribute('aria-busy', 'true');
  await (await held).fulfill({ status: 429, json: { message: 'Try again in a moment.' } });
  await expect(page.getByTestId('toast')).toContainText('Try again in a moment.');
  await expect(sheetOf(page)).toHaveCount(0);

  await accept.tap();
  await expect(sheetOf(page)).toContainText('$433.00');
});
