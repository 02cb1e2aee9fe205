import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { createHauler, uploadPhoto } from '../testing/hauler.js';

async function setUp(context) {
  const server = await startServer(context);
  const hauler = await createHauler(server, { containers: 5 });
  const { owner, driver, business, book, takeTo } = hauler;
  const job = await takeTo(await book(), 'en_route_drop');
  const done = await takeTo(await book(), 'completed');
  const others = await takeTo(await book(), 'accepted');
  await owner.delete(`/drivers/${driver.user.id}`);
  const removed = driver.with({ 'x-business-id': business.id });
  const report = ({ id }, action, body, headers) =>
    removed.refused('POST', `/jobs/${id}/${action}`, { at: server.app.clock(), ...body }, headers);
  const read = ({ id }) => owner.get(`/jobs/${id}`);
  return { server, ...hauler, job, done, others, removed, report, read };
}

const withoutEvidence = ({ events: _e, alerts: _a, version: _v, updatedAt: _u, ...rest }) => rest;

test("a removed driver's queued photo reaches the timeline once, and moves nothing", async (context) => {
  const { owner, job, removed, report, read } = await setUp(context);
  const before = await read(job);
  const body = { status: 'on_site', photoId: await uploadPhoto(removed), note: 'By the fence' };
  for (let tries = 0; tries < 2; tries += 1) {
    const { status, code, details } = await report(job, 'status', body, { 'idempotency-key': 'stop' });
    assert.deepEqual([status, code, details], [409, 'not_your_stop', { kept: true }]);
  }
  const after = await read(job);
  assert.deepEqual(withoutEvidence(after), withoutEvidence(before));
  assert.deepEqual(
    after.events.slice(before.events.length).map(({ photoId, note }) => [photoId, note]),
    [[body.photoId, body.note]],
  );
  assert.equal(after.alerts.filter(({ kind }) => kind === 'conflict').length, 1);
  assert.match(await owner.get(`/photos/${body.photoId}`), /./);
  assert.equal((await removed.refused('GET', `/photos/${body.photoId}`)).code, 'not_a_member');
});

test('their weight bills nothing, and their delivery holds no container', async (context) => {
  const { owner, job, done, removed, report, read, move } = await setUp(context);
  assert.deepEqual((await report(done, 'weight', { tons: 9 })).details, { kept: true });
  assert.deepEqual(withoutEvidence(await read(done)), withoutEvidence(done));
  await move(owner, job, 'cancelled');
  await report(job, 'status', { status: 'on_site', photoId: await uploadPhoto(removed) });
  assert.equal((await read(job)).stranded, false);
});

test('they can do nothing else, and nothing to a job that they never drove', async (context) => {
  const { job, others, report, read } = await setUp(context);
  const before = [await read(job), await read(others)];
  for (const [target, action, body, status] of [
    [others, 'problem', { reason: 'blocked' }, 404],
    [job, 'status', { status: 'cancelled' }, 404],
    [job, 'details', { instructions: 'None' }, 404],
    [job, 'problem?preview=true', { reason: 'blocked' }, 404],
    [job, 'status', { status: 'en_route_drop' }, 409],
  ]) {
    const refusal = await report(target, action, body);
    assert.deepEqual([refusal.status, refusal.details], [status, undefined], action);
  }
  assert.deepEqual([await read(job), await read(others)], before);
});

test('a change that landed before the removal is acknowledged again, without the job', async (context) => {
  const server = await startServer(context);
  const { owner, driver, business, book, takeTo } = await createHauler(server);
  const { id } = await takeTo(await book(), 'scheduled');
  const headers = { 'x-business-id': business.id, 'idempotency-key': 'set-off' };
  const setOff = () => driver.post(`/jobs/${id}/status`, { status: 'en_route_drop' }, headers);
  await setOff();
  await owner.delete(`/drivers/${driver.user.id}`);
  assert.deepEqual(await setOff(), { id, removed: true });
});

test('the door closes after seven days', async (context) => {
  const { server, job, report } = await setUp(context);
  await server.advance({ days: 6 });
  assert.equal((await report(job, 'problem', { reason: 'blocked' })).code, 'not_your_stop');
  await server.advance({ days: 1 });
  assert.equal((await report(job, 'problem', { reason: 'blocked' })).code, 'not_a_member');
});

test('the door closes after 200 requests', async (context) => {
  const { job, report } = await setUp(context);
  const setOff = async () => (await report(job, 'status', { status: 'en_route_drop' })).code;
  for (let sent = 0; sent < 200; sent += 1) assert.equal(await setOff(), 'not_your_stop');
  assert.equal(await setOff(), 'not_a_member');
});
