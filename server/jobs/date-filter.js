import { sql } from 'kysely';
import { addDays } from '#domain/dates.js';

// A range with more jobs than this fills a page sooner than its first and last job can be found.
const WIDE = 2000;
// A change of time zone can put the days of two bookings out of order.
const CLOCK_SLACK_DAYS = 2;

/** No job drops before the day it was booked, so none booked after `day` can touch a range that ends on it. */
const lastBookedBy = (jobs, day) =>
  jobs
    .select('number')
    .where('bookedDate', '<=', addDays(day, CLOCK_SLACK_DAYS))
    .orderBy('bookedDate', 'desc')
    .orderBy('number', 'desc')
    .limit(1);

/** The condition for jobs whose dates touch a range, with bounds that keep the list from reading history. */
export async function touchingDates(db, businessId, { from, to }) {
  const jobs = db.selectFrom('jobs').where('businessId', '=', businessId);
  const touches = (job, pickupDate = 'jobs.pickupDate') =>
    job.and([
      ...(from ? [job(pickupDate, '>=', from)] : []),
      ...(to ? [job('jobs.dropDate', '<=', to)] : []),
    ]);

  const { longest } = await jobs.select(({ fn }) => fn.max('rentalDays').as('longest')).executeTakeFirst();
  const sample = jobs
    .select('number')
    .where((job) => touches(job))
    .$if(Boolean(to), (query) => query.where('pickupDate', '<=', addDays(to, longest ?? 0)))
    .orderBy('pickupDate')
    .limit(WIDE);
  const { first, last, count } = await db
    .selectFrom(sample.as('sample'))
    .select(({ fn }) => [fn.min('number').as('first'), fn.max('number').as('last')])
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirst();
  if (count < WIDE)
    return (job) => job.and([job.between('jobs.number', first ?? 0, last ?? 0), touches(job)]);
  // Joining '' to the date keeps SQLite off the index of dates, from which it would sort the whole range.
  const inListOrder = (job) => touches(job, sql`"jobs"."pickupDate" || ''`);
  if (!to) return inListOrder;
  const { number } = await lastBookedBy(jobs, to).executeTakeFirst();
  return (job) => job.and([job('jobs.number', '<=', number), inListOrder(job)]);
}
