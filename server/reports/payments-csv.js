import { sql } from 'kysely';
import { dollars } from './csv.js';
import { paymentsMoved, signedNet, signedTax } from './revenue.js';

const ORDER = sql`"paidDate", "payments"."at", "jobs"."number", "payments"."position"`;

// A refund or reversal stands against the invoices of the payment that it undoes.
const ownOrUndone = (column) => sql`coalesce(
  "payments".${sql.ref(column)},
  (select ${sql.ref(column)} from "payments" as "original" where "original"."id" = "payments"."refundOfId")
)`;
const invoiceId = ownOrUndone('invoiceId');
const invoiceNumbers = sql`coalesce(${ownOrUndone('invoiceNumbers')}, "invoices"."number")`;

export const paymentsReport = {
  rowsAfter: (scope, { from, to }, last) =>
    paymentsMoved(scope, last?.paidDate ?? from, to)
      .innerJoin('jobs', 'jobs.id', 'payments.jobId')
      .leftJoin('invoices', (join) => join.on('invoices.id', '=', invoiceId))
      .select(['payments.position', 'payments.at', 'paidDate', 'kind', 'method', 'test', 'customerName'])
      .select(['jobs.number as jobNumber', invoiceNumbers.as('invoiceNumbers')])
      .select([signedNet.as('netCents'), signedTax.as('taxCents')])
      .$if(Boolean(last), (query) =>
        query.where(sql`(${ORDER}) > (${last.paidDate}, ${last.at}, ${last.jobNumber}, ${last.position})`),
      )
      .orderBy(ORDER),
  columns: {
    date: (payment) => payment.paidDate,
    invoice: (payment) => payment.invoiceNumbers,
    job: (payment) => payment.jobNumber,
    customer: (payment) => payment.customerName,
    kind: (payment, t) => t(`csv.kinds.${payment.kind}`),
    method: (payment, t) => t(`csv.methods.${payment.test ? 'test' : payment.method}`),
    net: (payment) => dollars(payment.netCents),
    tax: (payment) => dollars(payment.taxCents),
    total: (payment) => dollars(payment.netCents + payment.taxCents),
  },
};
