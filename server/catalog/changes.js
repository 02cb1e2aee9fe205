import { randomUUID } from 'node:crypto';
import { notFound } from '#domain/refusal.js';
import { listItems } from './queries.js';

// Kysely leaves out a column whose value is undefined.
const columnsOf = (kind, given) => ({
  ...(kind.columns?.(given) ?? given),
  active: given.active === undefined ? undefined : Number(given.active),
});

async function finishSaving(work, kind, id, given) {
  await kind.save?.(work, id, given);
  work.emit({ type: 'catalog.updated' });
  return (await listItems(work, kind)).find((item) => item.id === id);
}

export async function addItem(work, kind, given) {
  const row = { id: randomUUID(), businessId: work.business.id, createdAt: work.now };
  await work.db
    .insertInto(kind.table)
    .values({ ...columnsOf(kind, given), ...row })
    .execute();
  return finishSaving(work, kind, row.id, given);
}

export async function changeItem(work, kind, id, given) {
  const businessId = work.business.id;
  const { numUpdatedRows } = await work.db
    .updateTable(kind.table)
    // Naming one column that stays the same lets an empty change through.
    .set({ ...columnsOf(kind, given), businessId })
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!numUpdatedRows) throw notFound();
  return finishSaving(work, kind, id, given);
}
