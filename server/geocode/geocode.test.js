import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceMeters } from '#domain/geo.js';
import { pinOf } from '#domain/pin.js';
import { startServer } from '../testing/harness.js';
import { createHauler, SITE } from '../testing/hauler.js';

const ZONES = [
  { name: 'Central', zips: ['78701', '78702', '78700', '73301'], feeCents: 0 },
  { name: 'Away', zips: ['79703', '02125'], feeCents: 2500 },
  { name: 'Unmapped', zips: ['00001'], feeCents: 0 },
];
const DOWNTOWN = { lat: 30.27, lng: -97.74 };

const setUp = async (context) =>
  createHauler(await startServer(context), { containers: 4, business: { zones: ZONES } });

test('an address starts at its ZIP centre, with its town and zone', async (context) => {
  const { customer } = await setUp(context);
  for (const [address, zip, town, near, feeCents] of [
    ['12345 Main St, Austin TX 78701', '78701', 'Austin, TX', DOWNTOWN, 0],
    ['9 Oak Ave, Midland, TX 79703-2104', '79703', 'Midland, TX', { lat: 31.98, lng: -102.13 }, 2500],
    ['4 elm st boston ma 02125', '02125', 'Dorchester, MA', { lat: 42.31, lng: -71.06 }, 2500],
    // The Census has no area for this ZIP.
    ['1 Made-up Way, Austin TX 73301', '73301', 'Austin, TX', { lat: 30.33, lng: -97.77 }, 0],
  ]) {
    const found = await customer.post('/geocode', { address });
    assert.deepEqual(
      [found.zip, found.town, found.pinSource, found.zone.feeCents],
      [zip, town, 'zip_centre', feeCents],
    );
    assert.deepEqual(found.centre, { lat: found.lat, lng: found.lng });
    assert.ok(distanceMeters(found, near) < 3000, address);
  }
});

test('a missing or unserved ZIP is refused beside the address', async (context) => {
  const { customer, driver } = await setUp(context);
  const missing = await customer.refused('POST', '/geocode', { address: '78701 Main St, Austin' });
  assert.deepEqual([missing.code, missing.field], ['zip_missing', 'address']);
  const unserved = await customer.refused('POST', '/geocode', { address: '1 Elm St, Dallas TX 75201' });
  assert.deepEqual([unserved.code, unserved.field], ['zip_not_served', 'address']);
  assert.match(unserved.message, /75201/);
  assert.equal((await driver.refused('POST', '/geocode', SITE)).status, 403);
});

test('a served ZIP with no centre starts in the middle of its zone, or nowhere, and can be booked', async (context) => {
  const { customer, book } = await setUp(context);
  const inZone = await customer.post('/geocode', { address: '1 New St, Austin TX 78700' });
  assert.deepEqual([inZone.centre, inZone.town], [null, null]);
  assert.ok(distanceMeters(inZone, DOWNTOWN) < 5000);

  const address = '1 New St, Nowhere 00001';
  const nowhere = await customer.post('/geocode', { address });
  assert.deepEqual([nowhere.lat, nowhere.lng], [null, null]);
  assert.equal((await book({ address, pinSource: 'plain_map' })).address, address);
});

test("a customer's last pin comes back with its source, to them and to staff alone", async (context) => {
  const { customer, owner, join, book } = await setUp(context);
  await book({ lat: 30.28 });
  await book({ address: '5 Other St, Austin TX 78702' });
  const { customerId } = await book();
  const address = '1100 congress avenue austin tx 78701-1234';

  assert.deepEqual(pinOf(await customer.post('/geocode', { address })), pinOf(SITE));
  assert.deepEqual(pinOf(await owner.post('/geocode', { address, customerId })), pinOf(SITE));
  const { items } = await customer.get('/addresses');
  assert.deepEqual(
    items.map((place) => place.address),
    [SITE.address, '5 Other St, Austin TX 78702'],
  );
  assert.deepEqual((await owner.get(`/addresses?customerId=${customerId}`)).items, items);

  const neighbour = await join('customer', 'Noor Neighbour');
  assert.equal((await neighbour.post('/geocode', { address, customerId })).pinSource, 'zip_centre');
  assert.deepEqual((await neighbour.get(`/addresses?customerId=${customerId}`)).items, []);
  assert.deepEqual((await owner.get('/addresses')).items, []);
});
