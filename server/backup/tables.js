// Copying whole databases. Nothing here names a table of the product, so a new one can't be left out.
import { NoResultError, sql } from 'kysely';
import { isPostgres } from '../db/dialect.js';

const BATCH = 200;

/** A table's rows, a batch at a time. On PostgreSQL it needs a transaction. */
export async function* batchesOf(db, table) {
  if (isPostgres(db)) {
    await sql`declare copying no scroll cursor for select * from ${sql.table(table)}`.execute(db);
    for (let rows; ({ rows } = await sql`fetch ${sql.lit(BATCH)} from copying`.execute(db)).rows.length > 0;)
      yield rows;
    await sql`close copying`.execute(db);
    return;
  }
  const rows = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === BATCH) yield rows.splice(0);
  }
  if (rows.length > 0) yield rows;
}

/** Runs `fill` in a transaction's midst, and checks references only afterwards, so rows may come in any order. */
async function withLateReferences(transaction, tables, fill) {
  if (!isPostgres(transaction)) {
    await fill();
    const { rows } = await sql`select * from pragma_foreign_key_check limit 1`.execute(transaction);
    if (rows.length > 0)
      throw new Error(`A row of ${rows[0].table} refers to a missing one of ${rows[0].parent}.`);
    return;
  }
  const { rows: references } = await sql`
    select relname as "table", conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and relname = any(${tables}) and pg_table_is_visible(conrelid)`.execute(transaction);
  const alter = (table, change) => sql`alter table ${sql.table(table)} ${change}`.execute(transaction);
  for (const { table, name } of references) await alter(table, sql`drop constraint ${sql.id(name)}`);
  await fill();
  for (const { table, name, definition } of references)
    await alter(table, sql`add constraint ${sql.id(name)} ${sql.raw(definition)}`);
}

/** Runs `fill(transaction)` on a connection that is only used for copying into. */
export async function loadInto(db, fill) {
  if (!isPostgres(db)) {
    // Deferring them instead would search every child table for each parent row.
    await sql`pragma foreign_keys = off`.execute(db);
    await sql`pragma cache_size = -100000`.execute(db);
  }
  return db.transaction().execute(fill);
}

async function copyRows(from, to, table) {
  // Building a statement of thousands of values costs more than running it, so full batches share one.
  let insert;
  for await (const rows of batchesOf(from, table)) {
    if (!insert || rows.length < BATCH) insert = to.insertInto(table).values(rows).compile();
    await to.executeQuery({ ...insert, parameters: rows.flatMap(Object.values) });
  }
}

/** Makes each of `tables` in `to`, a transaction of `loadInto`, hold what it holds in `from`. */
export const copyTables = (from, to, tables) =>
  withLateReferences(to, tables, async () => {
    for (const table of tables) {
      await to.deleteFrom(table).execute();
      await copyRows(from, to, table);
    }
  });

/** Copies the picture of each row in `photos` from one photo store to another. Gives the ids that had none. */
export async function copyPhotos(db, from, to) {
  const missing = [];
  for (const { id } of await db.selectFrom('photos').select('id').execute()) {
    const bytes = await from.get(id).catch((error) => {
      if (error.code !== 'ENOENT' && !(error instanceof NoResultError)) throw error;
      missing.push(id);
    });
    if (bytes) await to.put(id, bytes);
  }
  return missing;
}
