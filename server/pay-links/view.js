import { amountDue } from '#domain/job-actions.js';
import { standingBill } from '#domain/ledger.js';
import { mayMovePin } from '#domain/pay-link.js';
import { pinOf } from '#domain/pin.js';
import { quoteRental } from '#domain/quote.js';
import { zipCentre } from '../geocode/zips.js';
import { pick, presentQuote } from '../jobs/present.js';
import { loadJobRecord } from '../jobs/queries.js';
import { receiptsOfLink } from './receipts.js';

const PRICES_SHOWN = [
  'extraDayCents',
  'includedPounds',
  'overagePerTonCents',
  'lateCancelFeeCents',
  'taxRatePct',
  'taxExempt',
  'feeList',
];

function billOf(job) {
  if (job.status === 'requested') return quoteRental(job);
  return standingBill({ invoices: job.invoices.map((one) => ({ ...one, lines: JSON.parse(one.lines) })) });
}

/** What whoever holds the link may see. It leaves out the customer's name, phone, instructions and cards. */
export async function viewLink(scope, { jobId, expiresAt }, t) {
  const job = await loadJobRecord(scope, jobId);
  const { number, status, state, sizeLabel, wasteTypeName, dropDate, pickupDate, address } = job;
  const { paymentState, paidCents, payBy, terms, freeCancelUntil } = job;
  const beforeDrop = mayMovePin(job);
  return {
    business: { name: scope.business.name, phone: scope.business.phone },
    number,
    status,
    state,
    sizeLabel,
    wasteTypeName,
    dropDate,
    pickupDate,
    address,
    pin: beforeDrop ? pinOf(job) : null,
    centre: beforeDrop ? zipCentre(job.zip) : null,
    bill: presentQuote(billOf(job), t),
    dueCents: amountDue(job),
    paymentState,
    paidCents,
    receipts: receiptsOfLink(job, t),
    payBy,
    terms,
    expiresAt,
    freeCancelUntil: beforeDrop && freeCancelUntil > scope.now ? freeCancelUntil : null,
    prices: pick(job.prices, PRICES_SHOWN),
  };
}
