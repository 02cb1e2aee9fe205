import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import { precompile } from '../db/precompile.js';

const CHANNEL = 'dumpster_hauling';
const RECONNECT_MS = 1000;

// Events hold ids only. Listeners hear them after commit, in every server process, as `bus.on(type, listener)`.
function localBus() {
  const bus = new EventEmitter();
  return Object.assign(bus, {
    beforeCommit: async () => {},
    afterCommit: (events) => events.forEach((event) => bus.emit(event.type, event)),
    close: async () => {},
  });
}

const publish = precompile((db, slot) =>
  db.selectNoFrom(sql`pg_notify(${CHANNEL}, unnest(${slot('payloads')}::text[]))`.as('sent')),
);

async function postgresBus(connectionString, log) {
  const bus = new EventEmitter();
  let client;
  let retry;
  let closed = false;

  async function listen() {
    client = new pg.Client({ connectionString, keepAlive: true });
    client.on('notification', ({ payload }) => {
      const event = JSON.parse(payload);
      bus.emit(event.type, event);
    });
    client.on('error', (error) => log.warn(`Event connection lost: ${error.message}`));
    client.once('end', () => {
      // Events sent in the gap are gone, so listeners are told to read everything again.
      if (!closed)
        retry = setTimeout(
          () =>
            listen().then(
              () => bus.emit('resync'),
              () => {},
            ),
          RECONNECT_MS,
        );
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  await listen();
  return Object.assign(bus, {
    async beforeCommit(transaction, events) {
      const payloads = events.map((event) => JSON.stringify(event));
      if (payloads.length > 0) await publish(transaction, { payloads });
    },
    afterCommit: () => {},
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  });
}

export const createBus = ({ databaseUrl }, log) => (databaseUrl ? postgresBus(databaseUrl, log) : localBus());
