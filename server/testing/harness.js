import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { HOUR_MS } from '#domain/dates.js';
import { buildApp } from '../app.js';
import { readSettings } from '../settings.js';

/** A Monday, at 10:00 in Chicago. */
export const MONDAY_MORNING = '2027-03-01T16:00:00.000Z';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for empty storage: a folder, and a database of its own if TEST_DATABASE_URL is set. */
export async function createStorage() {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'hauling-')) };
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  if (process.env.TEST_DATABASE_URL) {
    await administer(`create database ${database}`);
    env.DATABASE_URL = new URL(`/${database}`, process.env.TEST_DATABASE_URL).href;
  }
  async function remove() {
    await rm(env.DATA_DIR, { recursive: true, force: true });
    if (env.DATABASE_URL) await administer(`drop database ${database} with (force)`);
  }
  return { env, remove };
}

/**
 * Calls the API through `send({method, url, body, headers})`, which gives `{status, body, headers}`.
 * `get`, `post`, `patch`, `put` and `delete` give the reply's body and fail on a refusal.
 * `refused` gives a refusal with its status and fails on success. `send` gives whatever came.
 */
export function apiClient(send, baseHeaders = {}) {
  const client = {
    send: (method, url, body, headers) =>
      send({ method, url, body, headers: { ...baseHeaders, ...headers } }),
    with: (headers) => apiClient(send, { ...baseHeaders, ...headers }),
    async refused(...request) {
      const { status, body } = await client.send(...request);
      assert.ok(status >= 400 && status < 500, `${request[0]} ${request[1]} gave ${status}, not a refusal`);
      return { status, ...body };
    },
  };
  for (const method of ['get', 'post', 'patch', 'put', 'delete']) {
    client[method] = async (url, ...rest) => {
      const { status, body } = await client.send(method.toUpperCase(), url, ...rest);
      assert.ok(status < 300, `${method} ${url} gave ${status}: ${JSON.stringify(body)}`);
      return body;
    };
  }
  return client;
}

/** Signs in as a person does, reading the code from the lines that the server printed. */
export async function signInWith(anonymous, readCode, contact, name = 'Made-up Person') {
  await anonymous.post('/auth/code', { contact });
  const { token, user } = await anonymous.post('/auth/verify', { contact, code: await readCode(), name });
  return Object.assign(anonymous.with({ authorization: `Bearer ${token}` }), { token, user });
}

/**
 * A real server on empty storage, listening on loopback, on a clock that moves only when told.
 * `now: null` follows the real clock. Pass node:test's context to have it closed when the test ends.
 * `storage` keeps the data on disk, where a second server or a restart can open it.
 */
export async function startServer(context, { now = MONDAY_MORNING, env, adapters, storage, logger } = {}) {
  const own = storage ?? (await createStorage());
  const settings = readSettings({ PORT: '0', REQUESTS_PER_MINUTE: '1000000', ...own.env, ...env });
  const printed = [];
  let shiftMs = 0;
  const clock = () => new Date((now ? Date.parse(now) : Date.now()) + shiftMs).toISOString();
  const app = await buildApp({
    settings: { ...settings, inMemory: !storage },
    clock,
    logger: logger ?? { level: 'error' },
    adapters: { print: (line) => printed.push(line), ...adapters },
  });
  const url = await app.listen({ host: '127.0.0.1', port: settings.port });

  const anonymous = apiClient(async ({ body: payload, ...request }) => {
    const reply = await app.inject({ ...request, payload });
    const isJson = reply.headers['content-type']?.includes('json');
    return { status: reply.statusCode, headers: reply.headers, body: isJson ? reply.json() : reply.body };
  });
  const lastCode = () => printed.findLast((line) => line.startsWith('Sign-in code for ')).slice(-6);
  const server = {
    app,
    url,
    printed,
    anonymous,
    lastCode,
    signIn: (contact, name) => signInWith(anonymous, lastCode, contact, name),
    /** Moves the clock on, and runs the tasks that fall due. */
    async advance({ days = 0, hours = 0, minutes = 0 }) {
      shiftMs += (days * 24 + hours + minutes / 60) * HOUR_MS;
      await app.tasks.runDue();
    },
    async close() {
      await app.close();
      if (!storage) await own.remove();
    },
  };
  context?.after(server.close);
  return server;
}
