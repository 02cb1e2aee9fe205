import { sql } from 'kysely';
import { sumOf } from '#domain/money.js';

// Revenue is payments less refunds, without tax, on the day the money moved. Every report reads it from here.
// A reversal bears the date of the mistaken entry that it cancels, so that no day counts money that never came.
const sign = sql`(case when "payments"."kind" in ('refund', 'reversal') then -1 else 1 end)`;
export const signedNet = sql`${sign} * ("payments"."amountCents" - "payments"."taxCents")`;
export const signedTax = sql`${sign} * "payments"."taxCents"`;

export const paymentsMoved = ({ db, business }, from, to) =>
  db
    .selectFrom('payments')
    .where('payments.businessId', '=', business.id)
    .where('paidDate', '>=', from)
    .where('paidDate', '<=', to);

/** `{date, cents}` for each day on which money moved. */
export const revenueByDay = (scope, from, to) =>
  paymentsMoved(scope, from, to)
    .select(['paidDate as date', sql`sum(${signedNet})`.as('cents')])
    .groupBy('paidDate')
    .execute();

/** In cents, with both days included. */
export const revenueBetween = async (scope, from, to) => sumOf(await revenueByDay(scope, from, to), 'cents');
