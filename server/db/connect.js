import { accessSync, constants, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Kysely, sql } from 'kysely';
import { SetupError } from '../settings.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const sqliteFile = (dataDir) => path.join(dataDir, 'dumpster-hauling.sqlite');

export const openSqlite = (file, options) => new Kysely({ dialect: sqliteDialect(file, options) });

/** The setting that says where the data is, in words that hold no password. */
export function placeOf({ databaseUrl, dataDir }) {
  if (!databaseUrl) return `DATA_DIR (${dataDir})`;
  const { host, pathname } = new URL(databaseUrl);
  return `DATABASE_URL (${host}${pathname})`;
}

async function open({ databaseUrl, dataDir, inMemory }, log) {
  if (databaseUrl) {
    const db = new Kysely({ dialect: postgresDialect(databaseUrl, log) });
    await sql`select 1`.execute(db);
    return db;
  }
  if (inMemory) return openSqlite(':memory:');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  accessSync(dataDir, constants.W_OK);
  const file = sqliteFile(dataDir);
  // SQLite would make a file that every user of the machine can read.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return openSqlite(file);
}

export const connect = (settings, log = console) =>
  open(settings, log).catch((error) => {
    throw new SetupError(`${placeOf(settings)} could not be opened: ${error.message || error.code}`);
  });

/** Gives what `use(db)` gives, and closes the database either way. */
export const closeAfter = (db, use) => use(db).finally(() => db.destroy());
