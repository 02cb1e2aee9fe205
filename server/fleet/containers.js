import { randomUUID } from 'node:crypto';
import { firstRepeat } from '#domain/container-codes.js';
import { Refusal } from '#domain/refusal.js';
import { openJob, saveJob } from '../jobs/store.js';
import { moveReservations, recordOutage, refuseIfNeeded, refuseIfShort } from './service.js';
import { containerView, listContainers, loadContainer } from './views.js';

async function requireSize({ db, business }, sizeId) {
  const size = db
    .selectFrom('sizes')
    .select('id')
    .where('businessId', '=', business.id)
    .where('id', '=', sizeId);
  if (!(await size.executeTakeFirst())) throw new Refusal('size_unknown', { field: 'sizeId' });
}

async function requireFreeCodes({ db, business }, codes, { fieldAt = () => 'code', exceptId }) {
  const fleet = await db
    .selectFrom('containers')
    .select(['id', 'code'])
    .where('businessId', '=', business.id)
    .execute();
  const taken = fleet.filter(({ id }) => id !== exceptId).map(({ code }) => code);
  const index = firstRepeat(codes, taken);
  if (index >= 0)
    throw new Refusal('container_code_taken', { field: fieldAt(index), params: { code: codes[index] } });
}

export async function addContainers(work, { sizeId, code, codes }) {
  await requireSize(work, sizeId);
  await requireFreeCodes(work, codes ?? [code], { fieldAt: codes && ((index) => `codes.${index}`) });
  const shared = { businessId: work.business.id, sizeId, createdAt: work.now };
  const rows = (codes ?? [code]).map((each) => ({ ...shared, id: randomUUID(), code: each }));
  await work.db.insertInto('containers').values(rows).execute();
  await moveReservations(work, sizeId);
  for (const { id } of rows) work.emit({ type: 'container.updated', containerId: id });
  if (!codes) return containerView(work, rows[0].id);
  const added = new Set(rows.map(({ id }) => id));
  return { items: (await listContainers(work)).filter(({ id }) => added.has(id)), nextCursor: null };
}

export async function changeContainer(work, id, changes) {
  const loaded = await loadContainer(work, id);
  const { container } = loaded;
  const { code = container.code, sizeId = container.sizeId, state = container.manualState } = changes;
  const next = { code, sizeId, manualState: state === 'available' ? null : state };
  await requireSize(work, sizeId);
  await requireFreeCodes(work, [code], { exceptId: id });
  refuseIfNeeded(work, loaded, next);
  if (!changes.confirmed) await refuseIfShort(work, container, next);

  await work.db.updateTable('containers').set(next).where('id', '=', id).execute();
  await recordOutage(work, container, next);
  await moveReservations(work, sizeId);
  // Jobs show their container's code.
  if (code !== container.code)
    for (const job of loaded.jobs) await saveJob(work, await openJob(work, job.id));
  work.emit({ type: 'container.updated', containerId: id });
  return containerView(work, id);
}
