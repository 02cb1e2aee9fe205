import { createIndex } from '../columns.js';

export async function up(db) {
  // The search text starts with the name, so this both sorts the list and answers a search.
  await createIndex(db, 'customers', 'name', ['businessId', 'searchText', 'id']);
}
