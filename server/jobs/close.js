import { billed } from '#domain/ledger.js';
import { releaseHold } from '../billing/collect.js';
import { credit } from '../billing/refund.js';
import { notify } from '../notifications/notify.js';
import { syncReplacedJob } from './swap-link.js';
import { resolveAlerts, setStatus } from './timeline.js';

function lateFeeCents(work, job) {
  const isLate =
    work.actor?.role === 'customer' && job.status !== 'requested' && work.now > job.freeCancelUntil;
  return isLate ? Math.min(job.prices.lateCancelFeeCents, billed(job, 'subtotalCents')) : 0;
}

/** Declines or cancels: frees the container, and gives back all the money but a late cancellation's fee. */
export async function closeJob(work, job, { status, reason, kind = status }) {
  const fee = lateFeeCents(work, job);
  setStatus(work, job, status, { kind, note: reason });
  Object.assign(job, { payBy: null, acceptingBy: null, stopOrder: null });
  if (status === 'declined') job.declineReason = reason;
  resolveAlerts(work, job, 'problem', 'driver_removed', 'pin_far');

  releaseHold(job);
  const line = fee ? { code: 'late_cancel', params: { fee } } : { code: 'cancelled' };
  await credit(work, job, { cents: billed(job, 'subtotalCents') - fee, line });
  await syncReplacedJob(work, job);

  await notify(work, job, 'customer', kind, { reason });
  await notify(work, job, 'driver', 'stop_cancelled');
  if (status === 'cancelled') await notify(work, job, 'staff', 'cancelled');
}
