import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import test from 'node:test';
import { readSettings } from '../settings.js';
import { createStorage, startServer } from '../testing/harness.js';
import { eventually, runCommand, startProcess } from '../testing/process.js';
import { readAllTables } from '../testing/tables.js';

async function emptyStorage(context) {
  const storage = await createStorage();
  context.after(storage.remove);
  return storage;
}

test('a setting of the wrong form is named', () => {
  const wrong = {
    PORT: ['http', '70000'],
    PUBLIC_URL: ['book.example.com', 'https://example.com/haul'],
    DATABASE_URL: ['mysql://example.com/db'],
    SMTP_URL: ['mail.example.com'],
    TRUST_PROXY: ['true', '1', '0.0.0.0/0', '127.0.0.1,proxy'],
    REQUESTS_PER_MINUTE: ['0'],
  };
  for (const [name, values] of Object.entries(wrong)) {
    for (const value of values)
      assert.throws(() => readSettings({ [name]: value }), new RegExp(`${name} must`));
  }
  const right = readSettings({
    PUBLIC_URL: ' https://Book.example.com/ ',
    TRUST_PROXY: 'loopback, 10.0.0.0/8',
  });
  assert.equal(right.publicUrl, 'https://book.example.com');
});

test('a setting that does not work is named with no stack or password', async (context) => {
  const { env } = await emptyStorage(context);
  const hangsUp = http.createServer().on('connection', (socket) => socket.destroy());
  await once(hangsUp.listen(0, '127.0.0.1'), 'listening');
  context.after(() => hangsUp.close());
  const { port } = hangsUp.address();
  const wrong = [
    { PORT: port },
    { DATABASE_URL: `postgres://hauler:hunter2@127.0.0.1:${port}/none` },
    { DATA_DIR: path.join(import.meta.filename, 'data'), DATABASE_URL: '' },
    { PAYMENT_MODULE: 'missing.js' },
  ];
  for (const change of wrong) {
    const { status, output } = await runCommand([], { ...env, ...change });
    assert.equal(status, 1);
    assert.match(output, new RegExp(`^${Object.keys(change)[0]} `, 'm'));
    assert.doesNotMatch(output, /hunter2|\n +at /);
  }
});

test('--help and a wrong command both give the usage', async () => {
  for (const [word, expected] of Object.entries({ '--help': 0, bakup: 1, restore: 1 })) {
    const { status, output } = await runCommand([word]);
    assert.equal(status, expected);
    assert.match(output, /Usage: dumpster-hauling/);
  }
});

test("a newer release's database is refused untouched", async (context) => {
  const storage = await emptyStorage(context);
  const { db } = (await startServer(context, { storage, logger: false })).app;
  await db.insertInto('kysely_migration').values({ name: '999-later', timestamp: '2099' }).execute();
  const read = () => Promise.all([readAllTables(db), db.selectFrom('tasks').selectAll().execute()]);
  const before = await read();
  const { status, output } = await runCommand([], storage.env);
  assert.equal(status, 1);
  assert.match(output, /newer release/);
  assert.deepEqual(await read(), before);
});

test('a request under way at SIGTERM is answered before the server ends', async (context) => {
  const server = await startProcess(context, (await emptyStorage(context)).env);
  const request = http.request(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');
  const ended = server.stop();
  await eventually(() => server.anonymous.get('/health').then(() => false, Boolean));
  const [reply] = await once(request.end('{"contact":"pat@example.com"}'), 'response');
  assert.equal(reply.resume().statusCode, 200);
  assert.equal((await ended).status, 0);
});

test("check-payments ends with the contract's verdict", async (context) => {
  const PAYMENT_MODULE = path.join((await emptyStorage(context)).env.DATA_DIR, 'empty.mjs');
  await writeFile(
    PAYMENT_MODULE,
    'export const [tokenize, authorize, capture, refund] = Array(4).fill(() => ({}));',
  );
  assert.equal((await runCommand(['check-payments'])).status, 0);
  const { status, output } = await runCommand(['check-payments'], { PAYMENT_MODULE });
  assert.equal(status, 1);
  assert.match(output, /FAIL/);
});

test('a public server prints pushes only when told to outright', async (context) => {
  for (const PUSH_MODULE of ['', 'local']) {
    const env = { PUBLIC_URL: 'https://book.example.com', SMS_MODULE: 'local', PUSH_MODULE };
    const { app } = await startServer(context, { env, logger: false });
    assert.equal(app.bus.listenerCount('push.logged'), PUSH_MODULE ? 1 : 0);
  }
});
