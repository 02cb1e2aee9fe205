import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  // When a container was in maintenance or retired. It is back in service on untilDate.
  await createTable(db, 'outages', {
    id: 'text key',
    businessId: 'text > businesses',
    containerId: 'text > containers',
    fromDate: 'text',
    untilDate: 'text?',
  });
  await createIndex(db, 'outages', 'container', ['businessId', 'containerId']);
}
