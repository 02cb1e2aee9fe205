import { conflict, notFound, Refusal } from '#domain/refusal.js';
import { isStaff } from '#domain/roles.js';
import { billExtra } from '../billing/collect.js';
import { loadCatalog } from '../catalog/queries.js';
import { notify } from '../notifications/notify.js';
import { attachPhoto, countedTime, newItem, recordEvent } from './timeline.js';

async function approve(work, job, fee, note) {
  const { label, cents, photoId } = fee;
  fee.state = 'approved';
  job.feesCents += cents;
  recordEvent(work, job, 'fee_approved', { params: { label, cents }, photoId, note });
  if (cents > 0)
    await billExtra(work, job, { purpose: 'fee', line: { code: 'fee', params: { label }, cents }, photoId });
}

/** The price that the customer saw when booking, or for a fee added to the list since, today's. */
async function listedFee(work, job, id) {
  const isIt = (fee) => fee.id === id;
  const fee = job.prices.feeList.find(isIt) ?? (await loadCatalog(work)).feeTypes.find(isIt);
  if (!fee) throw new Refusal('fee_unknown', { field: 'feeTypeId' });
  return fee;
}

/** A fee from staff is billed at once. A driver's waits for approval. */
export async function addFee(work, job, body) {
  const { feeTypeId, photoId = null, note } = body;
  const staff = isStaff(work.actor.role);
  if (!staff && !feeTypeId) throw new Refusal('fee_unknown', { field: 'feeTypeId' });
  if (!staff && !photoId) throw new Refusal('photo_needed', { field: 'photoId' });
  const { label, cents } = feeTypeId ? await listedFee(work, job, feeTypeId) : body;
  await attachPhoto(work, job, photoId);
  const at = countedTime(work, job, body.at);
  const fee = { ...newItem(job), label, cents, state: 'reported', note: note || null, photoId, at };
  job.fees.push(fee);
  if (staff) return approve(work, job, fee, note);
  recordEvent(work, job, 'fee_reported', { params: { label }, photoId, note, at });
  return notify(work, job, 'staff', 'fee_reported', { label });
}

export async function decideFee(work, job, feeId, approved) {
  const fee = job.fees.find(({ id }) => id === feeId);
  if (!fee) throw notFound();
  if (fee.state !== 'reported') throw conflict('fee_decided');
  if (approved) return approve(work, job, fee);
  fee.state = 'rejected';
  return recordEvent(work, job, 'fee_rejected', { params: { label: fee.label } });
}
