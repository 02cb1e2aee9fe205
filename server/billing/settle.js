import { precompile } from '../db/precompile.js';
import { openJob, saveJob } from '../jobs/store.js';
import { transact } from '../platform/work.js';
import { OUTCOMES } from './outcomes.js';
import { callProvider } from './provider.js';

const selectUnfinished = precompile((db, slot) =>
  db
    .selectFrom('payments')
    .leftJoin('cards', 'cards.id', 'payments.cardId')
    .leftJoin('payments as refunded', 'refunded.id', 'payments.refundOfId')
    .selectAll('payments')
    .select(['cards.providerToken', 'refunded.providerPaymentId as refundedPaymentId'])
    .where('payments.jobId', '=', slot('jobId'))
    .where('payments.step', 'is not', null)
    .orderBy('payments.position'),
);

/** Gives true if that was the job's last call. */
function recordAnswer(app, { businessId, jobId, id, step }, answer, withLastAnswer) {
  return transact(app, { businessId }, async (work) => {
    const job = await openJob(work, jobId);
    const payment = job.payments.find((one) => one.id === id);
    // Another request or process made the same call, and has already recorded its answer.
    if (payment.step !== step) return false;
    await OUTCOMES[step][answer.approved ? 'approved' : 'refused'](work, job, payment, answer);
    await saveJob(work, job);
    if (job.payments.some((one) => one.step)) return false;
    await withLastAnswer?.(work);
    return true;
  });
}

/**
 * Makes the provider calls that a job's payments are waiting for, each outside any transaction.
 * Gives false if an outcome is still unknown. The job's settle timer then comes back to it.
 * `withLastAnswer(work)` runs in the transaction that records the last answer, if this call is the one to record it.
 */
export async function settleJob(app, jobId, withLastAnswer) {
  const unanswered = new Set();
  for (;;) {
    const payment = (await selectUnfinished(app.db, { jobId })).find(({ id }) => !unanswered.has(id));
    if (!payment) return unanswered.size === 0;
    const answer = await callProvider(app.adapters, payment).catch((error) => {
      app.log.warn(`Payment ${payment.id} is waiting to ${payment.step}: ${error.message}`);
      unanswered.add(payment.id);
    });
    if (answer && (await recordAnswer(app, payment, answer, withLastAnswer))) return true;
  }
}
