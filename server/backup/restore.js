import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { closeAfter, connect, openSqlite, placeOf } from '../db/connect.js';
import { migrate, schemaOf } from '../db/migrate.js';
import { openPhotoStore } from '../photos/store.js';
import { SetupError } from '../settings.js';
import { describe, isWhole, photosIn, tablesIn } from './archive.js';
import { copyPhotos, copyTables, loadInto } from './tables.js';

const openArchive = (file) => openSqlite(file, { readonly: true });

async function check(file) {
  if (!existsSync(file)) throw new SetupError(`There is no file at ${file}.`);
  const whole = await (async () => closeAfter(openArchive(file), isWhole))().catch(() => false);
  if (!whole) throw new SetupError(`${file} is damaged, unreadable, or not a backup. Nothing was restored.`);
  return closeAfter(openArchive(file), schemaOf);
}

/** An older release's backup is migrated as a copy, so that the file itself never changes. */
async function withUpgradedCopy(file, use) {
  const folder = await mkdtemp(path.join(tmpdir(), 'hauling-restore-'));
  try {
    const copy = path.join(folder, 'backup');
    await copyFile(file, copy);
    await closeAfter(openSqlite(copy, { journal: 'delete' }), migrate);
    return await use(copy);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

// Everything worth keeping starts with a person who has signed in.
async function refuseIfInUse(settings, db) {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new SetupError(
      `${placeOf(settings)} already holds data, and restore never overwrites any. Point it at an empty one.`,
    );
  }
}

async function fill(settings, db, archive) {
  if ((await schemaOf(db)).last) await refuseIfInUse(settings, db);
  await migrate(db);
  await loadInto(db, async (to) => {
    if (settings.databaseUrl) await sql`lock table users`.execute(to);
    await refuseIfInUse(settings, to);
    await copyPhotos(archive, photosIn(archive), openPhotoStore(settings, to));
    await copyTables(archive, to, await tablesIn(archive));
  });
  if (settings.databaseUrl) await sql`analyze`.execute(db);
  return `Restored into ${placeOf(settings)} (${await describe(archive)}).`;
}

/** Fills empty storage of either kind from a backup, wholly or not at all, and gives a report. */
export async function restore(settings, file) {
  const { isCurrent } = await check(file);
  const restoreFrom = async (current) =>
    closeAfter(await connect(settings), (db) =>
      closeAfter(openArchive(current), (archive) => fill(settings, db, archive)),
    );
  return isCurrent ? restoreFrom(file) : withUpgradedCopy(file, restoreFrom);
}
