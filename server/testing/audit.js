// What must be true of a business after any write. It reads the tables with arithmetic of its own.
import assert from 'node:assert/strict';
import { addDays, eachDay } from '#domain/dates.js';

const total = (rows, value) => rows.reduce((sum, row) => sum + value(row), 0);
const signed = (payment, key) => (payment.refundOfId ? -payment[key] : payment[key]);
const isOut = (job) => job.stranded || ['on_site', 'en_route_pick'].includes(job.status);
const HORIZON_DAYS = 45;

export async function readBooks(db) {
  const [jobs, invoices, payments, containers] = await Promise.all(
    ['jobs', 'invoices', 'payments', 'containers'].map((table) => db.selectFrom(table).selectAll().execute()),
  );
  return { jobs, invoices, payments, containers };
}

/** How many more holds than containers each size has, on each day from today. */
export function shortfalls({ jobs, containers }, today) {
  const holders = jobs.filter((job) => job.state === 'open' || job.stranded);
  const holdsOn = (job, day) =>
    (job.dropDate <= day || isOut(job) || job.status === 'en_route_drop') &&
    [job.pickupDate, job.swapDate, today].some((end) => end && day <= end);
  const short = new Map();
  for (const sizeId of new Set(containers.map((one) => one.sizeId))) {
    const inService = containers.filter((one) => one.sizeId === sizeId && !one.manualState).length;
    for (const day of eachDay(today, addDays(today, HORIZON_DAYS))) {
      const held = holders.filter((job) => job.sizeId === sizeId && holdsOn(job, day)).length;
      if (held > inService) short.set(`${sizeId} ${day}`, held - inService);
    }
  }
  return short;
}

const assertNoGaps = (numbers, message) =>
  assert.deepEqual(
    numbers.toSorted((one, other) => one - other),
    numbers.map((_, index) => index + 1),
    message,
  );

function auditJob(job, invoices, payments) {
  const moved = payments.filter(({ paidDate }) => paidDate);
  const standing = invoices.filter(({ state }) => state !== 'void');
  const billed = (key) => total(standing, (one) => (one.invoiceId ? -one[key] : one[key]));
  const label = `job ${job.number}`;
  assert.equal(
    job.paidCents,
    total(moved, (one) => signed(one, 'amountCents')),
    `${label}: paid`,
  );
  assert.equal(
    billed('totalCents'),
    job.paidCents + job.balanceCents,
    `${label}: invoices equal payments plus balance`,
  );
  assert.ok(billed('subtotalCents') >= 0 && billed('taxCents') >= 0, `${label}: credits exceed invoices`);
  for (const payment of payments) {
    const refunds = payments.filter((one) => one.refundOfId === payment.id && one.state !== 'failed');
    assert.ok(
      total(refunds, (one) => one.amountCents) <= (payment.paidDate ? payment.amountCents : 0),
      `${label}: over-refunded`,
    );
    assert.ok(
      payment.amountCents > 0 && payment.taxCents >= 0 && payment.taxCents <= payment.amountCents,
      `${label}: amounts`,
    );
  }
  for (const entry of payments.filter(({ method }) => method !== 'card')) {
    const reversals = payments.filter((one) => one.kind === 'reversal' && one.refundOfId === entry.id);
    assert.deepEqual(
      reversals.map((one) => [one.paidDate, one.amountCents]),
      entry.state === 'void' ? [[entry.paidDate, entry.amountCents]] : [],
      `${label}: a void entry, and no other, is reversed in full on its own day`,
    );
  }
  const receipts = moved.filter(({ kind }) => kind !== 'reversal').map(({ receiptNumber }) => receiptNumber);
  assertNoGaps(receipts, `${label}: receipt numbers have no gaps`);
  if (payments.every(({ step }) => !step)) {
    assert.equal(
      total(standing, (one) => one.paidCents),
      Math.min(job.paidCents, billed('totalCents')),
      `${label}: invoices show what was paid`,
    );
  }
  for (const { lines, subtotalCents, taxCents, totalCents } of invoices) {
    assert.equal(
      Math.max(
        0,
        total(JSON.parse(lines), (line) => line.cents),
      ),
      subtotalCents,
      `${label}: lines add up`,
    );
    assert.equal(subtotalCents + taxCents, totalCents, `${label}: total`);
  }
  if (job.balanceCents === 0 && payments.every(({ step }) => !step)) {
    assert.equal(
      total(moved, (one) => signed(one, 'taxCents')),
      billed('taxCents'),
      `${label}: tax collected is tax invoiced`,
    );
  }
}

export function auditBooks({ jobs, invoices, payments }, provider) {
  for (const job of jobs) {
    const ofJob = (rows) => rows.filter(({ jobId }) => jobId === job.id);
    auditJob(job, ofJob(invoices), ofJob(payments));
  }
  for (const prefix of ['INV-', 'CN-']) {
    const numbers = invoices
      .filter(({ number }) => number.startsWith(prefix))
      .map(({ number }) => Number(number.slice(prefix.length)));
    assertNoGaps(numbers, 'numbers have no gaps');
  }
  const out = jobs.filter((job) => isOut(job) && job.containerId).map(({ containerId }) => containerId);
  assert.equal(new Set(out).size, out.length, 'a container is on two sites');

  // While an answer is missing the two ledgers may differ by that payment, and by no more.
  const cards = payments.filter(({ method }) => method === 'card');
  const ours = total(
    cards.filter(({ paidDate }) => paidDate),
    (one) => signed(one, 'amountCents'),
  );
  const unanswered = cards.filter(({ step }) => step);
  assert.ok(
    Math.abs(provider.netCents() - ours) <= total(unanswered, (one) => one.amountCents),
    "our ledger equals the provider's",
  );
  if (unanswered.length > 0) return;
  const requests = jobs.filter(({ paymentState }) => paymentState === 'authorized');
  assert.deepEqual(
    provider
      .holds()
      .map(({ amountCents }) => amountCents)
      .sort(),
    requests.map(({ totalCents }) => totalCents).sort(),
    'every hold is a request, for its total',
  );
}
