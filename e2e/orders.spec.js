import { formatDay } from '../domain/localization/index.js';
import { DECLINED_CARD } from '../server/testing/hauler.js';
import { expect, expectAccessible, shoot, tap, test } from './support/fixtures.js';

const sheetOf = (page) => page.getByRole('dialog');
const statusOf = (page) => page.getByTestId('order-status').filter({ visible: true });
const longDay = (day) => formatDay(day, 'en');

async function tapDay(page, day) {
  const cell = sheetOf(page).getByRole('button', { name: new RegExp(`^${longDay(day)}(\\.|$)`) });
  await sheetOf(page).getByRole('button', { name: 'Next month' }).waitFor();
  if ((await cell.count()) === 0) await tap(page, 'Next month');
  await cell.tap();
}

async function enterCard(page, number) {
  await page.getByRole('textbox', { name: 'Card number' }).fill(number);
  await page.getByRole('textbox', { name: 'Expiration' }).fill('12/45');
  await page.getByRole('textbox', { name: 'Security code' }).fill('123');
}

test.use({ haulerOptions: { rules: { minLeadHours: 0 } } });

test('a customer follows an order from request to pickup, and books it again', async ({
  hauler,
  openApp,
}) => {
  await hauler.owner.patch('/business', { phone: '512-555-0188' });
  await hauler.owner.patch('/rules', { terms: 'Load no higher than the rim.', bannedItems: 'Paint, tires' });
  const page = await openApp(hauler.customer);
  await expect(page.getByText('No orders yet')).toBeVisible();
  await shoot(page, 'orders-empty');

  const job = await hauler.book();
  await tap(page, /Waiting for confirmation/);
  await expect(statusOf(page)).toContainText('Made-up Hauling has your request');
  await expect(page.getByRole('button', { name: 'Call Made-up Hauling' })).toBeVisible();
  await hauler.owner.patch('/rules', { terms: 'Changed afterwards.' });

  await hauler.takeTo(job, 'en_route_drop');
  await expect(statusOf(page)).toContainText('Dana is on the way');
  await expect(page.getByText('Dana Driver')).toHaveCount(0);
  await hauler.takeTo(job, 'on_site');
  await expect(statusOf(page)).toContainText('Ready to fill');
  await expect(statusOf(page).locator('img')).toHaveJSProperty('naturalWidth', 64);
  await expect(page.getByText('Load no higher than the rim.')).toBeVisible();
  await expectAccessible(page);
  await shoot(page, 'tracking-on-site');
  await page.getByText('Price', { exact: true }).evaluate((title) => title.scrollIntoView());
  await shoot(page, 'tracking-price');
  await page.getByText('Timeline').evaluate((title) => title.scrollIntoView());
  await shoot(page, 'tracking-timeline');

  await hauler.takeTo(job, 'completed');
  await expect(page.getByTestId('timeline')).toContainText('Picked up');
  await tap(page, 'Book again');
  await expect(page.getByRole('heading', { name: 'Which days?' })).toBeVisible();
});

test('a late cancellation shows the fee and the refund first', async ({ server, hauler, openApp }) => {
  await hauler.owner.patch('/rules', { cancelFreeHours: 48 });
  const job = await hauler.takeTo(await hauler.book(), 'accepted');
  const page = await openApp(hauler.customer, `orders/${job.id}`);
  await tap(page, /^Cancel order/);
  await expect(sheetOf(page)).toContainText('Refund$433.00');

  // The deadline passes while the sheet is open, so the refund that was shown no longer holds.
  await server.advance({ hours: 60 });
  await tap(page, 'Yes, cancel order');
  await expect(sheetOf(page)).toContainText('The amount has changed');
  await expect(sheetOf(page)).toContainText('late cancellation fee of $50.00');
  await expect(sheetOf(page)).toContainText('Cancelling now costs $54.13.');
  await expect(sheetOf(page)).toContainText('Refund$378.87');
  await shoot(page, 'cancel-late');
  await tap(page, 'Yes, cancel order');
  await expect(statusOf(page)).toContainText('This order was cancelled');
  await expect(page.getByRole('button', { name: /^Credit note CN-0001/ })).toContainText('$378.87');
  expect((await hauler.owner.get(`/jobs/${job.id}`)).paidCents).toBe(5413);
});

test('keeping it longer shows the price first, and a taken day offers others', async ({
  hauler,
  openApp,
}) => {
  const { day } = hauler;
  const job = await hauler.takeTo(await hauler.book(), 'on_site');
  await hauler.book({ dropDate: day(14), pickupDate: day(16) });
  await hauler.book({ dropDate: day(14), pickupDate: day(16) });
  const page = await openApp(hauler.customer, `orders/${job.id}`);
  await tap(page, 'Keep it longer');
  await tapDay(page, day(15));
  await expect(sheetOf(page).getByText(`No 20 yd dumpster is free on ${longDay(day(14))}`)).toHaveCount(1);
  await shoot(page, 'extend-refused');

  await tap(page, new RegExp(`– ${formatDay(day(13), 'en', 'MMM d')}$`));
  await expect(sheetOf(page)).toContainText('Charged to the card$48.71');
  await expectAccessible(page);
  await shoot(page, 'extend');
  await tap(page, /^Keep until .* \$48\.71$/);
  await expect(statusOf(page)).toContainText(formatDay(day(13), 'en', 'shortDay'));
  expect(await hauler.owner.get(`/jobs/${job.id}`)).toMatchObject({ pickupDate: day(13), paidCents: 48171 });
});

