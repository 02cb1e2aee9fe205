import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  await createTable(db, 'notifications', {
    id: 'text key',
    businessId: 'text > businesses',
    userId: 'text > users',
    jobId: 'text? > jobs',
    kind: 'text',
    params: 'text',
    at: 'text',
    readAt: 'text?',
  });
  await createIndex(db, 'notifications', 'inbox', ['userId', 'businessId', 'at']);
}
