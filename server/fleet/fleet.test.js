import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { openForBusiness } from '../testing/business-day.js';
import { createHauler, SITE, TWENTY_YARD } from '../testing/hauler.js';

async function openYard(context, options) {
  const day = await openForBusiness(context, options);
  const { owner } = day;
  return {
    ...day,
    list: async (person = owner) => (await person.get('/containers')).items,
    change: (id, body) => owner.patch(`/containers/${id}`, body),
    refuseChange: (id, body) => owner.refused('PATCH', `/containers/${id}`, body),
  };
}

test("a container's state and place follow its job", async (t) => {
  const { book, takeTo, list, driver, join } = await openYard(t, { containers: 1 });
  const job = await book();
  const seen = [];
  for (const status of ['requested', 'accepted', 'on_site']) {
    await takeTo(job, status);
    const [{ state, currentJobNumber, address }] = await list();
    seen.push([state, currentJobNumber, address]);
  }
  assert.deepEqual(seen, [
    ['available', null, null],
    ['reserved', job.number, null],
    ['on_site', job.number, SITE.address],
  ]);

  assert.equal((await list(driver))[0].address, SITE.address);
  const [forOther] = await list(await join('driver', 'Other Driver'));
  assert.deepEqual(
    [forOther.state, forOther.currentJobId, forOther.address, forOther.lat],
    ['on_site', null, null, null],
  );

  await takeTo(job, 'completed');
  assert.equal((await list())[0].state, 'available');
});

test('several are added at once or not at all, and codes that differ only in case or spacing are one', async (t) => {
  const { owner, size, fleet, list, change, refuseChange } = await openYard(t);
  const add = (body) => owner.refused('POST', '/containers', { sizeId: size.id, ...body });
  assert.equal((await add({ code: ' c - 1 ' })).field, 'code');
  assert.equal((await add({ codes: ['C-10', 'c-2'] })).field, 'codes.1');
  assert.equal((await add({ codes: ['Big Red', 'C-10', 'BIGRED'] })).field, 'codes.2');
  assert.equal((await add({ codes: ['C-10', '  '] })).field, 'codes.1');
  assert.equal((await add({ code: 'C-10', sizeId: 'nothing' })).field, 'sizeId');
  assert.equal((await refuseChange(fleet[0].id, { code: 'c-2' })).field, 'code');
  assert.equal((await change(fleet[0].id, { code: 'c-1' })).code, 'c-1');

  const { items } = await owner.post('/containers', { sizeId: size.id, codes: ['C-10', 'C-9'] });
  assert.equal(items.length, 2);
  assert.deepEqual(
    (await list()).map(({ code }) => code),
    ['c-1', 'C-2', 'C-9', 'C-10'],
  );
});

test('an active job blocks retiring and resizing, by name, and a delivery blocks maintenance', async (t) => {
  const { owner, jobAt, takeTo, change, refuseChange } = await openYard(t);
  const other = await owner.post('/sizes', { ...TWENTY_YARD, label: '30 yd' });
  const job = await jobAt('accepted');
  async function assertBlocked(body, field) {
    const refusal = await refuseChange(job.containerId, { ...body, confirmed: true });
    assert.deepEqual([refusal.status, refusal.field], [409, field]);
    assert.match(refusal.message, new RegExp(`#${job.number}`));
  }
  await assertBlocked({ state: 'retired' }, 'state');
  await assertBlocked({ sizeId: other.id }, 'sizeId');
  for (const status of ['en_route_drop', 'on_site', 'en_route_pick']) {
    await takeTo(job, status);
    await assertBlocked({ state: 'maintenance' }, 'state');
  }
  await takeTo(job, 'completed');
  const retired = await change(job.containerId, { state: 'retired', sizeId: other.id });
  assert.deepEqual([retired.state, retired.sizeLabel], ['retired', '30 yd']);
});

test('maintenance moves reservations to other containers, and lowers availability', async (t) => {
  const { owner, size, day, jobAt, reload, change, server } = await openYard(t);
  const jobs = [
    await jobAt('accepted', { dropDate: day(3), pickupDate: day(5) }),
    await jobAt('scheduled', { dropDate: day(7), pickupDate: day(9) }),
  ];
  const announced = once(server.app.bus, 'container.updated');
  const { id, state, currentJobId } = await change(jobs[0].containerId, { state: 'maintenance' });
  assert.deepEqual([state, currentJobId], ['maintenance', null]);
  await announced;
  for (const job of jobs) assert.ok(![id, null].includes((await reload(job)).containerId));
  const { items } = await owner.get(`/availability?sizeId=${size.id}&from=${day(5)}&to=${day(6)}`);
  assert.deepEqual(
    items.map(({ free }) => free),
    [0, 1],
  );
});

test('a change that leaves bookings short names them, and waits to be confirmed', async (t) => {
  const { owner, size, day, book, jobAt, reload, list, change, refuseChange, fleet } = await openYard(t);
  const requests = [await book(), await book()];
  await book({ dropDate: day(20), pickupDate: day(22) });
  const other = await owner.post('/sizes', { ...TWENTY_YARD, label: '30 yd' });
  for (const body of [{ state: 'maintenance' }, { state: 'retired' }, { sizeId: other.id }]) {
    const { code, details } = await refuseChange(fleet[1].id, body);
    assert.equal(code, 'container_leaves_short');
    assert.deepEqual(
      details.jobs.map(({ id }) => id),
      requests.map(({ id }) => id),
    );
  }
  assert.deepEqual(
    (await list()).map(({ state }) => state),
    ['available', 'available'],
  );

  const dates = { dropDate: day(30), pickupDate: day(32) };
  await jobAt('accepted', dates);
  const stuck = await jobAt('accepted', dates);
  await change(stuck.containerId, { state: 'maintenance', confirmed: true });
  const spare = await owner.post('/containers', { sizeId: size.id, code: 'Spare' });
  assert.equal((await reload(stuck)).containerId, spare.id);
});

test("one business can't touch another's containers or use its sizes", async (t) => {
  const { server, size, fleet } = await openYard(t);
  const rival = await createHauler(server);
  assert.equal((await rival.owner.refused('PATCH', `/containers/${fleet[0].id}`, { code: 'X' })).status, 404);
  assert.equal(
    (await rival.owner.refused('POST', '/containers', { sizeId: size.id, code: 'X' })).field,
    'sizeId',
  );
});
