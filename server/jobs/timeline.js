import { randomUUID } from 'node:crypto';
import { earlier, later } from '#domain/dates.js';
import { Refusal } from '#domain/refusal.js';

/** The columns that every item of a job's lists starts with. */
export const newItem = (job) => ({ id: randomUUID(), businessId: job.businessId, jobId: job.id });

/** Adds to the timeline. The words are `event.<kind>`, filled from `params`. */
export function recordEvent(work, job, kind, { params, note, photoId, at, fromStatus = job.status } = {}) {
  job.events.push({
    ...newItem(job),
    position: job.events.length,
    kind,
    actorId: work.actor?.userId ?? null,
    fromStatus,
    toStatus: job.status,
    params: params ? JSON.stringify(params) : null,
    note: note || null,
    photoId: photoId ?? null,
    at: at ?? work.now,
  });
}

export function setStatus(work, job, status, { kind = status, ...details } = {}) {
  const fromStatus = job.status;
  job.status = status;
  recordEvent(work, job, kind, { ...details, fromStatus });
}

export function raiseAlert(work, job, kind, note, reason = null) {
  job.alerts.push({ ...newItem(job), kind, reason, note: note || null, at: work.now, resolvedAt: null });
}

export function resolveAlerts(work, job, ...kinds) {
  for (const alert of job.alerts) if (kinds.includes(alert.kind)) alert.resolvedAt ??= work.now;
}

/**
 * When a queued change counts: the time it was made, kept between the last status change and now.
 * An edit made in the office meanwhile doesn't push it later, which could bill a late day that never was.
 */
export function countedTime(work, job, at = work.now) {
  const lastMove = job.events.findLast((event) => event.fromStatus !== event.toStatus);
  return earlier(later(at, lastMove.at), work.now);
}

/** Makes a photo that the actor uploaded part of this job, so that those who see the job can see it. */
export async function attachPhoto(work, job, photoId, field = 'photoId') {
  if (!photoId) return;
  const { numUpdatedRows } = await work.db
    .updateTable('photos')
    .set({ jobId: job.id })
    .where('id', '=', photoId)
    .where('businessId', '=', job.businessId)
    .where('uploaderId', '=', work.actor.userId)
    .where((photo) => photo.or([photo('jobId', 'is', null), photo('jobId', '=', job.id)]))
    .executeTakeFirst();
  if (!numUpdatedRows) throw new Refusal('photo_unknown', { field });
}
