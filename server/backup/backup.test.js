import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import test from 'node:test';
import { openForBusiness } from '../testing/business-day.js';
import { createStorage, startServer } from '../testing/harness.js';
import { createHauler, uploadPhoto } from '../testing/hauler.js';
import { runCommand, startProcess } from '../testing/process.js';
import { readAllTables } from '../testing/tables.js';

async function emptyStorage(context, { sqlite } = {}) {
  const storage = await createStorage();
  context.after(storage.remove);
  return sqlite ? { env: { DATA_DIR: storage.env.DATA_DIR } } : storage;
}

async function succeed(args, { env }) {
  const { status, output } = await runCommand(args, env);
  assert.equal(status, 0, output);
  return output;
}

// With TEST_DATABASE_URL set, this moves from SQLite to PostgreSQL and back again.
test('a restored backup has every row and photo, on either database', async (context) => {
  let storage = await emptyStorage(context, { sqlite: true });
  const folder = storage.env.DATA_DIR;
  const day = await openForBusiness(context, { server: { storage } });
  const job = await day.jobAt('on_site');
  await day.act(day.owner, job, 'refund', { amountCents: 1000, reason: 'Late' });
  await day.act(day.owner, job, 'swap', { date: day.day(5), pickupDate: day.day(9) });
  const photo = `/photos/${job.events.find(({ photoId }) => photoId).photoId}`;
  const jpeg = await day.owner.get(photo);
  const rows = await readAllTables(day.server.app.db);

  for (const sqlite of [false, true]) {
    const file = path.join(folder, `${sqlite}.backup`);
    assert.match(await succeed(['backup', file], storage), /jobs: 2, photos: 1/);
    storage = await emptyStorage(context, { sqlite });
    await succeed(['restore', file], storage);
    const server = await startServer(context, { storage, logger: false });
    assert.deepEqual(await readAllTables(server.app.db), rows);
    assert.equal(
      await server.anonymous.get(photo, undefined, { authorization: `Bearer ${day.owner.token}` }),
      jpeg,
    );
  }
});

test('a backup made during writes restores, and only when whole and into empty storage', async (context) => {
  const storage = await emptyStorage(context);
  const { driver } = await createHauler(await startProcess(context, storage.env));
  const before = await uploadPhoto(driver);
  const folder = path.join(storage.env.DATA_DIR, 'backups/');
  let isDone = false;
  const backedUp = succeed(['backup', folder], storage).finally(() => (isDone = true));
  for (let uploads = 0; !isDone && uploads < 2000; uploads += 1) await uploadPhoto(driver);
  assert.doesNotMatch(await backedUp, /no picture/);
  const [name, ...others] = await readdir(folder);
  assert.deepEqual(others, []);
  const file = path.join(folder, name);

  const refusal = async (args, { env }) => {
    const { status, output } = await runCommand(args, env);
    assert.equal(status, 1);
    return output;
  };
  assert.match(await refusal(['backup', file], storage), /never replaces/);
  assert.match(await refusal(['restore', file], storage), /already holds data/);

  const target = await emptyStorage(context);
  const bytes = await readFile(file);
  const edited = Buffer.from(bytes.toString('latin1').replaceAll('Dana Driver', 'Dina Driver'), 'latin1');
  for (const broken of [bytes.subarray(0, bytes.length / 2), edited]) {
    await writeFile(`${file}.broken`, broken);
    assert.match(await refusal(['restore', `${file}.broken`], target), /damaged/);
  }
  await succeed(['restore', file], target);
  await (await startProcess(context, target.env)).as(driver).get(`/photos/${before}`);
});
