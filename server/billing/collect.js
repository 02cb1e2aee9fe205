// Money coming in. A card payment is only recorded here, with the `step` that settle.js then carries out.
import { isProcessing, liveHold, spreadPayments, unpaidCents, unrecordedTax } from '#domain/ledger.js';
import { clamp } from '#domain/money.js';
import { quoteRental } from '#domain/quote.js';
import { conflict, Refusal } from '#domain/refusal.js';
import { queueDocumentMail } from '../documents/mailing.js';
import { newItem, recordEvent } from '../jobs/timeline.js';
import { notify } from '../notifications/notify.js';
import { declinedCards, findCard } from './cards.js';
import { issueInvoice } from './invoices.js';

export function addPayment(work, job, fields) {
  const payment = {
    ...newItem(job),
    position: job.payments.length,
    state: 'pending',
    taxCents: 0,
    at: work.now,
    ...fields,
  };
  job.payments.push(payment);
  return payment;
}

export function startCardPayment(work, job, { id: cardId, brand, last4, test }, fields) {
  return addPayment(work, job, { method: 'card', cardId, brand, last4, test, ...fields });
}

export function refuseIfProcessing(job) {
  if (isProcessing(job)) throw conflict('payment_in_progress');
}

// Money goes to the oldest invoice first, and that one is the booking's.
const kindOfNextPayment = (job) => (job.invoices[0].state === 'issued' ? 'charge' : 'extra');

function holdQuote(work, job, card, payerId) {
  const amountCents = quoteRental(job).totalCents;
  if (amountCents === 0) Object.assign(job, { cardId: card.id, payBy: null });
  else startCardPayment(work, job, card, { kind: 'charge', step: 'authorize', amountCents, payerId });
}

/** Holds a request's total on a card that someone has just chosen, or charges it a later job's balance. */
export async function payByCard(work, job, card, payerId) {
  refuseIfProcessing(job);
  await declinedCards.refuseIfSpent(work.db, payerId, work.now);
  const isRequest = job.status === 'requested';
  if (isRequest ? liveHold(job) : unpaidCents(job) <= 0) throw conflict('nothing_owed');
  if (isRequest) holdQuote(work, job, card, payerId);
  else
    startCardPayment(work, job, card, {
      kind: kindOfNextPayment(job),
      step: 'charge',
      amountCents: unpaidCents(job),
      payerId,
    });
}

export function releaseHold(job) {
  const hold = liveHold(job);
  if (hold) hold.step = 'release';
}

/** Replaces a request's hold after its total has changed. */
export async function renewHold(work, job) {
  refuseIfProcessing(job);
  const card = !job.payBy && (await findCard(work, job.cardId));
  releaseHold(job);
  if (card) holdQuote(work, job, card);
}

/** Dates a payment or refund whose money has moved, and gives it the job's next receipt number. */
export function markMoved(work, job, payment) {
  const receiptNumber = 1 + Math.max(...job.payments.map((one) => one.receiptNumber ?? 0));
  Object.assign(payment, { state: 'paid', step: null, paidDate: work.today, at: work.now, receiptNumber });
}

function applyToInvoices(job, payment) {
  const paidBefore = job.invoices.map(({ paidCents }) => paidCents);
  payment.invoiceId ??= job.invoices.find((one) => !one.invoiceId && one.state === 'issued')?.id ?? null;
  spreadPayments(job, payment.invoiceId);
  const paidInto = job.invoices.filter(({ paidCents }, index) => paidCents > paidBefore[index]);
  if (paidInto.length > 1) payment.invoiceNumbers = paidInto.map(({ number }) => number).join(', ');
}

/** Books money that has arrived, with its share of the tax, and sends its receipt. */
export async function receive(work, job, payment) {
  markMoved(work, job, payment);
  applyToInvoices(job, payment);
  payment.taxCents = clamp(unrecordedTax(job), 0, payment.amountCents);
  recordEvent(work, job, 'paid', { params: { cents: payment.amountCents, context: payment.method } });
  await queueDocumentMail(work, job, { paymentId: payment.id });
}

export async function recordCashOrCheck(work, job, { method, amountCents }) {
  refuseIfProcessing(job);
  if (job.status === 'requested') throw conflict('accept_before_cash');
  const cents = unpaidCents(job);
  if (amountCents > cents) throw new Refusal('more_than_owed', { field: 'amountCents', params: { cents } });
  await receive(work, job, addPayment(work, job, { kind: kindOfNextPayment(job), method, amountCents }));
}

/** Invoices an extra, tells the customer, and charges the card on file. With none, it is a balance due. */
export async function billExtra(work, job, { purpose, line, photoId }) {
  const invoice = await issueInvoice(work, job, { purpose, lines: [line], photoId });
  const amountCents = Math.min(invoice.totalCents, unpaidCents(job));
  const card = await findCard(work, job.cardId);
  if (card && amountCents > 0) {
    startCardPayment(work, job, card, { kind: 'extra', step: 'charge', amountCents, invoiceId: invoice.id });
  }
  await notify(work, job, 'customer', 'payment_extra', { cents: invoice.totalCents, context: purpose });
}