test('keeping it longer starts on the next day that the hauler works', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await hauler.book(), 'on_site');
  await hauler.owner.patch('/rules', { holidays: [hauler.day(11)] });
  const page = await openApp(hauler.customer, `orders/${job.id}`);
  await tap(page, 'Keep it longer');
  await expect(page.getByRole('button', { name: /^Keep until .* \$32\.48$/ })).toBeVisible();
  await expect(sheetOf(page).getByRole('alert')).toHaveCount(0);
  await shoot(page, 'extend-past-closed');
});

test('an extension whose reply is lost is charged once', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await hauler.book(), 'on_site');
  const page = await openApp(hauler.customer, `orders/${job.id}`);
  await tap(page, 'Keep it longer');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(/extend\?expectedTotalCents/, loseReply, { times: 1 });
  await tap(page, /^Keep until .* \$16\.24$/);
  await expect(sheetOf(page)).toContainText("You're offline");
  await expect(page.getByTestId('timeline')).toContainText('$16.24 paid by card');

  await tap(page, /^Keep until .* \$16\.24$/);
  await expect(sheetOf(page)).toHaveCount(0);
  expect((await hauler.owner.get(`/jobs/${job.id}`)).paidCents).toBe(43300 + 1624);
});

test('a full dumpster is swapped for another', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await hauler.book(), 'on_site');
  const page = await openApp(hauler.customer, `orders/${job.id}`);
  await tap(page, "It's full, bring another");
  await tapDay(page, hauler.day(12));
  await expect(sheetOf(page)).toContainText('#1001 stays 2 extra days, billed at the swap: $32.48.');
  await shoot(page, 'swap-late');
  await tap(page, /^Swap day/, 'radio');
  await tapDay(page, hauler.day(5));
  await expect(sheetOf(page)).toContainText('Held on the card$433.00');
  await shoot(page, 'swap');
  await tap(page, 'Book the swap · $433.00');

  await expect(page.getByRole('heading', { name: `Order #${job.number + 1}` })).toBeVisible();
  await tap(page, new RegExp(`^Replaces order #${job.number}`));
  await expect(statusOf(page)).toContainText(`Swap on ${longDay(hauler.day(5))}`);
  const { swap } = await hauler.owner.get(`/jobs/${job.id}`);
  expect(await hauler.owner.get(`/jobs/${swap.id}`)).toMatchObject({ lat: job.lat, dropDate: hauler.day(5) });
});

test('a customer asks for early pickup', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await hauler.book(), 'on_site');
  const page = await openApp(hauler.customer, `orders/${job.id}`);
  await tap(page, 'Request early pickup');
  await tapDay(page, hauler.day(5));
  await expect(sheetOf(page)).toContainText('Nothing is charged or refunded now.');
  await shoot(page, 'pickup');
  await tap(page, /^Ready on/);
  await expect(statusOf(page)).toContainText('Pickup requested');
  await expect(page.getByRole('button', { name: 'Change pickup day' })).toContainText(longDay(hauler.day(5)));
  await shoot(page, 'pickup-asked');
  expect((await hauler.driver.get(`/jobs/${job.id}`)).nextStopDate).toBe(hauler.day(5));
});

test('the day before pickup, the customer says that it is ready', async ({ hauler, openApp }) => {
  const dates = { dropDate: hauler.day(1), pickupDate: hauler.day(1) };
  const job = await hauler.takeTo(await hauler.book(dates), 'on_site');
  await hauler.takeTo(await hauler.book(), 'completed');
  await hauler.book({ card: DECLINED_CARD });
  const page = await openApp(hauler.customer);
  await expect(page.getByTestId('order-card')).toHaveText([/#1003/, /#1001/, /#1002/]);
  await expectAccessible(page);
  await shoot(page, 'orders');

  await tap(page, /^Ready, or keep it longer\?/);
  await shoot(page, 'ready-question');
  await tap(page, "It's ready");
  await expect(page.getByRole('button', { name: "It's ready" })).toHaveCount(0);
  expect((await hauler.owner.get(`/jobs/${job.id}`)).pickupRequestedDate).toBe(hauler.day(1));
});

test('a declined card counts down, and another card saves the booking', async ({ hauler, openApp }) => {
  const job = await hauler.book({ card: DECLINED_CARD });
  const page = await openApp(hauler.customer, `orders/${job.id}`);
  await expect(page.getByRole('timer')).toHaveText(/^2\d:\d\d left$/);
  await expect(page.getByRole('timer')).not.toHaveText(await page.getByRole('timer').textContent());
  await shoot(page, 'card-failed');

  await tap(page, 'Try another card');
  await enterCard(page, DECLINED_CARD.number);
  await tap(page, 'Pay $433.00');
  await expect(sheetOf(page)).toContainText('That card was declined');
  await shoot(page, 'pay');
  await enterCard(page, '4242424242424242');
  await tap(page, 'Pay $433.00');
  await expect(statusOf(page)).toContainText('Waiting for confirmation');
  await expect(page.getByRole('timer')).toHaveCount(0);
  expect((await hauler.owner.get(`/jobs/${job.id}`)).paymentState).toBe('authorized');
});

test('a customer pays a balance from their list of orders', async ({ hauler, openApp }) => {
  const customer = { name: 'Casey Customer', phone: '512-555-0142', email: hauler.customer.user.email };
  const job = await hauler.takeTo(await hauler.book({ by: hauler.owner, card: null, customer }), 'completed');
  await hauler.owner.post(`/jobs/${job.id}/pay`, { method: 'cash', amountCents: 10000 });
  const page = await openApp(hauler.customer);
  await tap(page, /\$333\.00.*, order #1001$/);
  await enterCard(page, '4242424242424242');
  await tap(page, 'Pay $333.00');
  await expect(page.getByRole('button', { name: /^Receipt R-1001-2/ })).toContainText('$333.00');
  expect((await hauler.owner.get(`/jobs/${job.id}`)).balanceCents).toBe(0);
});
