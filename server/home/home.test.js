import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { createHauler, DECLINED_CARD, uploadPhoto } from '../testing/hauler.js';

const CALLER = { name: 'Pat Made-up', phone: '512-555-0142' };

async function setUp(context, options) {
  const server = await startServer(context);
  const hauler = await createHauler(server, { containers: 8, rules: { minLeadHours: 0 }, ...options });
  const home = () => hauler.owner.get('/home');
  return {
    ...hauler,
    server,
    home,
    act: (job, action, body = {}) => hauler.owner.post(`/jobs/${job.id}/${action}`, body),
    jobAt: async (status, fields) =>
      hauler.takeTo(
        await hauler.book({ dropDate: hauler.day(0), pickupDate: hauler.day(7), ...fields }),
        status,
      ),
    alerts: async (kind) => (await home()).alerts.find((group) => group.kind === kind)?.items ?? [],
  };
}

const valuesOf = (items, ...names) => items.map((item) => names.map((name) => item[name]));

test("a new business has nothing to count, whatever another's jobs, and only staff may look", async (t) => {
  const { server, home, customer, driver, day } = await setUp(t);
  const busy = await createHauler(server);
  await busy.takeTo(await busy.book(), 'accepted');
  await busy.book({ card: DECLINED_CARD, lat: 35 });

  assert.deepEqual(await home(), {
    today: day(0),
    booked: false,
    counts: { new: 0, scheduled: 0, on_site: 0, due_pickup: 0 },
    revenue: { todayCents: 0, monthCents: 0 },
    ownStops: 0,
    requests: [],
    alerts: [],
  });
  for (const person of [customer, driver]) assert.equal((await person.refused('GET', '/home')).status, 404);
});

test('each count is the length of its list, on every day of a week', async (t) => {
  const { server, owner, home, book, jobAt, day } = await setUp(t);
  await book();
  for (const status of ['accepted', 'scheduled', 'en_route_drop', 'on_site', 'en_route_pick', 'completed'])
    await jobAt(status);
  await jobAt('on_site', { pickupDate: day(0) });
  assert.deepEqual((await home()).counts, { new: 1, scheduled: 3, on_site: 3, due_pickup: 1 });

  for (let days = 0; days < 7; days += 1) {
    await server.advance({ days: 1 });
    for (const [view, count] of Object.entries((await home()).counts)) {
      assert.equal((await owner.get(`/jobs?view=${view}`)).items.length, count, view);
    }
  }
  assert.equal((await home()).counts.due_pickup, 3);
});

test("revenue is net of tax and refunds, by the business's own day and month", async (t) => {
  const { server, home, jobAt, act } = await setUp(t);
  const job = await jobAt('accepted');
  // 23:00 in Chicago is already tomorrow in UTC.
  await server.advance({ hours: 13 });
  assert.deepEqual((await home()).revenue, { todayCents: 40000, monthCents: 40000 });

  await server.advance({ hours: 2 });
  await act(job, 'refund', { amountCents: 10825, reason: 'Goodwill' });
  assert.deepEqual((await home()).revenue, { todayCents: -10000, monthCents: 30000 });

  await server.advance({ days: 30 });
  assert.deepEqual((await home()).revenue, { todayCents: 0, monthCents: 0 });
});

test('an unassigned job is an alert until it has a driver, who may be the owner', async (t) => {
  const { owner, home, jobAt, act, alerts, day } = await setUp(t);
  const later = await jobAt('accepted', { dropDate: day(2) });
  const sooner = await jobAt('accepted');
  assert.deepEqual(valuesOf(await alerts('unassigned'), 'jobId', 'date'), [
    [sooner.id, day(0)],
    [later.id, day(2)],
  ]);

  await act(sooner, 'assign', { driverId: owner.user.id });
  assert.deepEqual(valuesOf(await alerts('unassigned'), 'jobId'), [[later.id]]);
  assert.equal((await home()).ownStops, 1);
});

test('an overdue pickup counts its late days, and puts the next booking at risk', async (t) => {
  const { server, jobAt, act, alerts, day } = await setUp(t, { containers: 1 });
  const out = await jobAt('on_site');
  const next = await jobAt('accepted', { dropDate: day(9), pickupDate: day(12) });

  await server.advance({ days: 7 });
  assert.deepEqual([await alerts('overdue'), await alerts('at_risk')], [[], []]);
  await server.advance({ days: 2 });
  assert.deepEqual(valuesOf(await alerts('overdue'), 'jobId', 'lateDays'), [[out.id, 2]]);
  assert.deepEqual(valuesOf(await alerts('at_risk'), 'jobId', 'date'), [[next.id, day(9)]]);

  await act(out, 'waive-late-days');
  assert.deepEqual(valuesOf(await alerts('overdue'), 'lateDays'), [[0]]);
});

