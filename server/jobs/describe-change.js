// What a change that has just been made, and not yet committed, does to a job's money.
import { lateDays } from '#domain/final-bill.js';
import { CHARGE_STEPS, isRefund, remainderOf, unpaidCents } from '#domain/ledger.js';
import { sumOf } from '#domain/money.js';
import { quoteRental, totalLines } from '#domain/quote.js';
import { presentLines } from './present.js';
import { asOpened, openedJobs } from './store.js';

const wasVoided = (document) =>
  !document.invoiceId && document.state === 'void' && asOpened(document)?.state !== 'void';

function voidOf(job, invoice) {
  const { subtotalCents, taxCents } = remainderOf(job, invoice);
  return {
    lines: [{ code: 'voided', params: { number: invoice.number }, cents: -subtotalCents }],
    taxCents: -taxCents,
  };
}

function issueOf({ invoiceId, lines, taxCents }) {
  const sign = invoiceId ? -1 : 1;
  return {
    lines: JSON.parse(lines).map((line) => ({ ...line, cents: sign * line.cents })),
    taxCents: sign * taxCents,
  };
}

function linesOfChange(job) {
  if (job.status === 'requested') return quoteRental(job);
  const issued = job.invoices.filter((document) => !asOpened(document)).map(issueOf);
  // Voids alone need no list, but beside a credit note the list wouldn't add up without them.
  const voided = issued.length > 0 ? job.invoices.filter(wasVoided) : [];
  const parts = [...voided.map((invoice) => voidOf(job, invoice)), ...issued];
  return { lines: parts.flatMap(({ lines }) => lines), taxCents: sumOf(parts, 'taxCents') };
}

/** What the job that a swap replaces will be billed for staying until then. */
function lateDaysUntilSwap(work, swap) {
  const replaced = openedJobs(work).find(({ id }) => id === swap.swapOfId);
  const days = replaced?.swapDate ? lateDays(replaced, replaced.swapDate) : 0;
  const { extraDayCents, taxRatePct } = replaced?.prices ?? {};
  if (!days || !extraDayCents) return undefined;
  return {
    number: replaced.number,
    days,
    cents: totalLines([{ cents: days * extraDayCents }], taxRatePct).totalCents,
  };
}

export function describeChange(work, job, t) {
  const started = job.payments.filter(
    (payment) => !asOpened(payment) || asOpened(payment).step !== payment.step,
  );
  const totalOf = (test) => sumOf(started.filter(test), 'amountCents');
  const { lines, taxCents } = linesOfChange(job);
  return {
    chargeCents: totalOf(({ step }) => CHARGE_STEPS.includes(step)),
    refundCents: totalOf(isRefund),
    handBackCents: totalOf((payment) => isRefund(payment) && payment.method !== 'card'),
    holdCents: totalOf(({ step }) => step === 'authorize'),
    releaseCents: totalOf(({ step }) => step === 'release'),
    balanceCents: job.status === 'requested' ? 0 : unpaidCents(job),
    totalCents: job.totalCents,
    lines: presentLines(lines, t),
    taxCents,
    untilSwap: lateDaysUntilSwap(work, job),
  };
}
