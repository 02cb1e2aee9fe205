import { SITE } from '../server/testing/hauler.js';
import * as booking from './support/booking.js';
import { expect, expectAccessible, shoot, tap, test } from './support/fixtures.js';

const { DECLINED, field, goOn, heading, jobsOf, payWith, toPayment, toQuote, typeCard } = booking;

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
const expectBooked = (page) => expect(heading(page, 'Booking sent')).toBeVisible();

test('the draft survives going back, a reload and a lost connection, and never holds the card', async ({
  openApp,
  hauler,
}) => {
  const page = await openApp(hauler.customer, 'book');
  await booking.toPin(page, [hauler.day(3)]);
  await tap(page, 'Move the pin 10 ft east');
  await goOn(page, 'For the driver', 'Confirm spot');
  await field(page, 'Instructions (optional)').fill('Behind the blue truck');
  await expect.poll(() => stored(page)).toContain('blue truck');

  await page.reload();
  await expect(field(page, 'Instructions (optional)')).toHaveValue('Behind the blue truck');
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('Enter a phone number');
  await goOn(page, 'Mark the spot', 'Back');
  await goOn(page, 'Where to?', 'Back');
  await expect(field(page, 'Delivery address')).toHaveValue(SITE.address);
  await goOn(page, 'Mark the spot');
  await booking.fromPinToQuote(page);
  await goOn(page, 'Payment');

  await typeCard(page);
  await page.context().setOffline(true);
  await tap(page, /^Pay \$/);
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(field(page, 'Card number')).toHaveValue('4242 4242 4242 4242');
  await shoot(page, 'offline');
  expect(await stored(page)).not.toMatch(/4242 ?4242|cvc/);

  await page.context().setOffline(false);
  await expect(page.getByRole('status')).toHaveCount(0);
  await tap(page, /^Pay \$/);
  await expectBooked(page);
  expect(await jobsOf(hauler)).toMatchObject([
    { instructions: 'Behind the blue truck', pinSource: 'plain_map' },
  ]);
  await expect.poll(() => stored(page)).not.toContain('blue truck');
});

test('when the reply is lost and the app is restarted, finishing makes one job and one hold', async ({
  openApp,
  hauler,
}) => {
  const page = await openApp(hauler.customer, 'book');
  await toPayment(page, [hauler.day(3)]);
  const loseReply = async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    return route.abort();
  };
  await page.route('**/jobs', loseReply);
  await payWith(page);
  await expect(page.getByText("We didn't hear back")).toBeVisible();
  await shoot(page, 'unanswered');
  expect(await stored(page)).not.toMatch(/4242 ?4242|cvc/);

  await page.unroute('**/jobs');
  await page.reload();
  await tap(page, 'Finish booking');
  await expectBooked(page);
  expect(await jobsOf(hauler)).toMatchObject([{ payments: [{ state: 'pending' }] }]);
});

test('a declined card holds the booking for 30 minutes, and another card keeps it', async ({
  openApp,
  hauler,
}) => {
  const page = await openApp(hauler.customer, 'book');
  await toPayment(page, [hauler.day(3)]);
  await payWith(page, '4242 4242 4242 4241');
  await expect(page.getByRole('alert')).toContainText('Check the card number');
  await field(page, 'Card number').fill(DECLINED);
  await field(page, 'Expiration').fill('0121');
  await tap(page, /^Pay \$/);
  await expect(page.getByRole('alert')).toContainText('This card has expired.');
  await shoot(page, 'card-error');

  await payWith(page, DECLINED);
  await expect(heading(page, 'Card declined')).toBeVisible();
  await expect(page.getByText(/held: 29:[345]\d left to pay/)).toBeVisible();
  await shoot(page, 'declined');
  await expectAccessible(page);
  await page.reload();
  await payWith(page, DECLINED);
  await expect(page.getByRole('alert')).toContainText('declined too');
  await payWith(page);
  await expectBooked(page);
  expect(await jobsOf(hauler)).toMatchObject([{ status: 'requested', paymentState: 'authorized' }]);
});

test('when the 30 minutes run out, the same choices can be booked again', async ({
  openApp,
  hauler,
  server,
}) => {
  const page = await openApp(hauler.customer, 'book');
  await toPayment(page, [hauler.day(3)]);
  await payWith(page, DECLINED);
  await expect(heading(page, 'Card declined')).toBeVisible();
  await server.advance({ minutes: 31 });

  await goOn(page, 'Your quote', 'Book again');
  await goOn(page, 'Payment');
  await payWith(page);
  await expectBooked(page);
  expect((await jobsOf(hauler)).map(({ status }) => status)).toEqual(['requested', 'cancelled']);
});

