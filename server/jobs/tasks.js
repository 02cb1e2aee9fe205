import { instantAfter, MINUTE_MS } from '#domain/dates.js';
import { isProcessing } from '#domain/ledger.js';
import { settleJob } from '../billing/settle.js';
import { notify } from '../notifications/notify.js';
import { transact } from '../platform/work.js';
import { closeJob } from './close.js';
import { openJob, saveJob } from './store.js';
import { setTimer, timersOf } from './timers.js';

async function expire(work, job) {
  // A payment under way may yet save the request.
  if (isProcessing(job)) return setTimer(work, job, 'job.expire', instantAfter(work.now, MINUTE_MS));
  const kind = job.payBy && job.payBy <= work.now ? 'unpaid_cancelled' : 'unanswered_cancelled';
  await closeJob(work, job, { status: 'cancelled', kind });
  return saveJob(work, job);
}

async function remind(work, job) {
  await work.unschedule(`job.remind:${job.id}`);
  if (work.today < job.pickupDate)
    await notify(work, job, 'customer', 'reminder_pickup', { date: job.pickupDate });
}

export function defineJobTasks(app) {
  async function settle({ jobId }) {
    if (!(await settleJob(app, jobId))) throw new Error('The payment provider has not answered yet.');
  }

  // The job may have changed since its task was picked up, so the timer is read again under the lock.
  const ifStillDue = (kind, act) =>
    app.tasks.define(kind, async ({ businessId, jobId }) => {
      await transact(app, { businessId }, async (work) => {
        const job = await openJob(work, jobId);
        const dueAt = timersOf(job, work.business)[kind];
        if (dueAt) await (dueAt <= work.now ? act(work, job) : setTimer(work, job, kind, dueAt));
      });
      await settleJob(app, jobId);
    });

  app.tasks.define('job.settle', settle);
  ifStillDue('job.expire', expire);
  ifStillDue('job.remind', remind);
}
