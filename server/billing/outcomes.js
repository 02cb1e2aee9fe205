// What each answer from the provider means for a job.
import { HOUR_MS, instantAfter, MINUTE_MS } from '#domain/dates.js';
import { spreadPayments, unpaidCents } from '#domain/ledger.js';
import { hasTooManyUnheld } from '../booking/unheld.js';
import { finishAccepting } from '../jobs/accept.js';
import { closeJob } from '../jobs/close.js';
import { recordEvent } from '../jobs/timeline.js';
import { notify, notifyOfRequest } from '../notifications/notify.js';
import { declinedCards, findCard } from './cards.js';
import { receive, startCardPayment } from './collect.js';
import { confirmRefund, refundOverpayment } from './refund.js';

const CHECKOUT_RETRY_MS = 30 * MINUTE_MS;
const LATER_RETRY_MS = 24 * HOUR_MS;

const asPayer = (work, payment) => ({ ...work, actor: { userId: payment.payerId } });

async function held(work, job, payment, { id }) {
  const isRequest = job.status === 'requested';
  Object.assign(payment, { providerPaymentId: id, step: isRequest ? null : 'release' });
  if (!isRequest) return;
  // Or the timeline would end on the card that was declined.
  if (job.payBy) recordEvent(work, job, 'payment_held', { params: { cents: payment.amountCents } });
  Object.assign(job, { cardId: payment.cardId, payBy: null });
  if (payment.payerId) await notifyOfRequest(asPayer(work, payment), job);
}

function authorizedToCharge(work, job, payment, { id }) {
  Object.assign(payment, { providerPaymentId: id, step: null });
  const isStillOwed = job.acceptingBy || unpaidCents(job) > 0;
  payment.step = isStillOwed ? 'capture' : 'release';
  job.cardId = payment.cardId;
}

async function captured(work, job, payment) {
  const isAcceptance = Boolean(job.acceptingBy);
  if (isAcceptance) await finishAccepting({ ...work, actor: { userId: job.acceptingBy } }, job);
  await receive(work, job, payment);
  if (payment.payerId && !isAcceptance)
    await notify(asPayer(work, payment), job, 'staff', 'payment_received', { cents: payment.amountCents });
  // The job may have been cancelled or credited while the provider was working.
  await refundOverpayment(work, job);
}

async function requestLostItsCard(work, job, payment) {
  // A phone booking whose customer then tries a card is not lost after half an hour.
  const atCheckout = payment.payerId === job.bookedBy;
  job.payBy ??= instantAfter(work.now, atCheckout ? CHECKOUT_RETRY_MS : LATER_RETRY_MS);
  Object.assign(job, { acceptingBy: null, containerId: null });
  if (!atCheckout) {
    await notify(work, job, 'customer', 'payment_failed');
    await notify(work, job, 'staff', 'payment_failed_staff');
  } else if (payment.payerId === job.customerId && (await hasTooManyUnheld(work, job.customerId))) {
    // Bookings sent all at once get past the check that is made before the card is tried.
    await closeJob(work, job, { status: 'cancelled', kind: 'unpaid_cancelled' });
  }
}

async function declined(work, job, payment) {
  // A hold whose capture failed may still be tying up the customer's money.
  Object.assign(payment, { state: 'failed', step: payment.providerPaymentId ? 'release' : null });
  recordEvent(work, job, 'payment_failed', { params: { cents: payment.amountCents } });
  if (payment.payerId) await declinedCards.count(work.db, payment.payerId, work.now);
  if (job.status === 'requested') return requestLostItsCard(work, job, payment);
  const cents = unpaidCents(job);
  if (payment.payerId || cents <= 0) return undefined;
  await notify(work, job, 'customer', 'payment_due', { cents });
  return notify(work, job, 'staff', 'payment_due_staff', { cents });
}

async function holdLapsed(work, job, payment) {
  Object.assign(payment, { state: 'failed', step: 'release' });
  if (!job.acceptingBy) return;
  const card = await findCard(work, payment.cardId);
  if (card)
    startCardPayment(work, job, card, { kind: 'charge', step: 'charge', amountCents: payment.amountCents });
  else await requestLostItsCard(work, job, {});
}

// A hold that the provider won't release has lapsed, which comes to the same.
function released(work, job, payment) {
  Object.assign(payment, { step: null, state: payment.state === 'failed' ? 'failed' : 'refunded' });
}

function refunded(work, job, payment, { id }) {
  payment.providerPaymentId = id ?? null;
  return confirmRefund(work, job, payment);
}

async function refundRefused(work, job, payment) {
  Object.assign(payment, { state: 'failed', step: null });
  spreadPayments(job);
  const params = { cents: payment.amountCents };
  recordEvent(work, job, 'refund_failed', { params });
  await notify(work, job, 'staff', 'payment_refund_failed', params);
}

/** For each step of a payment: what follows a yes, and what follows a no. */
export const OUTCOMES = {
  authorize: { approved: held, refused: declined },
  charge: { approved: authorizedToCharge, refused: declined },
  capture_hold: { approved: captured, refused: holdLapsed },
  capture: { approved: captured, refused: declined },
  release: { approved: released, refused: released },
  refund: { approved: refunded, refused: refundRefused },
};
