import { instantAt } from '#domain/business-time.js';
import { addDays, earlier, instantAfter } from '#domain/dates.js';

// The request that starts a payment normally finishes it. The timer is for when it can't.
const SETTLE_AFTER_MS = 10_000;
const REMINDER_TIME = '09:00';

/** When each of a job's tasks is due: an instant, `soon`, or undefined. */
export function timersOf(job, { timezone }) {
  const timers = {};
  if (job.status === 'requested') {
    timers['job.expire'] = earlier(instantAt(timezone, addDays(job.dropDate, 1), '00:00'), job.payBy);
  }
  if (job.status === 'on_site' && !job.pickupRequestedDate && !job.swapDate) {
    timers['job.remind'] = instantAt(timezone, addDays(job.pickupDate, -1), REMINDER_TIME);
  }
  if (job.payments.some(({ step }) => step)) timers['job.settle'] = 'soon';
  return timers;
}

export const setTimer = (work, job, kind, dueAt) =>
  work.schedule(kind, { businessId: job.businessId, jobId: job.id }, { key: `${kind}:${job.id}`, dueAt });

export async function syncTimers(work, job, wanted, current = {}) {
  for (const kind of Object.keys({ ...wanted, ...current })) {
    const due = wanted[kind];
    if (due === current[kind]) continue;
    if (due) await setTimer(work, job, kind, due === 'soon' ? instantAfter(work.now, SETTLE_AFTER_MS) : due);
    else await work.unschedule(`${kind}:${job.id}`);
  }
}