test('stored alerts show until they are resolved', async (t) => {
  const { owner, driver, home, book, jobAt, act, move, alerts } = await setUp(t);
  const blocked = await jobAt('en_route_drop');
  await driver.post(`/jobs/${blocked.id}/problem`, { reason: 'blocked', note: 'Car in the way' });
  await book({ lat: 35 });
  const cancelled = await move(owner, await jobAt('scheduled'), 'cancelled');
  await driver.refused('POST', `/jobs/${cancelled.id}/status`, {
    status: 'on_site',
    photoId: await uploadPhoto(driver),
  });
  await owner.delete(`/drivers/${driver.user.id}`);

  assert.deepEqual(valuesOf((await home()).alerts, 'kind').flat(), [
    'problem',
    'stranded',
    'driver_removed',
    'unassigned',
    'pin_far',
  ]);
  const [problem] = await alerts('problem');
  assert.deepEqual([problem.reason, problem.note], ['blocked', 'Car in the way']);
  await act(blocked, `alerts/${problem.key}/resolve`);
  assert.deepEqual(await alerts('problem'), []);
});

test('failed payments, balances and cash refunds each show their amount until settled', async (t) => {
  const { owner, book, jobAt, act, move, alerts } = await setUp(t);
  const declined = await book({ card: DECLINED_CARD });
  assert.deepEqual(valuesOf(await alerts('payment_failed'), 'jobId', 'cents'), [[declined.id, 43300]]);

  const job = await jobAt('accepted', { by: owner, card: null, customer: CALLER });
  await act(job, 'pay', { method: 'cash', amountCents: 3300 });
  assert.deepEqual(valuesOf(await alerts('balance_due'), 'jobId', 'cents'), [[job.id, 40000]]);

  await move(owner, job, 'cancelled');
  assert.deepEqual(await alerts('balance_due'), []);
  assert.deepEqual(valuesOf(await alerts('refund_due'), 'cents'), [[3300]]);
  await act(job, 'refund', { amountCents: 3300, reason: 'Handed back' });
  assert.deepEqual(await alerts('refund_due'), []);
});

test('a load awaits its weight for two weeks, and a heavy one its confirmation', async (t) => {
  const { server, driver, jobAt, act, alerts } = await setUp(t);
  const [weighed, forgotten] = [await jobAt('completed'), await jobAt('completed')];
  await driver.post(`/jobs/${weighed.id}/weight`, { tons: 13 });
  assert.deepEqual(valuesOf(await alerts('weight_heavy'), 'jobId', 'pounds'), [[weighed.id, 26000]]);
  await act(weighed, 'weight', { tons: 13, confirmed: true });
  assert.deepEqual(await alerts('weight_heavy'), []);

  await server.advance({ days: 14 });
  assert.deepEqual(valuesOf(await alerts('weight_missing'), 'jobId'), [[forgotten.id]]);
  await server.advance({ days: 1 });
  assert.deepEqual(await alerts('weight_missing'), []);
});

test('a flat-rate load awaits no weight', async (t) => {
  const { home, jobAt } = await setUp(t, { size: { overagePerTonCents: 0 } });
  await jobAt('completed');
  assert.deepEqual((await home()).alerts, []);
});

test("a driver's fee waits for a decision", async (t) => {
  const { owner, driver, jobAt, act, alerts } = await setUp(t);
  const { id: feeTypeId } = await owner.post('/fee-types', { label: 'Mattress', cents: 4000 });
  const job = await jobAt('on_site');
  await driver.post(`/jobs/${job.id}/fees`, { feeTypeId, photoId: await uploadPhoto(driver) });

  const [fee] = await alerts('fee_reported');
  assert.deepEqual([fee.label, fee.cents], ['Mattress', 4000]);
  await act(job, `fees/${fee.key}`, { approve: false });
  assert.deepEqual(await alerts('fee_reported'), []);
});

test('a long list of alerts is cut short, and still counted in full', async (t) => {
  const { home, jobAt, day } = await setUp(t);
  for (let offset = 0; offset < 21; offset += 1)
    await jobAt('accepted', { dropDate: day(offset), pickupDate: day(offset) });
  const [{ count, items }] = (await home()).alerts;
  assert.deepEqual([count, items.length], [21, 20]);
});
