import { hash } from 'node:crypto';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isPostgres } from './dialect.js';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

/** By their SQL, the statements whose plans PostgreSQL keeps. */
export const statementNames = new Map();

/**
 * A query for a hot path, turned into SQL once. `build(db, slot)` marks each value as `slot('name')`.
 * Gives `(db, values) => rows`.
 * `keepPlan: false` is for one of a large family, since a connection never lets go of a plan.
 */
export function precompile(build, { keepPlan = true } = {}) {
  const byDialect = new WeakMap();
  function compile(db) {
    const query = build(db, (name) => new Slot(name)).compile();
    if (keepPlan) statementNames.set(query.sql, hash('sha256', query.sql, 'base64url'));
    return query;
  }
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byDialect.has(adapter)) byDialect.set(adapter, compile(db));
    const query = byDialect.get(adapter);
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}

/**
 * The same for several selects, given as `{name: build}`. Gives `(db, values) => {name: rows}`.
 * PostgreSQL answers them in one round trip. SQLite has none to save.
 */
export function precompileTogether(builds) {
  const named = Object.entries(builds);
  const apart = named.map(([name, build]) => [name, precompile(build)]);
  const together = precompile((db, slot) =>
    db.selectNoFrom(named.map(([name, build]) => jsonArrayFrom(build(db, slot)).as(name))),
  );
  return async (db, values) => {
    if (isPostgres(db)) return (await together(db, values))[0];
    const lists = {};
    for (const [name, select] of apart) lists[name] = await select(db, values);
    return lists;
  };
}
