import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Kysely } from 'kysely';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const sqliteFile = (dataDir) => path.join(dataDir, 'dumpster-hauling.sqlite');

export function connect({ databaseUrl, dataDir, inMemory }, log) {
  if (databaseUrl) return new Kysely({ dialect: postgresDialect(databaseUrl, log) });
  if (!inMemory) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return new Kysely({ dialect: sqliteDialect(inMemory ? ':memory:' : sqliteFile(dataDir)) });
}
