// A job's books: `{invoices, payments}`. An invoice row with an invoiceId is a credit note on that invoice.
import { clamp, prorate, sumOf, taxOn, withoutTax } from './money.js';

export const isRefund = (payment) => payment.kind === 'refund';
/** Cancels an entry that was made by mistake. Like a refund, it names that entry in refundOfId. */
export const isReversal = (payment) => payment.kind === 'reversal';
const countsAgainst = (payment) => isRefund(payment) || isReversal(payment);
const hasMoved = (payment) => payment.paidDate != null;
const isPromisedRefund = (payment) => isRefund(payment) && payment.state === 'pending';
const netOf = (payments, key) =>
  payments.reduce((net, one) => net + (countsAgainst(one) ? -one[key] : one[key]), 0);
const countsAsHeld = (payment) => hasMoved(payment) || isPromisedRefund(payment);

export const liveInvoices = ({ invoices }) =>
  invoices.filter((one) => !one.invoiceId && one.state !== 'void');

/** What is left of an invoice after its credit notes. */
export function remainderOf({ invoices }, invoice) {
  const notes = invoices.filter((one) => one.invoiceId === invoice.id);
  const left = (key) => invoice[key] - sumOf(notes, key);
  return { subtotalCents: left('subtotalCents'), taxCents: left('taxCents'), totalCents: left('totalCents') };
}

export const billed = (books, key = 'totalCents') =>
  sumOf(
    liveInvoices(books).map((invoice) => remainderOf(books, invoice)),
    key,
  );

/** All that stands invoiced, less its credits, in the shape of a quote. */
export function standingBill(books) {
  const live = liveInvoices(books).map(({ id }) => id);
  const lines = books.invoices
    .filter(({ id, invoiceId }) => live.includes(invoiceId ?? id))
    .flatMap((one) =>
      one.lines.map((line) => ({ ...line, cents: one.invoiceId ? -line.cents : line.cents })),
    );
  const totals = ['subtotalCents', 'taxCents', 'totalCents'].map((key) => [key, billed(books, key)]);
  return { lines, ...Object.fromEntries(totals) };
}

/** Money that has come in, less money that has gone back. */
export const paidCents = ({ payments }) => netOf(payments.filter(hasMoved), 'amountCents');

/** The same, less refunds that are still on their way. */
export const heldCents = ({ payments }) => netOf(payments.filter(countsAsHeld), 'amountCents');

export const overpaidCents = (books) => Math.max(0, heldCents(books) - billed(books));

export const CHARGE_STEPS = ['charge', 'capture', 'capture_hold'];

/** What will still be owed once the charges and refunds under way have gone through. */
export function unpaidCents(books) {
  const charging = books.payments.filter(({ step }) => CHARGE_STEPS.includes(step));
  return billed(books) - heldCents(books) - sumOf(charging, 'amountCents');
}

export function refundableOn({ payments }, payment) {
  if (countsAgainst(payment) || !hasMoved(payment)) return 0;
  const refunds = payments.filter((one) => one.refundOfId === payment.id && one.state !== 'failed');
  return payment.amountCents - sumOf(refunds, 'amountCents');
}

export const liveHold = ({ payments }) =>
  payments.find((one) => one.kind === 'charge' && one.state === 'pending' && !one.step);

export const isProcessing = ({ payments }) => payments.some(({ step }) => step && step !== 'release');

export function paymentStateOf(job) {
  if (isProcessing(job)) return 'processing';
  if (job.status === 'requested') return liveHold(job) ? 'authorized' : job.payBy ? 'failed' : 'unpaid';
  const paid = paidCents(job);
  const balance = billed(job) - paid;
  if (balance < 0) return 'refund_due';
  if (balance > 0) return paid > 0 ? 'balance_due' : 'unpaid';
  if (paid > 0) return 'paid';
  return job.payments.filter(isRefund).some(hasMoved) ? 'refunded' : 'none';
}

/** Sets each invoice's paidCents and state. Free money goes to `firstId`, then to the oldest invoice. */
export function spreadPayments(books, firstId) {
  const invoices = liveInvoices(books);
  const owed = (invoice) => remainderOf(books, invoice).totalCents;
  for (const invoice of invoices) invoice.paidCents = Math.min(invoice.paidCents, owed(invoice));
  let free = heldCents(books) - sumOf(invoices, 'paidCents');
  for (const invoice of [...invoices.filter(({ id }) => id === firstId), ...invoices]) {
    const share = clamp(free, -invoice.paidCents, owed(invoice) - invoice.paidCents);
    invoice.paidCents += share;
    free -= share;
    invoice.state = invoice.paidCents === owed(invoice) ? 'paid' : 'issued';
  }
}

/** The same from scratch, so that each payment that still stands stays with the invoice that it was for. */
export function respreadPayments(books) {
  for (const invoice of liveInvoices(books)) {
    const own = books.payments.filter(({ invoiceId }) => invoiceId === invoice.id);
    invoice.paidCents = own.reduce((cents, payment) => cents + refundableOn(books, payment), 0);
  }
  spreadPayments(books);
}

/** The tax in what the invoices have been paid, less the tax that payments already account for. */
export function unrecordedTax(books) {
  const collected = liveInvoices(books).map((invoice) => {
    const { taxCents, totalCents } = remainderOf(books, invoice);
    return { cents: totalCents ? prorate(taxCents, invoice.paidCents, totalCents) : 0 };
  });
  return sumOf(collected, 'cents') - netOf(books.payments.filter(countsAsHeld), 'taxCents');
}

/** Takes `amount` from `items` in order, each giving at most `room(item)`. Gives `[item, share]` pairs. */
export function takeInOrder(amount, items, room) {
  let left = amount;
  return items.flatMap((item) => {
    const share = Math.min(left, room(item));
    left -= share;
    return share > 0 ? [[item, share]] : [];
  });
}

/** Credits an amount before tax, newest invoice first. What stays on an invoice keeps exactly its own tax. */
export function planCredit(books, cents, taxRatePct, purpose) {
  const invoices = liveInvoices(books).filter((invoice) => !purpose || invoice.purpose === purpose);
  const room = (invoice) => remainderOf(books, invoice).subtotalCents;
  return takeInOrder(cents, invoices.reverse(), room).map(([invoice, subtotalCents]) => {
    const left = remainderOf(books, invoice);
    const taxCents = Math.max(0, left.taxCents - taxOn(left.subtotalCents - subtotalCents, taxRatePct));
    return { invoice, subtotalCents, taxCents };
  });
}

/** Credits a refund, tax included: on the invoice that was paid just that much, or else the oldest first. */
export function planRefundCredit(books, cents, taxRatePct) {
  const invoices = liveInvoices(books);
  const exact = invoices.findLast((invoice) => invoice.paidCents === cents);
  return takeInOrder(cents, exact ? [exact] : invoices, (invoice) => invoice.paidCents).map(
    ([invoice, share]) => {
      const left = remainderOf(books, invoice);
      const subtotalCents = clamp(
        left.subtotalCents - withoutTax(left.totalCents - share, taxRatePct),
        Math.max(0, share - left.taxCents),
        Math.min(share, left.subtotalCents),
      );
      return { invoice, subtotalCents, taxCents: share - subtotalCents };
    },
  );
}
