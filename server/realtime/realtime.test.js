import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Writable } from 'node:stream';
import test from 'node:test';
import { CLOSE, HEARTBEAT_MS } from '#domain/live.js';
import { startServer } from '../testing/harness.js';
import { createHauler } from '../testing/hauler.js';
import { openSocket, subscribedSocket } from '../testing/socket.js';

async function setUp(context, options) {
  const server = await startServer(context, options);
  const hauler = await createHauler(server);
  const listen = (person, language) => subscribedSocket(server, person, hauler.business.id, language);

  /** A business's events go out in order, so once this one has come, nothing earlier is still on its way. */
  async function flush(...clients) {
    await hauler.owner.patch('/rules', { minLeadHours: 24 });
    await Promise.all(clients.map((client) => client.next('catalog.updated')));
  }
  return { server, listen, flush, ...hauler };
}

const typesOf = ({ heard }) => [...new Set(heard.map(({ type }) => type))].sort();

test('each role is sent the job exactly as it would load it, in its language', async (context) => {
  const { owner, driver, customer, listen, book, takeTo } = await setUp(context);
  const job = await takeTo(await book(), 'scheduled');
  const readers = [
    [owner, 'en'],
    [driver, 'en'],
    [customer, 'en'],
    [customer, 'es'],
  ];
  const clients = await Promise.all(readers.map((reader) => listen(...reader)));
  await takeTo(job, 'en_route_drop');

  for (const [index, [person, language]] of readers.entries()) {
    const loaded = await person.with({ 'accept-language': language }).get(`/jobs/${job.id}`);
    assert.deepEqual(
      await clients[index].next('job.updated', (sent) => sent.version === loaded.version),
      loaded,
    );
  }
  assert.equal((await clients[0].next('driver.status', ({ status }) => status === 'en_route')).jobId, job.id);
});

test('those who may not see a job hear nothing of it', async (context) => {
  const { server, listen, flush, join, book, takeTo } = await setUp(context);
  const otherCustomer = await listen(await join('customer', 'Other Customer'));
  const otherDriver = await listen(await join('driver', 'Other Driver'));
  const rival = await createHauler(server);
  const rivalOwner = await subscribedSocket(server, rival.owner, rival.business.id);

  const job = await takeTo(await book(), 'on_site');
  await flush(otherCustomer, otherDriver);

  assert.deepEqual(typesOf(otherCustomer), ['catalog.updated', 'subscribed']);
  assert.deepEqual(typesOf(otherDriver), ['catalog.updated', 'container.updated', 'subscribed']);
  assert.doesNotMatch(JSON.stringify(otherDriver.heard), new RegExp(`${job.id}|Congress`));
  assert.deepEqual(typesOf(rivalOwner), ['subscribed']);
});

test('staff follow a container from reserved to on site', async (context) => {
  const { owner, listen, book, takeTo } = await setUp(context);
  const client = await listen(owner);
  const job = await takeTo(await book(), 'accepted');
  assert.equal(
    (await client.next('container.updated', ({ state }) => state === 'reserved')).id,
    job.containerId,
  );
  await takeTo(job, 'on_site');
  assert.equal(
    (await client.next('container.updated', ({ state }) => state === 'on_site')).address,
    job.address,
  );
});

test('a driver taken off a job is told only that', async (context) => {
  const { owner, driver, listen, book, takeTo } = await setUp(context);
  const job = await takeTo(await book(), 'scheduled');
  const client = await listen(driver);
  await owner.post(`/jobs/${job.id}/assign`, { driverId: owner.user.id });
  assert.deepEqual(await client.next('job.updated', ({ removed }) => removed), { id: job.id, removed: true });
  assert.equal((await client.next('notification.created')).text, `#${job.number} is off your route.`);
});

test('a preview and a refused write send nothing', async (context) => {
  const { owner, listen, flush, book, takeTo } = await setUp(context);
  const job = await takeTo(await book(), 'accepted');
  const client = await listen(owner);
  await flush(client);
  client.heard.length = 0;
  await owner.post(`/jobs/${job.id}/status?preview=true`, { status: 'cancelled' });
  await owner.refused('POST', `/jobs/${job.id}/status?expectedTotalCents=1`, { status: 'cancelled' });
  await flush(client);
  assert.deepEqual(typesOf(client), ['catalog.updated']);
});

