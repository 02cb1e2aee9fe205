import { distanceMeters } from '#domain/geo.js';
import { SITE } from '../server/testing/hauler.js';
import * as booking from './support/booking.js';
import { expect, shoot, tap, test } from './support/fixtures.js';

const { goOn, jobsOf, middleOf, pinOn, slide, toPin } = booking;

const standingAt = ({ lat, lng }, accuracy = 5) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng, accuracy },
});

async function finish(page, hauler) {
  await booking.fromPinToQuote(page);
  await goOn(page, 'Payment');
  await booking.payWith(page);
  await expect(booking.heading(page, 'Booking sent')).toBeVisible();
  return (await jobsOf(hauler))[0];
}

test('the plain map pans, zooms and takes a tap, and only the tap moves the pin', async ({
  openApp,
  hauler,
}) => {
  const page = await openApp(hauler.customer, 'book');
  await toPin(page, [hauler.day(3)]);
  await expect(page.getByText("Map imagery isn't set up.")).toBeVisible();
  const start = await middleOf(pinOn(page));
  const at = (x, y) => ({ x: start.x + x, y: start.y + y });

  await slide(page, [at(-100, 80), at(-60, 100)]);
  await expect.poll(async () => Math.round((await middleOf(pinOn(page))).x - start.x)).toBe(40);
  await expect(page.getByText('100 ft', { exact: true })).toBeVisible();
  await slide(page, [at(-90, 110), at(-110, 110)], [at(-50, 110), at(-30, 110)]);
  await expect(page.getByText('50 ft', { exact: true })).toBeVisible();
  await tap(page, 'Zoom out');
  await expect(page.getByText('100 ft', { exact: true })).toBeVisible();
  await expect(page.getByText('Center of the area')).toBeVisible();

  await page.touchscreen.tap(start.x - 80, start.y - 40);
  await expect(page.getByText(/^Moved \d+ ft (north)?west$/)).toBeVisible();
  const { x, y, width, height } = await pinOn(page).boundingBox();
  expect(Math.hypot(x + width / 2 - (start.x - 80), y + height - (start.y - 40))).toBeLessThan(2);
});

test('"Use my location" gives an exact pin, which stays exact when nudged', async ({ openApp, hauler }) => {
  const page = await openApp(hauler.customer, 'book', standingAt(SITE));
  await toPin(page, [hauler.day(3)]);
  await tap(page, 'Use my location');
  await expect(page.getByText('Set by GPS')).toBeVisible();
  await tap(page, 'Move the pin 10 ft north');
  await expect(page.getByText('Moved 10 ft north')).toBeVisible();
  await expect(page.getByText('Approximate')).toHaveCount(0);

  const job = await finish(page, hauler);
  expect(job.pinSource).toBe('device');
  expect(distanceMeters(job, SITE)).toBeCloseTo(3.05, 1);
});

test('with location denied, the pin stays at the address and the booking goes on', async ({
  openApp,
  hauler,
}) => {
  const page = await openApp(hauler.customer, 'book', { permissions: [] });
  await toPin(page, [hauler.day(3)]);
  await tap(page, 'Use my location');
  await expect(page.getByText("Location isn't allowed for this app.")).toBeVisible();
  await shoot(page, 'location-denied');

  const { centre } = await hauler.customer.post('/geocode', SITE);
  expect(await finish(page, hauler)).toMatchObject({ ...centre, pinSource: 'zip_centre' });
});

test('a rough position far from the ZIP is questioned, and flagged for the owner', async ({
  openApp,
  hauler,
}) => {
  const page = await openApp(hauler.customer, 'book', standingAt({ lat: 29.42, lng: -98.49 }, 3000));
  await toPin(page, [hauler.day(3)]);
  await tap(page, 'Use my location');
  await expect(page.getByText(/This pin is 7\d(\.\d)? mi from the center of the ZIP code/)).toBeVisible();
  await expect(page.getByText('Your device gave only a rough position.')).toBeVisible();
  expect(await finish(page, hauler)).toMatchObject({ pinFar: true, pinSource: 'plain_map' });
});

test('an address that the map data lacks is kept, and its pin is placed by hand', async ({
  openApp,
  hauler,
}) => {
  await hauler.owner.post('/zones', { name: 'New town', zips: ['00001'], feeCents: 0 });
  const address = '1 Made-up Lane, Newtown 00001';
  const page = await openApp(hauler.customer, 'book');
  await toPin(page, [hauler.day(3)], address);
  await expect(page.getByText("We couldn't find this address on the map.")).toBeVisible();
  await tap(page, 'Confirm spot');
  await expect(page.getByRole('alert')).toContainText('Move the pin to the spot');

  const from = await middleOf(pinOn(page));
  await slide(page, [from, { x: from.x + 20, y: from.y + 30 }]);
  expect(await finish(page, hauler)).toMatchObject({ address, pinSource: 'plain_map' });
});

test.describe('with a Google Maps key', () => {
  test.use({ serverOptions: { env: { GOOGLE_MAPS_API_KEY: 'made-up-key' } } });

  test("the plain map takes over when the code for Google's can't be fetched", async ({
    openApp,
    hauler,
    server,
  }) => {
    const page = await openApp(hauler.customer, 'book');
    const blocked = [];
    // With that code withheld, the page has no reason to ask another host, and it is not allowed to.
    await page.context().route(
      (url) => url.origin !== server.url || url.pathname.includes('/GoogleMap'),
      (route) => {
        blocked.push(route.request().url());
        return route.abort();
      },
    );
    await toPin(page, [hauler.day(3)]);
    await expect.poll(() => blocked).toEqual([expect.stringContaining(`${server.url}/app/`)]);
    await expect(page.getByTestId('scale-bar')).toBeVisible();
  });
});
