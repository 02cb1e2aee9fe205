import { distanceMeters, headingDegrees } from '#domain/geo.js';
import { formatDay } from '#domain/localization/index.js';
import { SITE, TWENTY_YARD } from '../server/testing/hauler.js';
import * as booking from './support/booking.js';
import { expect, expectAccessible, shoot, tap, test } from './support/fixtures.js';

const { field, goOn, heading, jobsOf, runningPrice, tapDays } = booking;

async function look(page, name) {
  await shoot(page, name);
  await expectAccessible(page);
}

async function stockTheYard({ owner, size }) {
  for (const [label, basePriceCents] of [
    ['10 yd', 29500],
    ['40 yd', 62000],
  ]) {
    const { id } = await owner.post('/sizes', { ...TWENTY_YARD, label, basePriceCents });
    await owner.post('/containers', { sizeId: id, code: label });
  }
  await owner.post('/sizes', { ...TWENTY_YARD, label: '30 yd' });
  await owner.post('/waste-types', { name: 'Roofing', surchargeCents: 4000, allowedSizeIds: [size.id] });
  await owner.post('/waste-types', { name: 'Household junk', surchargeCents: 0, allowedSizeIds: [] });
}

test('a customer books ten days, drags the pin 30 m and pays, and the owner sees that pin', async ({
  openApp,
  hauler,
}) => {
  const { customer, owner, day } = hauler;
  await stockTheYard(hauler);
  const page = await openApp(customer);
  await tap(page, 'Book', 'tab');

  await expect(page.getByRole('radio')).toHaveText([/^10 yd/, /^20 yd.*2 available/, /^40 yd/]);
  await tap(page, /^20 yd/, 'radio');
  await expect(runningPrice(page)).toContainText('$433.00');
  await look(page, '1-size');
  await goOn(page, "What's going in?");

  await tap(page, 'Roofing', 'radio');
  await expect(runningPrice(page)).toContainText('$476.30');
  await look(page, '2-waste');
  await tap(page, 'Construction', 'radio');
  await goOn(page, 'Which days?');

  await tapDays(page, day(3), day(13));
  await expect(runningPrice(page)).toContainText('$481.71');
  await look(page, '3-dates');
  await goOn(page, 'Where to?');

  await field(page, 'Delivery address').fill(SITE.address);
  await expect(page.getByText('We deliver to Austin, TX')).toBeVisible();
  await look(page, '4-address');
  await goOn(page, 'Mark the spot');

  await booking.dragPinEast(page, 30);
  await expect(page.getByText(/^Moved (9\d|10\d) ft east$/)).toBeVisible();
  await look(page, '4-pin');
  await goOn(page, 'For the driver', 'Confirm spot');

  await field(page, 'Contact phone').fill('512.555.0142');
  await tap(page, 'Driveway', 'checkbox');
  await tap(page, 'Gate code');
  await page.keyboard.type('4711');
  await expect(page.getByText('25/500')).toBeVisible();
  await look(page, '5-instructions');
  await goOn(page, 'Your quote');

  for (const text of ['3 extra days at $15.00', '$445.00', 'Tax (8.25%)', '$36.71', /^Cancel free until/]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await look(page, '6-quote');
  await goOn(page, 'Payment');

  await booking.typeCard(page);
  await expect(field(page, 'Card number')).toHaveValue('4242 4242 4242 4242');
  await expect(field(page, 'Expiration')).toHaveValue('12/45');
  await expect(page.getByText('Test payment')).toBeVisible();
  await look(page, '7-pay');
  await goOn(page, 'Booking sent', 'Pay $481.71');
  await look(page, '8-done');
  await tap(page, 'Track my order');
  await expect(page).toHaveURL(/orders\/[\w-]+$/);

  const [job] = await jobsOf(hauler);
  expect(job).toMatchObject({
    quoteCents: 44500,
    totalCents: 48171,
    paymentState: 'authorized',
    pinSource: 'plain_map',
    contactPhone: '+15125550142',
    instructions: 'Driveway. Gate code: 4711',
  });
  const { centre } = await customer.post('/geocode', SITE);
  expect(Math.abs(distanceMeters(centre, job) - 30)).toBeLessThan(2);
  expect(headingDegrees(centre, job)).toBeCloseTo(90, 0);

  const office = await openApp(owner, `jobs/${job.id}`);
  await expect(office.getByText(`${job.lat.toFixed(5)}, ${job.lng.toFixed(5)}`)).toBeVisible();
  await expect(booking.pinOn(office)).toBeVisible();
});

test('a drop inside the lead time is refused, with dates that work', async ({ openApp, hauler }) => {
  const { customer, owner, day } = hauler;
  await owner.patch('/rules', { minLeadHours: 48 });
  const { firstDropDate } = await customer.get('/offer');
  const page = await openApp(customer, 'book');
  await booking.toDates(page);

  await tapDays(page, day(1));
  await expect(page.getByRole('alert')).toContainText(
    `We need 48 hours' notice. The earliest drop-off is ${formatDay(firstDropDate, 'en')}.`,
  );
  await tap(page, 'Continue');
  await expect(heading(page, 'Which days?')).toBeVisible();
  await expect(page.getByRole('button', { name: /Waive/ })).toHaveCount(0);
  await look(page, 'lead-time');

  await page.getByRole('alert').getByRole('button').first().tap();
  await expect(
    page.getByRole('radio', { name: `Drop-off: ${formatDay(firstDropDate, 'en', 'shortDay')}` }),
  ).toBeVisible();
  await goOn(page, 'Where to?');
});

test('the window, the longest rental and a pickup before the drop each have their message', async ({
  openApp,
  hauler,
}) => {
  const { customer, day } = hauler;
  const page = await openApp(customer, 'book');
  await booking.toDates(page);
  const alert = page.getByRole('alert');
  await tap(page, 'Continue');
  await expect(alert).toContainText('Tap a drop-off day');

  await page.getByLabel('Drop-off date').fill(day(95));
  await expect(alert).toContainText('We take bookings up to 90 days ahead');
  await page.getByLabel('Drop-off date').fill(day(5));
  await page.getByLabel('Pickup date').fill(day(36));
  await expect(alert).toContainText('A rental can last at most 30 days');
  await page.getByLabel('Pickup date').fill(day(4));
  await expect(alert).toContainText("Pickup can't be before drop-off");
  await page.getByLabel('Pickup date').fill(day(5));
  await goOn(page, 'Where to?');
});

test('with both containers out, a third customer sees that the size is taken on those days', async ({
  openApp,
  hauler,
}) => {
  const { book, join, day } = hauler;
  await book({ dropDate: day(5), pickupDate: day(9) });
  await book({ by: await join('customer', 'Sam Second'), dropDate: day(6), pickupDate: day(12) });
  const page = await openApp(await join('customer', 'Theo Third'), 'book');
  await booking.toDates(page);

  await expect(await booking.showDay(page, day(7))).toContainText('Taken');
  await expect(await booking.showDay(page, day(10))).not.toHaveAccessibleName(/Not available/);
  await tapDays(page, day(7));
  await expect(page.getByRole('alert')).toContainText(
    `No 20 yd dumpster is free on ${formatDay(day(7), 'en')}`,
  );
  await shoot(page, 'taken');
  await tapDays(page, day(4), day(11));
  await expect(page.getByRole('alert')).toContainText(
    `No 20 yd dumpster is free on ${formatDay(day(6), 'en')}`,
  );
});

test('closed days are marked, and the suggested pickup steps around them', async ({ openApp, hauler }) => {
  const { customer, owner, day } = hauler;
  await owner.patch('/rules', { holidays: [day(4), day(12)] });
  const page = await openApp(customer, 'book');
  await booking.toDates(page);

  await expect(await booking.showDay(page, day(4))).toContainText('Closed');
  await tapDays(page, day(4));
  await expect(page.getByRole('alert')).toContainText("The trucks don't run on");
  await tapDays(page, day(5));
  // A day early costs nothing extra, and a day late would.
  await expect(
    page.getByRole('radio', { name: `Pickup: ${formatDay(day(11), 'en', 'shortDay')}` }),
  ).toBeVisible();
  await expect(runningPrice(page)).toContainText('$433.00');
});

test('an unserved ZIP is told while typing, and a zone fee joins the price', async ({ openApp, hauler }) => {
  const { customer, owner, day } = hauler;
  await owner.post('/zones', { name: 'Midland', zips: ['79703'], feeCents: 5000 });
  const page = await openApp(customer, 'book');
  await booking.toDates(page);
  await tapDays(page, day(3));
  await goOn(page, 'Where to?');
  const address = field(page, 'Delivery address');

  await address.fill('1 Elm St, Dallas TX 75201');
  await expect(page.getByRole('alert')).toHaveText(/We don't deliver to ZIP 75201/);
  await address.fill('79703 Oak Ave, Midland');
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('Add the ZIP code');
  await expect(address).toHaveValue('79703 Oak Ave, Midland');

  await address.fill('9 Oak Ave, Midland, TX 79703-2104');
  await expect(page.getByText('Delivery there adds $50.00.')).toBeVisible();
  await expect(runningPrice(page)).toContainText('$487.13');
});

test('changing the size from the quote asks again only for what no longer fits', async ({
  openApp,
  hauler,
}) => {
  await stockTheYard(hauler);
  const page = await openApp(hauler.customer, 'book');
  await booking.toQuote(page, [hauler.day(3)]);
  await goOn(page, "What's going in?", /^Change the waste type/);
  await tap(page, 'Roofing', 'radio');
  await goOn(page, 'Your quote');

  await goOn(page, 'What size?', /^Change the size/);
  await tap(page, /^10 yd/, 'radio');
  await goOn(page, "What's going in?");
  await expect(page.getByRole('alert')).toContainText("Roofing can't go in the 10 yd dumpster");
  await expect(page.getByRole('radio', { name: 'Roofing' })).toHaveCount(0);
  await tap(page, 'Household junk', 'radio');
  await goOn(page, 'Your quote');
  await expect(runningPrice(page)).toContainText('$319.34');
});

test('a waste type that is switched off mid-booking says so, and leaves the price', async ({
  openApp,
  hauler,
}) => {
  const { owner, customer, wasteType, day } = hauler;
  await owner.patch(`/waste-types/${wasteType.id}`, { surchargeCents: 5000 });
  await owner.post('/waste-types', { name: 'Household', surchargeCents: 0, allowedSizeIds: [] });
  const page = await openApp(customer, 'book');
  await booking.toPayment(page, [day(3)]);
  await owner.patch(`/waste-types/${wasteType.id}`, { active: false });
  await expect(page.getByText('The waste type you chose is no longer offered.')).toBeVisible();
  await expect(booking.runningPrice(page)).toContainText('$433.00');
  await look(page, 'waste-gone');
});
