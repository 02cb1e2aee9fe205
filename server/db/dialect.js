// The few things that SQLite and PostgreSQL spell differently.
import { PostgresAdapter, sql } from 'kysely';
import { jsonBuildObject as postgresObject } from 'kysely/helpers/postgres';
import { jsonBuildObject as sqliteObject } from 'kysely/helpers/sqlite';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** The JSON text of an object of expressions. */
export const jsonText = (db, fields) =>
  sql`cast(${(isPostgres(db) ? postgresObject : sqliteObject)(fields)} as text)`;

/** A text column that sorts by its bytes, so that all the words with one start lie together. */
export const bytewiseText = (db) => (isPostgres(db) ? sql`text collate "C"` : 'text');

/** Keeps a table that is nothing but its key from being stored twice. */
export const keyOnly = (db) => (table) => (isPostgres(db) ? table : table.modifyEnd(sql`without rowid`));

/** `column in (select)`, with the select run once and first. PostgreSQL might else run it again for each row. */
export const isAmong = (db, column, select) =>
  isPostgres(db) ? sql`${sql.ref(column)} = any(array${select})` : sql`${sql.ref(column)} in ${select}`;