test('a bad token, a sign-out and a removal each close the socket with their code', async (context) => {
  const { server, owner, driver, customer, business, listen } = await setUp(context);
  assert.equal(await (await openSocket(server, 'made-up')).closed, CLOSE.signedOut);
  assert.equal(await (await openSocket(server, '')).closed, CLOSE.signedOut);

  const [leaving, removed] = [await listen(customer), await listen(driver)];
  await customer.post('/auth/sign-out', {});
  assert.equal(await leaving.closed, CLOSE.signedOut);
  await owner.delete(`/drivers/${driver.user.id}`);
  assert.equal(await removed.closed, CLOSE.accessChanged);

  const again = await openSocket(server, driver.token);
  again.send({ type: 'subscribe', businessId: business.id });
  assert.equal((await again.next('error')).code, 'not_a_member');
  assert.equal(await again.closed, CLOSE.accessChanged);
});

test('a new role closes the socket, and the next one has that role', async (context) => {
  const { owner, driver, listen } = await setUp(context);
  const before = await listen(driver);
  await driver.post('/join', { code: (await owner.post('/invites', { role: 'admin' })).code });
  assert.equal(await before.closed, CLOSE.accessChanged);
  assert.equal((await listen(driver)).heard[0].data.role, 'admin');
});

test('subscribing to another business ends the first subscription', async (context) => {
  const { server, customer, listen, book } = await setUp(context);
  const second = await createHauler(server);
  const client = await listen(customer);
  await book();
  await client.next('job.updated', ({ paymentState }) => paymentState === 'authorized');
  await customer.post('/join', { code: second.business.joinCode });
  client.send({ type: 'subscribe', businessId: second.business.id });
  await client.next('subscribed');

  client.heard.length = 0;
  const [first] = (await customer.get('/me')).memberships.filter(
    ({ business }) => business.id !== second.business.id,
  );
  await book({ by: customer.with({ 'x-business-id': first.business.id }) });
  await second.owner.patch('/rules', { minLeadHours: 1 });
  await client.next('catalog.updated');
  assert.deepEqual(typesOf(client), ['catalog.updated']);
});

test('nonsense is explained, and too much of it or over 4 kB closes the socket', async (context) => {
  const { server, owner } = await setUp(context);
  const client = await openSocket(server, owner.token);
  for (const text of ['{', 'null', '{"type":"subscribe","businessId":{}}']) {
    client.socket.send(text);
    assert.match((await client.next('error')).message, /"subscribe"/);
  }
  client.socket.send('x'.repeat(4097));
  assert.equal(await client.closed, 1009);

  const chatty = await openSocket(server, owner.token);
  for (let count = 0; count < 50; count += 1) chatty.send({ type: 'subscribe' });
  assert.equal(await chatty.closed, CLOSE.tooManyMessages);
});

test('the heartbeat reaches the app, and drops a socket that stops answering', async (context) => {
  context.mock.timers.enable({ apis: ['setInterval'] });
  const { owner, listen } = await setUp(context);
  const [healthy, mute] = [await listen(owner), await listen(owner)];
  mute.socket.pong = () => {};

  context.mock.timers.tick(HEARTBEAT_MS);
  await healthy.next('heartbeat');
  // The answer to our own ping follows our pong, so the server has heard that too.
  healthy.socket.ping();
  await once(healthy.socket, 'pong');
  context.mock.timers.tick(HEARTBEAT_MS);
  await healthy.next('heartbeat');
  assert.equal(await mute.closed, 1006);
});

test('after lost events every socket starts again', async (context) => {
  const { server, owner, listen } = await setUp(context);
  const client = await listen(owner);
  server.app.bus.emit('resync');
  assert.equal(await client.closed, CLOSE.goingAway);
});

test('no log line holds the token', async (context) => {
  let logged = '';
  const stream = new Writable({ write: (line, _encoding, done) => done(void (logged += line)) });
  const { owner, listen } = await setUp(context, { logger: { level: 'trace', stream } });
  const client = await listen(owner);
  client.socket.send('x'.repeat(5000));
  await client.closed;
  assert.match(logged, /listening/);
  assert.ok(!logged.includes(owner.token));
});
