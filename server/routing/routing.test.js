import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForBusiness } from '../testing/business-day.js';

const open = (context) => openForBusiness(context, { containers: 5, rules: { minLeadHours: 0 } });
const numbersOf = (jobs) => jobs.map(({ number }) => number);

test("a route holds its day's stops and the overdue ones, with legs and no prices", async (context) => {
  const { server, owner, driver, day, jobAt } = await open(context);
  await owner.post('/fee-types', { label: 'Tire', cents: 1500 });
  const overdue = await jobAt('scheduled', { dropDate: day(0) });
  const due = await jobAt('scheduled', { dropDate: day(1), lat: 30.3 });
  const later = await jobAt('scheduled', { dropDate: day(2) });
  await jobAt('accepted', { dropDate: day(1) });
  await server.advance({ days: 1 });

  const route = await driver.get('/route');
  assert.deepEqual(numbersOf(route.items), numbersOf([overdue, due]));
  assert.deepEqual(numbersOf(route.otherStops), [later.number]);
  assert.deepEqual(route.legs, [{ fromId: overdue.id, toId: due.id, meters: 2813, heading: 0 }]);
  assert.deepEqual([route.today, route.todayEndsInMs], [day(1), 14 * 3_600_000]);
  assert.deepEqual([route.containers.length, route.feeTypes[0].label], [5, 'Tire']);
  assert.doesNotMatch(JSON.stringify(route), /cents|payment/i);
  assert.deepEqual(numbersOf((await driver.get(`/route?date=${day(2)}`)).items), numbersOf([overdue, later]));
});

test('a stop carries its problem until the office has handled it', async (context) => {
  const { owner, driver, customer, day, jobAt } = await open(context);
  const job = await jobAt('en_route_drop', { dropDate: day(0) });
  await jobAt('scheduled', { dropDate: day(0) });
  const problems = async () => (await driver.get('/route')).items.map(({ problem }) => problem);

  assert.equal((await driver.post(`/jobs/${job.id}/problem`, { reason: 'blocked' })).problem, 'blocked');
  assert.deepEqual(await problems(), ['blocked', null]);
  assert.ok(!('problem' in (await customer.get(`/jobs/${job.id}`))));

  const [alert] = (await owner.get(`/jobs/${job.id}`)).alerts;
  await owner.post(`/jobs/${job.id}/alerts/${alert.id}/resolve`);
  assert.deepEqual(await problems(), [null, null]);
});

test("only staff read or order another driver's route", async (context) => {
  const { owner, driver, customer, join, day, jobAt } = await open(context);
  const job = await jobAt('scheduled', { dropDate: day(0) });
  const other = await join('driver', 'Otto Other');
  const driverId = driver.user.id;

  assert.deepEqual(numbersOf((await owner.get(`/route?driverId=${driverId}`)).items), [job.number]);
  assert.equal((await other.refused('GET', `/route?driverId=${driverId}`)).status, 404);
  assert.equal((await owner.refused('GET', `/route?driverId=${customer.user.id}`)).status, 404);
  const order = { date: day(0), jobIds: [job.id] };
  assert.equal((await other.refused('POST', '/route/order', { ...order, driverId })).status, 404);
  assert.deepEqual((await other.post('/route/order', order)).items, []);
});

test('an order is saved around stops that came and went', async (context) => {
  const { driver, day, jobAt, takeTo, reload } = await open(context);
  const today = () => jobAt('scheduled', { dropDate: day(0) });
  const [first, delivered, third, came] = [await today(), await today(), await today(), await today()];
  await takeTo(delivered, 'on_site');

  await driver.post('/route/order', { date: day(0), jobIds: [third.id, delivered.id, 'gone', first.id] });
  assert.deepEqual(numbersOf((await driver.get('/route')).items), numbersOf([third, first, came]));
  assert.equal((await reload(delivered)).stopOrder, null);
  assert.ok((await reload(third)).version > third.version);
});

test('an accepted swap stands in for the pickup, which comes back if it is cancelled', async (context) => {
  const { owner, driver, customer, day, jobAt, takeTo, act, move } = await open(context);
  const old = await jobAt('on_site', { dropDate: day(0), pickupDate: day(2) });
  const stops = async () => (await driver.get(`/route?date=${day(2)}`)).items;

  const swap = await act(customer, old, 'swap', { date: day(2), pickupDate: day(6) });
  assert.deepEqual(numbersOf(await stops()), [old.number]);
  await takeTo(swap, 'scheduled');
  assert.deepEqual(
    (await stops()).map(({ number, swapOf }) => [number, swapOf.containerCode]),
    [[swap.number, old.containerCode]],
  );
  await move(owner, swap, 'cancelled');
  assert.deepEqual(numbersOf(await stops()), [old.number]);
});

test('a load stays listed until it is weighed or a week has passed', async (context) => {
  const { server, driver, day, jobAt, act } = await open(context);
  const weighed = await jobAt('completed', { dropDate: day(0) });
  const unweighed = await jobAt('completed', { dropDate: day(0) });
  await act(driver, weighed, 'weight', { tons: 2 });
  const loads = async () => numbersOf((await driver.get('/route')).loads).sort();

  assert.deepEqual(await loads(), numbersOf([weighed, unweighed]));
  await server.advance({ days: 7 });
  assert.deepEqual(await loads(), [unweighed.number]);
  await server.advance({ days: 1 });
  assert.deepEqual(await loads(), []);
});
