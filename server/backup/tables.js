// Copying whole databases. Nothing here names a table of the product, so a new one can't be left out.
import { NoResultError, PostgresAdapter, sql } from 'kysely';

const BATCH = 200;

const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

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
    await sql`pragma defer_foreign_keys = on`.execute(transaction);
    return fill();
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

/** Makes each of `tables` in the transaction `to` hold what it holds in `from`. */
export const copyTables = (from, to, tables) =>
  withLateReferences(to, tables, async () => {
    for (const table of tables) {
      await to.deleteFrom(table).execute();
      for await (const rows of batchesOf(from, table)) await to.insertInto(table).values(rows).execute();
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
