import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import test from 'node:test';
import { openForBusiness } from '../../testing/business-day.js';
import { createStorage } from '../../testing/harness.js';
import { createHauler, GOOD_CARD, uploadPhoto } from '../../testing/hauler.js';
import { eventually, startProcess } from '../../testing/process.js';
import { subscribedSocket } from '../../testing/socket.js';

assert.ok(process.env.TEST_DATABASE_URL, 'These tests need TEST_DATABASE_URL, a postgres:// address.');

const PUSH_TO_FILE = `import { appendFile } from 'node:fs/promises';
export const notify = (userId, { id }) => appendFile(new URL('pushed', import.meta.url), id + '\\n');`;

test('three processes, started at once on an empty PostgreSQL', async (context) => {
  const { env, remove } = await createStorage();
  const PUSH_MODULE = path.join(env.DATA_DIR, 'push.mjs');
  await writeFile(PUSH_MODULE, PUSH_TO_FILE);
  const ownDisk = (name) => ({ ...env, PUSH_MODULE, DATA_DIR: path.join(env.DATA_DIR, name) });
  const servers = await Promise.all(['a', 'b', 'c'].map((name) => startProcess(context, ownDisk(name))));
  context.after(remove);
  const hauler = await createHauler(servers[0], { containers: 10 });
  const { owner, customer, driver, business } = hauler;
  const spread = (count, send) =>
    Promise.all(Array.from({ length: count }, (_, index) => send(servers[index % servers.length])));
  const socket = await subscribedSocket(servers[1], owner, business.id);

  await context.test('200 bookings race for 10 containers, and every winner is heard of', async () => {
    const card = await owner.post('/cards', GOOD_CARD);
    const body = hauler.bookingBody({ ...card, customer: { id: customer.user.id } });
    await hauler.move(customer, await hauler.book(), 'cancelled');
    const replies = await spread(200, (server) => server.as(owner).send('POST', '/jobs', body));
    const winners = replies.filter(({ status }) => status === 200);
    assert.equal(winners.length, 10);
    assert.equal(replies.filter(({ status }) => status === 409 || status === 422).length, 190);
    for (const { body: job } of winners) await socket.next('job.updated', ({ id }) => id === job.id);
  });

  await context.test('each due task runs once', async () => {
    const { items } = await owner.get('/jobs?state=open');
    for (const job of items) await hauler.takeTo(job, 'scheduled');
    const notices = (await driver.get('/notifications')).items;
    assert.ok(notices.length >= 10);
    const pushed = async () =>
      (await readFile(path.join(env.DATA_DIR, 'pushed'), 'utf8').catch(() => '')).split('\n');
    await eventually(
      async () =>
        (await pushed()).filter((id) => notices.some((one) => one.id === id)).length >= notices.length,
    );
    const ids = await pushed();
    assert.equal(new Set(ids).size, ids.length);
  });

  await context.test('sign-in limits are shared', async () => {
    const ask = (server) => server.anonymous.send('POST', '/auth/code', { contact: 'pat@example.com' });
    assert.equal((await spread(12, ask)).filter(({ status }) => status === 200).length, 5);
  });

  await context.test('every process serves a photo that one took in', async () => {
    const id = await uploadPhoto(driver);
    assert.equal(new Set(await spread(3, (server) => server.as(driver).get(`/photos/${id}`))).size, 1);
  });

  await context.test('signing out on one closes the socket on another', async () => {
    await servers[2].as(owner).post('/auth/sign-out', {});
    assert.equal(await socket.closed, 4401);
  });
});

test('a database lost in mid-booking gives a clear 503 and no job, and the server recovers', async (context) => {
  const { env, remove } = await createStorage();
  const database = new URL(env.DATABASE_URL);
  const line = { isCut: false, cutAt: null, ends: new Set() };
  const proxy = net.createServer((near) => {
    if (line.isCut) return near.destroy();
    const far = net.connect(database.port || 5432, database.hostname);
    near.on('data', (bytes) => {
      if (!line.cutAt || !bytes.includes(line.cutAt)) return far.write(bytes);
      Object.assign(line, { isCut: true, cutAt: null });
      return line.ends.forEach((end) => end.destroy());
    });
    near.on('end', () => far.end());
    far.pipe(near);
    return [near, far].forEach((end) => line.ends.add(end.on('error', () => {})));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const DATABASE_URL = Object.assign(new URL(database), { host: `127.0.0.1:${proxy.address().port}` }).href;
  const day = await openForBusiness(context, { server: { storage: { env: { ...env, DATABASE_URL } } } });
  context.after(() => remove().finally(() => proxy.close()));
  const body = day.bookingBody(await day.customer.post('/cards', GOOD_CARD));

  line.cutAt = 'insert into "payments"';
  const resumed = once(day.server.app.bus, 'resync');
  for (const request of [
    ['POST', '/jobs', body],
    ['GET', '/health'],
  ]) {
    const reply = await day.customer.send(...request);
    assert.deepEqual([reply.status, reply.body.code], [503, 'storage_away']);
  }
  line.isCut = false;
  await resumed;
  assert.deepEqual((await day.owner.get('/jobs')).items, []);
  const socket = await subscribedSocket(day.server, day.owner, day.business.id);
  assert.equal((await day.customer.post('/jobs', body)).number, 1001);
  await socket.next('job.updated');
});
