// Column types that mean the same on SQLite and PostgreSQL. Days, instants and JSON are text; flags are 0 or 1.
const TYPES = { text: 'text', int: 'integer', cents: 'bigint', real: 'double precision' };

/**
 * Creates a table from `{name: 'type[?] [key|unique] [= default] [> table]'}`.
 * A `?` lets the column be null, and `> table` refers to that table's id.
 */
export function createTable(db, name, columns, primaryKey) {
  let table = db.schema.createTable(name);
  for (const [column, spec] of Object.entries(columns)) {
    const [, type, nullable, constraint, fallback, parent] =
      /^(\w+)(\?)?(?: (key|unique))?(?: = (\S+))?(?: > (\w+))?$/.exec(spec);
    table = table.addColumn(column, TYPES[type], (start) => {
      let built = nullable ? start : start.notNull();
      if (constraint) built = constraint === 'key' ? built.primaryKey() : built.unique();
      if (fallback) built = built.defaultTo(JSON.parse(fallback));
      return parent ? built.references(`${parent}.id`) : built;
    });
  }
  return (primaryKey ? table.addPrimaryKeyConstraint(`${name}_key`, primaryKey) : table).execute();
}

/** `where` is SQL that makes the index partial. A query must repeat it word for word to use the index. */
export function createIndex(db, table, name, columns, { unique, where } = {}) {
  let index = db.schema.createIndex(`${table}_${name}`).on(table).columns(columns);
  if (unique) index = index.unique();
  return (where ? index.where(where) : index).execute();
}
