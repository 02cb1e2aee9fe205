// Money going back. A card refund is only recorded here, with the `step` that settle.js then carries out.
import {
  heldCents,
  overpaidCents,
  planCredit,
  planRefundCredit,
  refundableOn,
  spreadPayments,
  takeInOrder,
  unrecordedTax,
} from '#domain/ledger.js';
import { clamp, prorate, sumOf } from '#domain/money.js';
import { Refusal } from '#domain/refusal.js';
import { queueDocumentMail } from '../documents/mailing.js';
import { recordEvent } from '../jobs/timeline.js';
import { notify } from '../notifications/notify.js';
import { addPayment, markMoved, refuseIfProcessing } from './collect.js';
import { applyCredit } from './invoices.js';

/** Books a refund that has left, and sends its receipt. */
export async function confirmRefund(work, job, refund) {
  markMoved(work, job, refund);
  const original = job.payments.find(({ id }) => id === refund.refundOfId);
  const returned = job.payments.filter((one) => one.refundOfId === original.id && one.state === 'paid');
  if (sumOf(returned, 'amountCents') === original.amountCents) original.state = 'refunded';
  const params = { cents: refund.amountCents, context: refund.method };
  recordEvent(work, job, 'refunded', { params });
  await notify(work, job, 'customer', 'payment_refunded', params);
  await queueDocumentMail(work, job, { paymentId: refund.id });
}

/** Sends money back the way it came, starting with what paid the credited invoices. */
async function returnMoney(work, job, cents, sources, plan) {
  const paidFor = (payment) => plan.some(({ invoice }) => invoice.id === payment.invoiceId);
  const newestFirst = sources.toReversed();
  const ordered = [...newestFirst.filter(paidFor), ...newestFirst.filter((payment) => !paidFor(payment))];
  const refunds = takeInOrder(cents, ordered, (payment) => refundableOn(job, payment)).map(
    ([payment, amountCents]) => {
      const { id: refundOfId, method, cardId, brand, last4, test } = payment;
      return addPayment(work, job, {
        kind: 'refund',
        step: 'refund',
        amountCents,
        refundOfId,
        method,
        cardId,
        brand,
        last4,
        test,
      });
    },
  );
  spreadPayments(job);

  let centsLeft = sumOf(refunds, 'amountCents') + overpaidCents(job);
  for (const refund of refunds) {
    const taxLeft = Math.max(0, -unrecordedTax(job));
    refund.taxCents = clamp(prorate(taxLeft, refund.amountCents, centsLeft), 0, refund.amountCents);
    centsLeft -= refund.amountCents;
    if (refund.method !== 'card') await confirmRefund(work, job, refund);
  }
}

/** Cards are refunded by themselves. Cash and checks stay a refund due until staff say it was handed back. */
export function refundOverpayment(work, job, plan = []) {
  const cards = job.payments.filter(({ method }) => method === 'card');
  return returnMoney(work, job, overpaidCents(job), cards, plan);
}

/** Takes an amount before tax off the invoices of one purpose, or of any, and refunds what is then overpaid. */
export async function credit(work, job, { cents, purpose, line }) {
  const plan = planCredit(job, cents, job.prices.taxRatePct, purpose);
  await applyCredit(work, job, plan, line);
  await refundOverpayment(work, job, plan);
}

export async function refundJob(work, job, { amountCents, reason }) {
  refuseIfProcessing(job);
  const cents = heldCents(job);
  if (amountCents > cents) throw new Refusal('more_than_paid', { field: 'amountCents', params: { cents } });
  // A refund that was already due has had its credit.
  const plan = planRefundCredit(job, Math.max(0, amountCents - overpaidCents(job)), job.prices.taxRatePct);
  // A whole refund makes no credit note to carry its reason.
  recordEvent(work, job, 'refund_reason', { params: { reason } });
  await applyCredit(work, job, plan, { code: 'refund', params: { reason } });
  await returnMoney(work, job, amountCents, job.payments, plan);
}
