import { remainderOf, spreadPayments } from '#domain/ledger.js';
import { totalLines } from '#domain/quote.js';
import { findCustomer } from '../customers/records.js';
import { queueDocumentMail } from '../documents/mailing.js';
import { nextNumber } from '../jobs/store.js';
import { newItem } from '../jobs/timeline.js';

const contactOf = ({ name, phone, email }) => ({ name, phone, email });

async function issueDocument(work, job, { prefix, counter, lines, ...fields }) {
  const customer = await findCustomer(work, job.customerId);
  const parties = {
    business: { ...contactOf(work.business), address: work.business.address },
    customer: { ...contactOf(customer), name: job.customerName, phone: job.contactPhone },
    address: job.address,
    taxRatePct: job.prices.taxRatePct,
    taxExempt: job.prices.taxExempt,
  };
  const document = {
    ...newItem(job),
    position: job.invoices.length,
    number: `${prefix}-${String(await nextNumber(work, counter)).padStart(4, '0')}`,
    parties: JSON.stringify(parties),
    lines: JSON.stringify(lines),
    paidCents: 0,
    state: 'issued',
    issuedDate: work.today,
    issuedAt: work.now,
    ...fields,
  };
  job.invoices.push(document);
  await queueDocumentMail(work, job, { invoiceId: document.id });
  return document;
}

/** `purpose` is `rental`, `overage`, `late_days` or `fee`. */
export async function issueInvoice(work, job, { purpose, lines, photoId = null }) {
  const numbering = { prefix: 'INV', counter: 'lastInvoiceNumber' };
  const invoice = await issueDocument(work, job, {
    ...numbering,
    ...totalLines(lines, job.prices.taxRatePct),
    purpose,
    photoId,
  });
  spreadPayments(job);
  return invoice;
}

function voidInvoice(job, invoice) {
  for (const document of job.invoices.filter((one) => one === invoice || one.invoiceId === invoice.id)) {
    Object.assign(document, { state: 'void', paidCents: 0 });
  }
}

/** Carries out a credit plan (domain/ledger.js): a credit note for part of an invoice, a void for all of it. */
export async function applyCredit(work, job, plan, line) {
  for (const { invoice, subtotalCents, taxCents } of plan) {
    const totalCents = subtotalCents + taxCents;
    if (totalCents === remainderOf(job, invoice).totalCents) {
      voidInvoice(job, invoice);
      continue;
    }
    await issueDocument(work, job, {
      prefix: 'CN',
      counter: 'lastCreditNumber',
      invoiceId: invoice.id,
      purpose: invoice.purpose,
      lines: [{ ...line, cents: subtotalCents }],
      subtotalCents,
      taxCents,
      totalCents,
    });
  }
}
