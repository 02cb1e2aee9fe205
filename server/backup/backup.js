import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { closeAfter, connect, openSqlite, placeOf, sqliteFile } from '../db/connect.js';
import { migrate, schemaOf } from '../db/migrate.js';
import { openPhotoStore, syncFolder } from '../photos/store.js';
import { SetupError } from '../settings.js';
import { describe, photosIn, seal, tablesIn } from './archive.js';
import { copyPhotos, copyTables, loadInto } from './tables.js';

/** A folder gets a file named by the time, so that one scheduled command keeps a series. */
function fileFor(target, now) {
  const isFolder = /[\\/]$/.test(target) || statSync(target, { throwIfNoEntry: false })?.isDirectory();
  const name = `dumpster-hauling-${now.toISOString().replace(/[-:]|\.\d+/g, '')}.backup`;
  return path.resolve(target, isFolder ? name : '');
}

async function startDraft(file) {
  if (existsSync(file)) throw new SetupError(`${file} already exists. A backup never replaces a file.`);
  const draft = `${file}.${randomUUID()}.part`;
  try {
    await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    await writeFile(draft, '', { mode: 0o600 });
  } catch (error) {
    throw new SetupError(`${file} could not be written: ${error.message}`);
  }
  return draft;
}

const withDraft = (draft, use) => closeAfter(openSqlite(draft, { journal: 'delete' }), use);

// Each fills the draft from one moment of `db` while others go on writing, and gives the photos with no picture.
async function snapshotSqlite(settings, db, draft) {
  await sql`vacuum into ${draft}`.execute(db);
  // A picture is on disk before its row exists, and never changes.
  return withDraft(draft, (archive) =>
    loadInto(archive, (to) => copyPhotos(to, openPhotoStore(settings, db), photosIn(to))),
  );
}

function snapshotPostgres(settings, db, draft) {
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return withDraft(draft, async (archive) => {
    await migrate(archive, (await schemaOf(db)).last);
    return snapshot.execute((from) =>
      loadInto(archive, async (to) => {
        await copyTables(from, to, await tablesIn(to));
        return copyPhotos(to, openPhotoStore(settings, from), photosIn(to));
      }),
    );
  });
}

/** Writes all data to one file, changing none of it, and gives a report. */
export async function backUp(settings, target, now = new Date()) {
  const nothingThere = new SetupError(`${placeOf(settings)} holds no data to back up.`);
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) throw nothingThere;
  const file = fileFor(target, now);
  return closeAfter(await connect(settings), async (db) => {
    if (!(await schemaOf(db)).last) throw nothingThere;
    const draft = await startDraft(file);
    try {
      const missing = await (settings.databaseUrl ? snapshotPostgres : snapshotSqlite)(settings, db, draft);
      await withDraft(draft, seal);
      const contents = await withDraft(draft, describe);
      await rename(draft, file);
      await syncFolder(path.dirname(file));
      const lost =
        missing.length > 0
          ? `\nPhotos with no picture to copy: ${missing.length}, such as ${missing[0]}.`
          : '';
      return `Backed up to ${file} (${contents}).${lost}`;
    } finally {
      await rm(draft, { force: true });
    }
  });
}
