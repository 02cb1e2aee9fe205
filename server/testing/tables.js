/** Every row of every table as sorted text, without the pictures and the hourly tidying. */
export async function readAllTables(db) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'photoFiles') continue;
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows
      .filter(({ key }) => key !== 'tidy')
      .map((row) => JSON.stringify(row))
      .sort();
  }
  return tables;
}
