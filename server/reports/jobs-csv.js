import { sql } from 'kysely';
import { poundsToTons } from '#domain/weight.js';
import { dollars } from './csv.js';

export const jobsBooked = ({ db, business }, { from, to }) =>
  db
    .selectFrom('jobs')
    .where('jobs.businessId', '=', business.id)
    .where('bookedDate', '>=', from)
    .where('bookedDate', '<=', to);

// The tax on a job's standing invoices, less that on their credit notes.
const invoicedTax = sql`(
  select sum(case when "invoiceId" is null then "taxCents" else -"taxCents" end)
  from "invoices" where "jobId" = "jobs"."id" and "invoices"."state" <> 'void'
)`;

// A request has no invoice yet, so its total is its quote's.
const taxOf = (job) =>
  job.status === 'requested' ? job.totalCents - job.quoteCents : (job.invoicedTax ?? 0);

export const jobsReport = {
  rowsAfter: (scope, range, last) =>
    jobsBooked(scope, { ...range, from: last?.bookedDate ?? range.from })
      .select(['number', 'bookedDate', 'dropDate', 'pickupDate', 'deliveredDate', 'pickedUpDate', 'status'])
      .select(['customerName', 'address', 'sizeLabel', 'wasteTypeName', 'pounds'])
      .select(['quoteCents', 'totalCents', 'paidCents', 'balanceCents', invoicedTax.as('invoicedTax')])
      .$if(Boolean(last), (query) =>
        query.where(sql`("bookedDate", "number") > (${last.bookedDate}, ${last.number})`),
      )
      .orderBy('bookedDate')
      .orderBy('number'),
  columns: {
    number: (job) => job.number,
    booked: (job) => job.bookedDate,
    dropDate: (job) => job.dropDate,
    pickupDate: (job) => job.pickupDate,
    delivered: (job) => job.deliveredDate,
    pickedUp: (job) => job.pickedUpDate,
    customer: (job) => job.customerName,
    address: (job) => job.address,
    size: (job) => job.sizeLabel,
    wasteType: (job) => job.wasteTypeName,
    status: (job, t) => t(`status.${job.status}`),
    tons: (job) => job.pounds && poundsToTons(job.pounds),
    total: (job) => dollars(job.totalCents),
    tax: (job) => dollars(taxOf(job)),
    paid: (job) => dollars(job.paidCents),
    balance: (job) => dollars(job.balanceCents),
  },
};
