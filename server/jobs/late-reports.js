// A removed driver's phone may still hold the only proof of a stop. It is kept as evidence, and changes nothing else.
import { HOUR_MS, instantAfter } from '#domain/dates.js';
import { conflict, notFound } from '#domain/refusal.js';
import { LATE_REPORT_DAYS } from '../platform/late-reporters.js';
import { hasEvidence, isRoadReport, keepEvidence } from './conflicts.js';
import { openJob } from './store.js';

async function keepReport(work, id, action, body) {
  const job = await openJob(work, id);
  const recent = instantAfter(work.actor.stoppedDrivingAt, -LATE_REPORT_DAYS * 24 * HOUR_MS);
  if (job.updatedAt < recent || !isRoadReport(job, work.actor, action, body)) throw notFound();
  if (!hasEvidence(body)) throw conflict('not_your_stop');
  await keepEvidence(work, job, action, body, { mayStrand: false });
  return { kept: true };
}

/** Never replies with the job. */
export async function takeLateReport(request, action) {
  const { id } = request.params;
  if (request.query.preview) throw notFound();
  const { kept } = await request.write((work) => keepReport(work, id, action, request.body));
  if (kept) throw conflict('not_your_stop', { details: { kept: true } });
  // The repeat of a change that was made before the removal.
  return { id, removed: true };
}
