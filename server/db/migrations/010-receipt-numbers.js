import { sql } from 'kysely';
import { createIndex } from '../columns.js';

// A receipt's number within its job. Those issued so far went by their place among all the job's attempts.
export async function up(db) {
  await db.schema.alterTable('payments').addColumn('receiptNumber', 'integer').execute();
  await db
    .updateTable('payments')
    .set({ receiptNumber: sql`"position" + 1` })
    .where('paidDate', 'is not', null)
    .execute();
  await createIndex(db, 'payments', 'receipt', ['jobId', 'receiptNumber'], {
    unique: true,
    where: sql`"receiptNumber" is not null`,
  });
}
