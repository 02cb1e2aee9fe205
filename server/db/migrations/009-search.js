import { bytewiseText, keyOnly } from '../dialect.js';

const notNull = (column) => column.notNull();

function createTerms(db, name, key, type) {
  return db.schema
    .createTable(name)
    .addColumn('businessId', 'text', notNull)
    .addColumn('term', bytewiseText(db), notNull)
    .addColumn(key, type, notNull)
    .addPrimaryKeyConstraint(`${name}_key`, ['businessId', 'term', key])
    .$call(keyOnly(db))
    .execute();
}

export async function up(db) {
  await createTerms(db, 'jobTerms', 'number', 'integer');
  await createTerms(db, 'customerTerms', 'id', 'text');
}
