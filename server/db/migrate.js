import fs from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_MIGRATION_TABLE, FileMigrationProvider, Migrator } from 'kysely';
import { SetupError } from '../settings.js';

const migrationFolder = path.join(import.meta.dirname, 'migrations');
const provider = new FileMigrationProvider({ fs, path, migrationFolder });
const NO_SUCH_TABLE = /no such table|does not exist/;

/** How far `db` has been migrated: `{last, isCurrent}`. A database from a newer release is refused. */
export async function schemaOf(db) {
  const applied = await db
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select('name')
    .execute()
    .catch((error) => (NO_SUCH_TABLE.test(error.message) ? [] : Promise.reject(error)));
  const names = applied.map(({ name }) => name).sort();
  const known = Object.keys(await provider.getMigrations());
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) {
    throw new SetupError(
      `This data was written by a newer release of Dumpster Hauling (it has ${unknown}), and was left untouched. Install that release or a later one.`,
    );
  }
  return { last: names.at(-1), isCurrent: names.length === known.length };
}

/** Brings `db` up to this release, or as far as the migration named, in one transaction. */
export async function migrate(db, last) {
  if ((await schemaOf(db)).isCurrent) return;
  const migrator = new Migrator({ db, provider });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw error;
}
