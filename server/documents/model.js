// One worded description of each document. The app, the PDF and the mail all draw it, so they can't disagree.
import { formatPhone } from '#domain/contact.js';
import { isRefund, remainderOf } from '#domain/ledger.js';
import { formatDay } from '#domain/localization/index.js';
import { presentLines } from '../jobs/present.js';

const say = (t, key, params) => t(`document.${key}`, params);
const fact = (t, key, value) => ({ label: say(t, `fact.${key}`), value });
const stamp = (t, code, params) => ({ code, label: say(t, `stamp.${code}`, params) });

function partyOf(heading, { name, address, phone, email }) {
  return { heading, name, details: [address, phone && formatPhone(phone), email].filter(Boolean) };
}

function totalsOf(t, { subtotalCents, taxCents, totalCents }, taxLabel, totalKey) {
  return [
    { label: say(t, 'subtotal'), cents: subtotalCents },
    { label: taxLabel, cents: taxCents },
    { label: say(t, totalKey), cents: totalCents, strong: true },
  ];
}

/** What has happened to an invoice since it was issued. */
function standingOf(t, job, invoice) {
  if (invoice.invoiceId || invoice.state === 'void') return [];
  const owedCents = remainderOf(job, invoice).totalCents;
  const credited = { label: say(t, 'credited'), cents: owedCents - invoice.totalCents };
  const context = job.payments.some(isRefund) ? 'refunded' : undefined;
  const paid = { label: say(t, 'paid', { context }), cents: -invoice.paidCents };
  const balance = { label: say(t, 'balance'), cents: owedCents - invoice.paidCents, strong: true };
  return [...[credited, paid].filter(({ cents }) => cents !== 0), balance];
}

function stampOf(t, { invoiceId, state }) {
  if (state === 'void') return stamp(t, 'void');
  return invoiceId ? null : stamp(t, state === 'paid' ? 'paid' : 'due');
}

function describeInvoice(t, job, invoice) {
  const parties = JSON.parse(invoice.parties);
  const credited = job.invoices.find(({ id }) => id === invoice.invoiceId);
  const isTest = job.payments.some(({ test, paidDate }) => test && paidDate);
  const taxLabel = say(t, parties.taxExempt ? 'taxExempt' : 'taxAt', { rate: parties.taxRatePct });
  return {
    kind: credited ? 'credit_note' : 'invoice',
    number: invoice.number,
    date: invoice.issuedDate,
    at: invoice.issuedAt,
    totalCents: invoice.totalCents,
    stamp: stampOf(t, invoice),
    notes: [invoice.state === 'void' && say(t, 'voidNote'), isTest && say(t, 'testNote')],
    parties,
    facts: [credited && fact(t, 'invoice', credited.number)],
    lines: presentLines(JSON.parse(invoice.lines), t),
    totals: totalsOf(t, invoice, taxLabel, credited ? 'totalCredited' : 'total'),
    standing: standingOf(t, job, invoice),
    photo: invoice.photoId ? { id: invoice.photoId, caption: say(t, 'photo') } : null,
  };
}

const receiptNumber = (job, payment) => `R-${job.number}-${payment.receiptNumber}`;

function receiptStamp(t, payment) {
  if (payment.state === 'void') return stamp(t, 'void', { context: 'receipt' });
  return stamp(t, isRefund(payment) || payment.state === 'refunded' ? 'refunded' : 'paid', {
    context: 'receipt',
  });
}

function describeReceipt(t, job, payment) {
  const { amountCents, taxCents, method, brand, last4, invoiceNumbers } = payment;
  const context = last4 ? undefined : 'unnamed';
  const refunded = job.payments.find(({ id }) => id === payment.refundOfId);
  const invoice = job.invoices.find(({ id }) => id === payment.invoiceId) ?? job.invoices[0];
  const isForInvoice = Boolean(payment.invoiceId) && !invoiceNumbers && amountCents <= invoice.totalCents;
  const isWhole = isForInvoice && invoice.totalCents === amountCents;
  const sums = isWhole
    ? invoice
    : { subtotalCents: amountCents - taxCents, taxCents, totalCents: amountCents };
  const lump = {
    label: say(t, refunded ? 'refundLine' : 'paymentLine', { number: job.number }),
    cents: sums.subtotalCents,
  };
  return {
    kind: isRefund(payment) ? 'refund_receipt' : 'receipt',
    number: receiptNumber(job, payment),
    date: payment.paidDate,
    at: payment.at,
    totalCents: amountCents,
    stamp: receiptStamp(t, payment),
    notes: [payment.state === 'void' && say(t, 'mistakeNote'), payment.test && say(t, 'testNote')],
    parties: JSON.parse(invoice.parties),
    facts: [
      fact(t, refunded ? 'refundedTo' : 'paidBy', say(t, `method.${method}`, { brand, last4, context })),
      isForInvoice && fact(t, 'invoice', invoice.number),
      invoiceNumbers && fact(t, 'invoices', invoiceNumbers),
      refunded && fact(t, 'receipt', receiptNumber(job, refunded)),
    ],
    lines: isWhole ? presentLines(JSON.parse(invoice.lines), t) : [lump],
    totals: totalsOf(t, sums, say(t, 'tax'), refunded ? 'totalRefunded' : 'totalPaid'),
    standing: [],
    photo: null,
  };
}

function finish(t, job, { parties, facts, notes, ...document }) {
  const title = say(t, `title.${document.kind}`);
  return {
    ...document,
    title,
    fileName: `${title} ${document.number}`.replaceAll(' ', '-'),
    notes: notes.filter(Boolean),
    business: partyOf(null, parties.business),
    customer: parties.customer && partyOf(say(t, 'customer'), parties.customer),
    facts: [
      fact(t, 'date', formatDay(document.date, t.language, 'date')),
      fact(t, 'order', `#${job.number}`),
      ...facts.filter(Boolean),
      fact(t, 'site', parties.address),
    ],
  };
}

/** A job record's invoices, credit notes and receipts, oldest first. Only money that has moved has a receipt. */
export function documentsOf(job, t) {
  const documentOf = (describe) => (row) => ({
    id: row.id,
    jobId: job.id,
    ...finish(t, job, describe(t, job, row)),
  });
  const invoices = job.invoices.map(documentOf(describeInvoice));
  const receipts = job.payments.filter((one) => one.receiptNumber).map(documentOf(describeReceipt));
  return [...invoices, ...receipts].sort((one, other) => one.at.localeCompare(other.at));
}

/** A receipt for someone who is not signed in. It has no customer, card or id, and the business's name and phone. */
export function anonymousReceipt(job, payment, t) {
  const receipt = describeReceipt(t, job, { ...payment, brand: null, last4: null });
  const { name, phone } = receipt.parties.business;
  const parties = { business: { name, phone }, customer: null, address: job.address };
  return finish(t, job, { ...receipt, parties });
}
