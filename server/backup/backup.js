import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { closeAfter, connect, openSqlite, placeOf, sqliteFile } from '../db/connect.js';
import { migrate, schemaOf } from '../db/migrate.js';
import { openPhotoStore, syncFolder } from '../photos/store.js';
import { SetupError } from '../settings.js';
import { describe, photosIn, seal, tablesIn } from './archive.js';
import { copyPhotos, copyTables } from './tables.js';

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

/** Fills `archive` from one moment of `db`, while others go on writing. Gives the photos that had no picture. */
function takeSnapshot(settings, db, archive) {
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute((from) =>
    archive.transaction().execute(async (to) => {
      await copyTables(from, to, await tablesIn(to));
      return copyPhotos(to, openPhotoStore(settings, from), photosIn(to));
    }),
  );
}

/** Writes all data to one file, changing none of it, and gives a report. */
export async function backUp(settings, target, now = new Date()) {
  const nothingThere = new SetupError(`${placeOf(settings)} holds no data to back up.`);
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) throw nothingThere;
  const file = fileFor(target, now);
  return closeAfter(await connect(settings), async (db) => {
    const { last } = await schemaOf(db);
    if (!last) throw nothingThere;
    const draft = await startDraft(file);
    try {
      const { missing, contents } = await closeAfter(
        openSqlite(draft, { journal: 'delete' }),
        async (archive) => {
          await migrate(archive, last);
          const missing = await takeSnapshot(settings, db, archive);
          await seal(archive);
          return { missing, contents: await describe(archive) };
        },
      );
      await rename(draft, file);
      await syncFolder(path.dirname(file));
      const lost = missing.map((id) => `\nPhoto ${id} had no picture to copy.`).join('');
      return `Backed up to ${file} (${contents}).${lost}`;
    } finally {
      await rm(draft, { force: true });
    }
  });
}
