import { createTable } from '../columns.js';

// A job has one link at a time. cardId is the last card that was entered through it.
export async function up(db) {
  await createTable(db, 'payLinks', {
    jobId: 'text key > jobs',
    businessId: 'text > businesses',
    tokenHash: 'text unique',
    cardId: 'text? > cards',
    expiresAt: 'text',
  });
}
