import { lateDays } from '#domain/final-bill.js';
import { isEnRoute, ON_SITE, partyOf } from '#domain/job-status.js';
import { heldCents, isReversal } from '#domain/ledger.js';
import { lineLabel } from '#domain/localization/index.js';
import { quoteRental } from '#domain/quote.js';
import { firstName } from '#domain/text.js';
import { poundsToTons } from '#domain/weight.js';

const words = (text) => text.trim().split(/\s+/);

const WORK_COLUMNS = words(`
  id number businessId version status state customerId customerName contactPhone sizeId sizeLabel wasteTypeId
  wasteTypeName containerId driverId zoneId address lat lng pinSource instructions dropDate pickupDate
  pickupRequestedDate deliveredDate pickedUpDate nextStopDate stopOrder swapOfId swapDate pounds declineReason
  createdAt updatedAt`);
const MONEY_COLUMNS = words(
  'quoteCents finalCents totalCents paidCents balanceCents balanceSince paymentState',
);

/** The columns of a job that a summary shows to this role. */
export const summaryColumns = (role) => (role === 'driver' ? WORK_COLUMNS : ALL_COLUMNS);
const ALL_COLUMNS = [...WORK_COLUMNS, ...MONEY_COLUMNS];

/** Finishes, in place, a row of `summaryColumns(role)` with `containerCode` and `driverName`. */
export function finishSummary(row, role) {
  row.tons = row.pounds == null ? null : poundsToTons(row.pounds);
  if (role === 'customer') {
    row.driverName = isEnRoute(row) ? firstName(row.driverName) : null;
    row.driverId = null;
  }
  return row;
}

export function pick(source, names) {
  const picked = {};
  for (const name of names) picked[name] = source[name];
  return picked;
}

export function presentSummary(job, role) {
  const { containerCode, driverName } = job;
  return finishSummary(Object.assign(pick(job, summaryColumns(role)), { containerCode, driverName }), role);
}

const HIDDEN_EVENTS = {
  staff: new Set(),
  driver: new Set(
    words(
      'paid payment_failed payment_held payment_voided refunded refund_reason refund_failed discount fee_approved late_days_waived rule_waived',
    ),
  ),
  customer: new Set(
    words(
      'driver_assigned container_assigned conflict conflict_weight driver_unassigned container_back refund_failed fee_reported fee_rejected rule_waived',
    ),
  ),
};
const NOTES_FOR_CUSTOMERS = new Set(['declined', 'cancelled']);

function presentEvent(event, party, t) {
  const forCustomer = party === 'customer';
  const params = JSON.parse(event.params) ?? undefined;
  // The crew's names and notes are for the business alone.
  const key = forCustomer && event.kind === 'scheduled' ? 'event.scheduled_plain' : `event.${event.kind}`;
  const hidesNote = forCustomer
    ? !NOTES_FOR_CUSTOMERS.has(event.kind)
    : party === 'driver' && NOTES_FOR_CUSTOMERS.has(event.kind);
  return {
    id: event.id,
    jobId: event.jobId,
    kind: event.kind,
    actorId: forCustomer ? null : event.actorId,
    actorName: forCustomer ? null : event.actorName,
    fromStatus: event.fromStatus,
    toStatus: event.toStatus,
    text: t(key, params),
    note: hidesNote ? null : event.note,
    photoId: event.photoId,
    photoUrl: event.photoId && `/photos/${event.photoId}`,
    at: event.at,
  };
}

export const presentLines = (lines, t) =>
  lines.map((line) => ({ code: line.code, label: lineLabel(t, line), cents: line.cents }));

export const presentQuote = (quote, t) => ({ ...quote, lines: presentLines(quote.lines, t) });

const INVOICE_FIELDS = words(
  'id jobId invoiceId number purpose subtotalCents taxCents totalCents state photoId issuedAt',
);
const PAYMENT_FIELDS = words(
  'id jobId providerPaymentId kind state method amountCents taxCents brand last4 paidDate at',
);
const FEE_FIELDS = {
  staff: words('id label cents state note photoId at'),
  driver: words('id label state note photoId at'),
  customer: words('id label cents state photoId at'),
};

function presentMoney(job, t, today) {
  const documents = job.invoices.map((invoice) =>
    Object.assign(pick(invoice, INVOICE_FIELDS), { lines: presentLines(JSON.parse(invoice.lines), t) }),
  );
  return {
    customerEmail: job.customerEmail,
    prices: job.prices,
    quote: presentQuote(quoteRental(job), t),
    terms: job.terms,
    freeCancelUntil: job.freeCancelUntil,
    payBy: job.payBy,
    card: job.cardId && { brand: job.cardBrand, last4: job.cardLast4 },
    refundableCents: heldCents(job),
    lateDays: ON_SITE.includes(job.status) || job.pickedUpDate ? lateDays(job, job.pickedUpDate ?? today) : 0,
    lateDaysWaived: Boolean(job.lateDaysWaived),
    payments: job.payments
      .filter((payment) => !isReversal(payment))
      .map((payment) => Object.assign(pick(payment, PAYMENT_FIELDS), { test: Boolean(payment.test) })),
    invoices: documents.filter(({ invoiceId }) => !invoiceId),
    creditNotes: documents.filter(({ invoiceId }) => invoiceId),
  };
}

const byTime = (one, other) => (one.at < other.at ? -1 : one.at > other.at ? 1 : 0);

/** A job record as this role may see it. */
export function presentJob(job, { role, t, today }) {
  const party = partyOf(role);
  const view = Object.assign(presentSummary(job, role), {
    today,
    zip: job.zip,
    pinFar: Boolean(job.pinFar),
    weightPending: Boolean(job.weightPending),
    stranded: Boolean(job.stranded),
    swapOf: job.swapOf,
    swap: job.swap,
    events: job.events
      .filter(({ kind }) => !HIDDEN_EVENTS[party].has(kind))
      .sort(byTime)
      .map((event) => presentEvent(event, party, t)),
    fees: job.fees
      .filter(({ state }) => party !== 'customer' || state === 'approved')
      .map((fee) => pick(fee, FEE_FIELDS[party])),
  });
  if (party !== 'driver') Object.assign(view, presentMoney(job, t, today));
  if (party !== 'customer') {
    view.problem =
      job.alerts.findLast(({ kind, resolvedAt }) => kind === 'problem' && !resolvedAt)?.reason ?? null;
  }
  if (party === 'staff') {
    view.alerts = job.alerts
      .filter(({ resolvedAt }) => !resolvedAt)
      .map(({ id, kind, reason, note, at }) => ({ id, kind, reason, note, at }));
  }
  return view;
}
