export async function up(db) {
  // SQLite takes any name for a type and keeps bytes as they are.
  await db.schema
    .createTable('photoFiles')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('bytes', 'bytea', (column) => column.notNull())
    .execute();
}
