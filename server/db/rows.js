// Writes of one row, for hot paths. Building such a statement costs more than running it, so each shape is built once.
import { LRUCache } from 'lru-cache';
import { precompile } from './precompile.js';

const STATEMENTS = {
  insert: (db, table, slots) => db.insertInto(table).values(slots),
  update: (db, table, { id, ...slots }) => db.updateTable(table).set(slots).where('id', '=', id),
};

// The shapes that are met first are the common ones.
const PLANS_KEPT = 100;

const byShape = new LRUCache({
  max: 500,
  memoMethod(shape) {
    const [verb, table, ...columns] = shape.split(' ');
    return precompile(
      (db, slot) =>
        STATEMENTS[verb](db, table, Object.fromEntries(columns.map((column) => [column, slot(column)]))),
      { keepPlan: byShape.size < PLANS_KEPT },
    );
  },
});

function write(db, verb, table, row) {
  const columns = Object.keys(row).filter((column) => row[column] !== undefined);
  return byShape.memo([verb, table, ...columns].join(' '))(db, row);
}

export const insertRow = (db, table, row) => write(db, 'insert', table, row);

export const updateRow = (db, table, id, changes) => write(db, 'update', table, { ...changes, id });
