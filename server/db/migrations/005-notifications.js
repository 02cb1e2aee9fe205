import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  // position counts up for each person in each business. audience is the part in which they were told.
  await createTable(db, 'notifications', {
    id: 'text key',
    businessId: 'text > businesses',
    userId: 'text > users',
    position: 'int = 0',
    audience: 'text',
    jobId: 'text? > jobs',
    kind: 'text',
    params: 'text',
    at: 'text',
    readAt: 'text?',
  });
  await createIndex(db, 'notifications', 'inbox', ['userId', 'businessId', 'position']);
  await createIndex(db, 'notifications', 'job', ['jobId']);
}
