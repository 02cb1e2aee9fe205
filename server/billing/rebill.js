// When a fact of a job changes, what it should cost is worked out afresh and only the difference moves.
import { lateDays, overageCents } from '#domain/final-bill.js';
import { quoteRental } from '#domain/quote.js';
import { billExtra, renewHold } from './collect.js';
import { credit } from './refund.js';

async function billDifference(work, job, { column, cents, purpose, line }) {
  const difference = cents - job[column];
  job[column] = cents;
  if (difference > 0) await billExtra(work, job, { purpose, line: { ...line, cents: difference } });
  if (difference < 0) await credit(work, job, { cents: -difference, purpose, line });
}

/** Quotes a job again at its own prices. `line` names the change on the invoice or credit note. */
export async function requote(work, job, line) {
  const { subtotalCents: cents, totalCents } = quoteRental(job);
  if (job.status !== 'requested') {
    await billDifference(work, job, { column: 'quoteCents', cents, purpose: 'rental', line });
  } else {
    job.quoteCents = cents;
    if (totalCents !== job.totalCents) await renewHold(work, job);
  }
}

function weightLine({ pounds, prices, overageCents: alreadyBilled }) {
  if (alreadyBilled > 0) return { code: 'weight_change', params: { pounds } };
  return {
    code: 'overage',
    params: { pounds, included: prices.includedPounds, rate: prices.overagePerTonCents },
  };
}

/** Brings a completed job's charges for weight and late days up to date. */
export async function billFinal(work, job) {
  if (job.status !== 'completed') return;
  if (job.pounds != null && !job.weightPending) {
    const cents = overageCents(job.pounds, job.prices);
    await billDifference(work, job, {
      column: 'overageCents',
      cents,
      purpose: 'overage',
      line: weightLine(job),
    });
  }
  const count = lateDays(job, job.pickedUpDate);
  const rate = job.prices.extraDayCents;
  const line = job.lateDaysWaived
    ? { code: 'late_days_waived' }
    : { code: 'late_days', params: { count, rate } };
  await billDifference(work, job, { column: 'lateCents', cents: count * rate, purpose: 'late_days', line });
}
