// Cash or a check that was entered by mistake. The entry stays, marked void, and a reversal on the same day cancels it.
import {
  isReversal,
  liveInvoices,
  refundableOn,
  respreadPayments,
  unpaidCents,
  unrecordedTax,
} from '#domain/ledger.js';
import { isRecordedByHand } from '#domain/job-actions.js';
import { clamp } from '#domain/money.js';
import { conflict, notFound } from '#domain/refusal.js';
import { queueDocumentMail } from '../documents/mailing.js';
import { recordEvent } from '../jobs/timeline.js';
import { notify } from '../notifications/notify.js';
import { addPayment, refuseIfProcessing } from './collect.js';

function refuseUnlessVoidable(job, payment) {
  if (!payment || isReversal(payment)) throw notFound();
  if (!isRecordedByHand(payment)) throw conflict('not_cash_or_check');
  if (payment.state === 'void') throw conflict('already_void');
  // The refund says that money was handed back, which can't be if none came in.
  const cents = payment.amountCents - refundableOn(job, payment);
  if (cents > 0) throw conflict('void_after_refund', { params: { cents } });
  refuseIfProcessing(job);
}

function reverse(work, job, payment) {
  const { id: refundOfId, method, amountCents, taxCents, paidDate } = payment;
  const fields = { refundOfId, method, amountCents, taxCents, paidDate };
  const reversal = addPayment(work, job, { kind: 'reversal', state: 'paid', ...fields });
  payment.state = 'void';
  respreadPayments(job);
  // Tax is shared out with rounding. With nothing left to pay or hand back, no later payment can even it up.
  if (unpaidCents(job) === 0) reversal.taxCents = clamp(taxCents - unrecordedTax(job), 0, amountCents);
}

/** Makes the amount owed again. The bill stays as it is, and no card is charged. */
export async function voidPayment(work, job, paymentId, { note }) {
  const payment = job.payments.find(({ id }) => id === paymentId);
  refuseUnlessVoidable(job, payment);
  reverse(work, job, payment);
  job.balanceSince = liveInvoices(job).find(({ state }) => state === 'issued')?.issuedDate;

  const params = { cents: payment.amountCents, context: payment.method };
  recordEvent(work, job, 'payment_voided', { params, note });
  await notify(work, job, 'customer', 'payment_voided', { cents: payment.amountCents });
  await queueDocumentMail(work, job, { paymentId });
}
