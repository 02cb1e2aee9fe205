import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import test from 'node:test';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { backUp } from '../backup/backup.js';
import { restore } from '../backup/restore.js';
import { readSettings } from '../settings.js';
import { createStorage, startServer } from '../testing/harness.js';
import { readAllTables } from '../testing/tables.js';
import { closeAfter, connect, openSqlite } from './connect.js';
import { migrate, schemaOf } from './migrate.js';

const SAMPLES = path.join(import.meta.dirname, '../testing/samples');

async function emptyStorage(context) {
  const storage = await createStorage();
  context.after(storage.remove);
  return { ...storage, settings: readSettings(storage.env) };
}

for (const sample of readdirSync(SAMPLES)) {
  test(`${sample} opens whole, and its work carries on`, async (context) => {
    const storage = await emptyStorage(context);
    const file = path.join(storage.env.DATA_DIR, 'sample');
    writeFileSync(file, gunzipSync(readFileSync(path.join(SAMPLES, sample))));
    await restore(storage.settings, file);
    const server = await startServer(context, { storage, logger: false });
    const users = server.app.db.selectFrom('users').select('email');
    const owner = await server.signIn(
      (await users.where('name', '=', 'Olive Owner').executeTakeFirst()).email,
    );

    await server.advance({ minutes: 31 });
    const { items } = await owner.get('/jobs');
    const jobs = await Promise.all(items.toReversed().map(({ id }) => owner.get(`/jobs/${id}`)));
    assert.deepEqual(
      jobs.map(({ status, paidCents }) => `${status} ${paidCents}`),
      ['completed 50419', 'on_site 43300', 'requested 0', 'scheduled 43300', 'cancelled 0', 'requested 0'],
    );
    assert.match(await owner.get(`/photos/${jobs[0].events.find(({ photoId }) => photoId).photoId}`), /./);
    assert.equal((await owner.get('/jobs?q=pat')).items.length, 1);
    assert.equal((await owner.get('/customers?q=casey+5550100')).items.length, 1);
    const accepted = await owner.post(`/jobs/${jobs.at(-1).id}/status`, { status: 'accepted' });
    assert.match(accepted.invoices[0].number, /5$/);
  });
}

test('a backup leaves an older schema as it is, and restoring it migrates a copy', async (context) => {
  const [old, fresh] = [await emptyStorage(context), await emptyStorage(context)];
  const file = path.join(old.env.DATA_DIR, 'backup');
  await closeAfter(await connect(old.settings), async (db) => {
    await migrate(db, '008-pay-links');
    await db.insertInto('users').values({ id: 'pat', name: 'Pat', createdAt: '2027' }).execute();
    await backUp(old.settings, file);
    assert.equal((await schemaOf(db)).last, '008-pay-links');
  });
  const bytes = readFileSync(file);
  await restore(fresh.settings, file);
  assert.ok(bytes.equals(readFileSync(file)));
  assert.equal((await closeAfter(await connect(fresh.settings), readAllTables)).users.length, 1);
});

test('a migration that fails partway leaves nothing behind on SQLite', () =>
  closeAfter(openSqlite(':memory:'), async (db) => {
    await sql`create table payments (id text)`.execute(db);
    await assert.rejects(migrate(db), /already exists/);
    assert.deepEqual(Object.keys(await readAllTables(db)), ['payments']);
  }));
