import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import test from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import { sumOf } from '#domain/money.js';
import { openForBusiness } from '../testing/business-day.js';
import { createStorage, startServer } from '../testing/harness.js';
import { createHauler, DECLINED_CARD, GOOD_CARD, uploadPhoto } from '../testing/hauler.js';
import { ledgerProvider } from '../testing/ledger-provider.js';
import { connectMail } from '../testing/mail.js';
import { CLI, eventually, startProcess } from '../testing/process.js';

const KILLS = Number(process.argv[2] ?? 4);
// Each names the provider call after which the server dies, before it hears the answer.
const MOMENTS = ['authorize', 'capture', 'refund', 'any time'];

async function serveLedger(context, provider) {
  const ledger = { afterCall: () => {} };
  const server = http.createServer(async (request, reply) => {
    const call = request.url.slice(1);
    const answer = await json(request).then(provider[call], () => null);
    await ledger.afterCall(call);
    reply.end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  return Object.assign(ledger, { url: `http://127.0.0.1:${server.address().port}` });
}

/** Books, accepts and cancels until told to stop, noting what the server acknowledged. */
async function keepBusy({ owner, driver, day, bookingBody }, load) {
  while (!load.isOver) {
    const turn = load.turns++;
    // A third of the clients never come back, which leaves their payments to the server alone.
    async function persist(send, tries = turn % 3 ? 400 : 1) {
      const headers = { 'idempotency-key': randomUUID() };
      for (let tried = 0; tried < tries; tried += 1) {
        const reply = await send(headers).catch((error) => assert.ok(error instanceof TypeError, error));
        if (reply) return reply;
        await delay(100);
      }
      return null;
    }
    const post = (url, body) => persist((headers) => owner.post(url, body, headers));
    const card = await post('/cards', GOOD_CARD);
    const date = day(3 + (turn % 80));
    const customer = { name: 'Pat Example', phone: '512-555-0142', email: 'pat@example.com' };
    let job =
      card && (await post('/jobs', bookingBody({ ...card, customer, dropDate: date, pickupDate: date })));
    for (const status of turn % 2 ? ['accepted', 'cancelled'] : ['accepted']) {
      if (job) load.statuses.set(job.id, job.status);
      job &&= await post(`/jobs/${job.id}/status`, { status, reason: 'Plans changed' });
    }
    if (job) load.statuses.set(job.id, job.status);
    const photoId = await persist((headers) => uploadPhoto(driver.with(headers)));
    if (photoId) load.photoIds.push(photoId);
  }
}

test(`nothing acknowledged is lost in ${KILLS} kills, and unfinished work resumes`, async (context) => {
  const storage = await createStorage();
  const provider = ledgerProvider();
  const ledger = await serveLedger(context, provider);
  const PAYMENT_MODULE = path.join(import.meta.dirname, '../testing/remote-provider.js');
  const server = await startProcess(context, { ...storage.env, PAYMENT_MODULE, LEDGER_URL: ledger.url });
  const hauler = await createHauler(server, { containers: 40 });
  const declined = await hauler.book({ card: DECLINED_CARD });
  const adapters = { provider };
  const mail = await connectMail(context, { app: { adapters } });
  await server.stop();

  const load = { turns: 0, statuses: new Map(), photoIds: [], isOver: false };
  const start = () => server.start({ SMTP_URL: mail.url, MAIL_FROM: 'office@example.com' });
  await start();
  const clients = Promise.all([1, 2, 3, 4].map(() => keepBusy(hauler, load)));
  try {
    for (let kill = 0; kill < KILLS; kill += 1) {
      const moment = MOMENTS[kill % MOMENTS.length];
      let callsLeft = 2 + (kill % 5);
      const killed = new Promise((resolve) => {
        ledger.afterCall = (call) =>
          call === moment && --callsLeft === 0 && server.stop('SIGKILL').then(resolve);
      });
      await Promise.race([clients, moment === 'any time' ? delay(300 + ((kill * 137) % 900)) : killed]);
      ledger.afterCall = () => {};
      await server.stop('SIGKILL');
      await start();
    }
  } finally {
    load.isOver = true;
  }
  await clients;
  await server.stop('SIGKILL');

  const later = await startServer(context, { storage, now: null, adapters, logger: false });
  context.after(storage.remove);
  await later.advance({ minutes: 31 });
  const all = (table) => later.app.db.selectFrom(table).selectAll().execute();
  const [jobs, payments, invoices] = [await all('jobs'), await all('payments'), await all('invoices')];
  const statusOf = (id) => jobs.find((job) => job.id === id)?.status;

  const way = ['requested', 'accepted', 'cancelled'];
  for (const [id, status] of load.statuses) assert.ok(way.indexOf(statusOf(id)) >= way.indexOf(status));
  const driver = later.anonymous.with({ authorization: `Bearer ${hauler.driver.token}` });
  for (const id of load.photoIds) await driver.get(`/photos/${id}`);
  assert.equal(statusOf(declined.id), 'cancelled');
  assert.deepEqual(
    payments.filter(({ step }) => step),
    [],
  );
  assert.equal(provider.netCents(), sumOf(jobs, 'paidCents'));
  assert.equal(provider.holds().length, jobs.filter(({ status }) => status === 'requested').length);
  assert.equal(provider.payments.size, jobs.length - 1);
  assert.ok(invoices.length > 0);
  await eventually(() =>
    invoices.every(({ number }) => mail.received.some(({ text }) => text.includes(number))),
  );
  context.diagnostic(
    `${jobs.length} jobs, ${payments.length} payments, ${load.photoIds.length} photos, ${invoices.length} invoices`,
  );
});

test('a full disk is said to be one, leaves no half-made job, and is recovered from', async (context) => {
  const storage = await createStorage();
  const onSqlite = { env: { DATA_DIR: storage.env.DATA_DIR } };
  const day = await openForBusiness(context, { containers: 40, server: { storage: onSqlite } });
  context.after(storage.remove);
  const { db } = day.server.app;
  const body = day.bookingBody(await day.customer.post('/cards', GOOD_CARD));
  const book = (attempt) =>
    day.customer.send('POST', '/jobs', body, { 'idempotency-key': `booking-${attempt}` });

  await sql`pragma max_page_count = 1`.execute(db);
  let booked = 0;
  let reply;
  while ((reply = await book(booked)).status === 200) booked += 1;
  assert.deepEqual([reply.status, reply.body.code], [503, 'storage_full']);
  const { items } = await day.owner.get('/jobs');
  for (const job of items) assert.equal((await day.reload(job)).payments.length, 1);

  await sql`pragma max_page_count = 1000000`.execute(db);
  assert.equal((await book(booked)).body.number, 1001 + booked);
  assert.equal(day.provider.holds().length, booked + 1);
});

test('storage that takes no writes can still be read', async (context) => {
  const storage = await createStorage();
  const day = await openForBusiness(context, {
    server: { storage: { env: { DATA_DIR: storage.env.DATA_DIR } } },
  });
  context.after(storage.remove);
  await day.server.advance({ hours: 2 });
  await sql`pragma query_only = on`.execute(day.server.app.db);
  await day.driver.get('/route');
  assert.equal((await day.owner.send('PATCH', '/rules', { minLeadHours: 1 })).body.code, 'storage_away');
});

test('a commit that the system refuses is a 503, and its retry books once', async (context) => {
  const storage = await createStorage();
  const env = { DATA_DIR: storage.env.DATA_DIR };
  const day = await openForBusiness(null, {
    containers: 40,
    server: { storage: { env }, now: null, adapters: {} },
  });
  const body = day.bookingBody(await day.customer.post('/cards', GOOD_CARD));
  await day.server.close();
  const command = ['sh', '-c', 'ulimit -f 1000 && exec "$0" "$@"', ...CLI];
  const cramped = await startProcess(context, env, { command });
  const book = (server, attempt) =>
    server.as(day.customer).send('POST', '/jobs', body, { 'idempotency-key': `booking-${attempt}` });

  let booked = 0;
  let reply;
  while ((reply = await book(cramped, booked)).status === 200) booked += 1;
  assert.equal(reply.status, 503);
  await cramped.stop('SIGKILL');
  const roomy = await startProcess(context, env);
  context.after(storage.remove);
  const job = (await book(roomy, booked)).body;
  assert.deepEqual([job.number, job.payments.length], [1001 + booked, 1]);
});