test('terms, banned items and fees show before payment, and a change sends the customer back to them', async ({
  openApp,
  hauler,
}) => {
  const { owner, customer, size, day } = hauler;
  await owner.patch('/rules', {
    terms: 'Load no higher than the rim.',
    bannedItems: 'Paint, batteries, asbestos',
  });
  await owner.post('/fee-types', { label: 'Mattress', cents: 3500 });
  const page = await openApp(customer, 'book');
  await toQuote(page, [day(3)]);
  for (const text of ['Load no higher than the rim.', 'Paint, batteries, asbestos', 'Mattress', '$35.00']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await page.getByText('Load no higher').scrollIntoViewIfNeeded();
  await shoot(page, 'terms');
  await goOn(page, 'Payment');

  await owner.patch(`/sizes/${size.id}`, { basePriceCents: 42000 });
  await typeCard(page);
  await goOn(page, 'Your quote', 'Pay $433.00');
  await expect(page.getByRole('alert')).toContainText('$454.65');
  await goOn(page, 'Payment');

  await owner.patch('/rules', { terms: 'Keep the door shut.' });
  await goOn(page, 'Your quote', 'Pay $454.65');
  await expect(page.getByRole('alert')).toContainText('terms');
  await expect(page.getByText('Keep the door shut.')).toBeVisible();
  expect(await jobsOf(hauler)).toEqual([]);
  await goOn(page, 'Payment');
  await goOn(page, 'Booking sent', 'Pay $454.65');
  expect(await jobsOf(hauler)).toMatchObject([{ totalCents: 45465, terms: { text: 'Keep the door shut.' } }]);
});

test('when the last container goes during checkout, the dates step says so and the rest is kept', async ({
  openApp,
  hauler,
}) => {
  const { customer, join, book, day } = hauler;
  const page = await openApp(customer, 'book');
  await toPayment(page, [day(3)]);
  const rival = await join('customer', 'Riley Rival');
  await book({ by: rival });
  await book({ by: rival });

  await payWith(page);
  await expect(heading(page, 'Which days?')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('No 20 yd dumpster is free');
  await page.getByRole('alert').getByRole('button').first().tap();
  await goOn(page, 'Your quote');
  await goOn(page, 'Payment');
  await goOn(page, 'Booking sent', /^Pay \$/);
});

test("the browser's back button goes back one step", async ({ openApp, hauler }) => {
  const page = await openApp(hauler.customer);
  await tap(page, 'Book', 'tab');
  await booking.toDates(page);
  for (const title of ["What's going in?", 'What size?']) {
    await page.goBack();
    await expect(heading(page, title)).toBeVisible();
    await expect(page).toHaveURL(/book$/);
  }
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Book' })).toBeVisible();
});

test('with a saved card, doubled taps neither pay early nor pay twice', async ({ openApp, hauler }) => {
  await hauler.book({ dropDate: hauler.day(20), pickupDate: hauler.day(21) });
  const page = await openApp(hauler.customer, 'book');
  await toQuote(page, [hauler.day(3)]);
  const button = (name) => page.getByRole('button', { name, disabled: false });
  await button('Continue').evaluate(async (element) => {
    element.click();
    await Promise.resolve();
    element.ownerDocument.querySelector('[aria-label^="Pay $"]').click();
  });
  await expect(button('Pay $433.00')).toBeVisible();
  expect(await jobsOf(hauler)).toHaveLength(1);

  await button('Pay $433.00').evaluate((element) => [element.click(), element.click()]);
  await expectBooked(page);
  expect(await jobsOf(hauler)).toHaveLength(2);
});

test('a booking can be left for later, or discarded', async ({ openApp, hauler }) => {
  const page = await openApp(hauler.customer, 'book');
  await booking.toDates(page);
  await tap(page, 'Leave this booking');
  await tap(page, 'Finish it later');
  await tap(page, 'Book', 'tab');
  await expect(heading(page, 'Which days?')).toBeVisible();
  await tap(page, 'Leave this booking');
  await tap(page, 'Discard it');
  await tap(page, 'Book', 'tab');
  await expect(heading(page, 'What size?')).toBeVisible();
});

test.describe('with no card provider', () => {
  test.use({ serverOptions: { adapters: { provider: null } } });

  test('the last step books the job to be paid to the hauler', async ({ openApp, hauler }) => {
    const page = await openApp(hauler.customer, 'book');
    await toPayment(page, [hauler.day(3)]);
    await expect(page.getByText('Pay Made-up Hauling directly')).toBeVisible();
    await expect(field(page, 'Card number')).toHaveCount(0);
    await shoot(page, 'no-cards');
    await goOn(page, 'Booking sent', 'Book for $433.00');
    expect(await jobsOf(hauler)).toMatchObject([{ paymentState: 'unpaid', payments: [] }]);
  });
});
