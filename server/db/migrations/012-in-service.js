import { sql } from 'kysely';
import { createIndex } from '../columns.js';

export async function up(db) {
  // Every quote reads one size's containers in order. This answers it alone.
  await createIndex(db, 'containers', 'in_service', ['businessId', 'sizeId', 'code', 'id'], {
    where: sql`"manualState" is null`,
  });
}
