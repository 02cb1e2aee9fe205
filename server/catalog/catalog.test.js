import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { createHauler, TWENTY_YARD } from '../testing/hauler.js';

async function setUp(context) {
  const server = await startServer(context);
  return { server, ...(await createHauler(server)) };
}

const LEAST = {
  '/sizes': { label: '8 yd', basePriceCents: 25000 },
  '/waste-types': { name: 'Yard waste' },
  '/zones': { name: 'North', zips: ['78758'] },
  '/fee-types': { label: 'Mattress', cents: 3500 },
};

const faultOf = async (person, ...request) => {
  const { field, code } = await person.refused(...request);
  return `${field}: ${code}`;
};

test('each kind is added with defaults, changed in part and switched off', async (context) => {
  const { owner, customer } = await setUp(context);
  for (const [url, least] of Object.entries(LEAST)) {
    const item = await owner.post(url, least);
    assert.deepEqual(item, { ...item, ...least, active: true });
    assert.deepEqual(await owner.patch(`${url}/${item.id}`, {}), item);
    assert.deepEqual(await owner.patch(`${url}/${item.id}`, { active: false }), { ...item, active: false });
    const sees = async (person) => (await person.get(url)).items.some(({ id }) => id === item.id);
    assert.deepEqual([await sees(owner), await sees(customer)], [true, false]);
  }
  const sizes = (await owner.get('/sizes')).items;
  assert.deepEqual(
    sizes.map(({ label, includedDays }) => [label, includedDays]),
    [
      ['8 yd', 7],
      ['20 yd', 7],
    ],
  );
});

test("only a business's own staff change its catalog", async (context) => {
  const { server, owner, customer, driver } = await setUp(context);
  const rival = await createHauler(server);
  for (const [url, least] of Object.entries(LEAST)) {
    const { id } = await owner.post(url, least);
    for (const person of [customer, driver])
      assert.equal((await person.refused('POST', url, least)).status, 403);
    for (const person of [customer, driver, rival.owner]) {
      assert.equal((await person.refused('PATCH', `${url}/${id}`, { active: false })).status, 404);
    }
  }
  const borrowed = { name: 'Dirt', allowedSizeIds: [rival.size.id] };
  assert.equal(await faultOf(owner, 'POST', '/waste-types', borrowed), 'allowedSizeIds: size_unknown');
});

test('a bad value is refused by its field', async (context) => {
  const { owner } = await setUp(context);
  const size = (changes) => ['POST', '/sizes', { ...TWENTY_YARD, ...changes }];
  const zone = (zips) => ['POST', '/zones', { name: 'Far', zips }];
  const rules = (changes) => ['PATCH', '/rules', changes];
  for (const [request, fault] of [
    [size({ basePriceCents: -1 }), 'basePriceCents: number_too_small'],
    [size({ extraDayCents: 12.5 }), 'extraDayCents: whole_number'],
    [size({ includedTons: 6000 }), 'includedTons: number_too_big'],
    [size({ label: 'x'.repeat(121) }), 'label: text_too_big'],
    [zone([]), 'zips: zips_needed'],
    [zone([2125]), 'zips: zip_short'],
    [zone([{}]), 'zips: value_invalid'],
    [rules({ maxRentalDays: 0 }), 'maxRentalDays: number_too_small'],
    [rules({ dayEnd: '06:00' }), 'dayEnd: day_ends_early'],
    [rules({ dayStart: '7am' }), 'dayStart: time_invalid'],
    [rules({ closedWeekdays: [0, 1, 2, 3, 4, 5, 6] }), 'closedWeekdays: always_closed'],
    [rules({ holidays: ['2027-02-30'] }), 'holidays.0: date_invalid'],
  ]) {
    assert.equal(await faultOf(owner, ...request), fault);
  }
});

test('ZIPs may be pasted, and a short one is asked about', async (context) => {
  const { owner } = await setUp(context);
  const zone = await owner.post('/zones', { name: 'Boston', zips: '02126,02125\n02124-1000 02125' });
  assert.deepEqual(zone.zips, ['02124', '02125', '02126']);
  assert.match(
    (await owner.refused('PATCH', `/zones/${zone.id}`, { zips: '02124 2125' })).message,
    /Did you mean 02125\?/,
  );
  assert.deepEqual((await owner.patch(`/zones/${zone.id}`, { zips: ['02125', '02127'] })).zips, [
    '02125',
    '02127',
  ]);
});

test('a ZIP is in one zone, also in a race, until that zone is switched off', async (context) => {
  const { owner } = await setUp(context);
  const [central] = (await owner.get('/zones')).items;
  const downtown = { name: 'Downtown', zips: ['78701'] };
  assert.match(
    (await owner.refused('POST', '/zones', downtown)).message,
    /78701 is already in the zone Central/,
  );
  await owner.patch(`/zones/${central.id}`, { active: false });
  const replies = await Promise.all([1, 2, 3].map(() => owner.send('POST', '/zones', downtown)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422, 422]);
  assert.deepEqual(
    (await owner.get('/zones')).items.map(({ zips }) => zips),
    [['78702'], ['78701']],
  );
});

test('a business serves up to 5,000 ZIPs', async (context) => {
  const { owner } = await setUp(context);
  const zips = Array.from({ length: 4998 }, (_zip, index) => String(10000 + index));
  assert.deepEqual((await owner.post('/zones', { name: 'Wide', zips })).zips, zips);
  assert.match((await owner.refused('POST', '/zones', LEAST['/zones'])).message, /at most 5,000 ZIPs/);
});

test('rules change in part, and open screens are told', async (context) => {
  const { server, owner, customer, business } = await setUp(context);
  const before = await owner.get('/rules');
  const told = once(server.app.bus, 'catalog.updated');
  await owner.patch('/rules', {
    closedWeekdays: [6, 0, 6],
    maxStopsPerDay: 8,
    terms: 'No paint.\nNo tires.',
  });
  assert.equal((await told)[0].businessId, business.id);
  const after = { ...before, closedWeekdays: [0, 6], terms: 'No paint.\nNo tires.' };
  assert.deepEqual(await customer.get('/rules'), { ...after, maxStopsPerDay: 8 });
  assert.deepEqual(await owner.patch('/rules', { maxStopsPerDay: null }), after);
});

test('new prices reach new quotes and leave booked jobs alone', async (context) => {
  const { owner, customer, size, book, bookingBody } = await setUp(context);
  const job = await book();
  const [zone] = (await owner.get('/zones')).items;
  await owner.patch(`/sizes/${size.id}`, { basePriceCents: 39000, includedTons: 0 });
  await owner.patch(`/zones/${zone.id}`, { feeCents: 2000, taxRatePct: 6.35 });

  const { subtotalCents, taxCents, prices } = await customer.post('/quotes', bookingBody());
  assert.deepEqual([subtotalCents, taxCents, prices.includedPounds], [41000, 2604, 0]);
  assert.deepEqual((await customer.get(`/jobs/${job.id}`)).quote, job.quote);
  await owner.patch(`/zones/${zone.id}`, { active: false });
  assert.equal((await customer.refused('POST', '/quotes', bookingBody())).field, 'address');
});
