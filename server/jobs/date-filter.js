import { sql } from 'kysely';
import { addDays } from '#domain/dates.js';

// A range with more jobs than this fills a page sooner than its first and last job can be found.
const WIDE = 2000;
// A change of time zone can put the days of two bookings out of order.
const CLOCK_SLACK_DAYS = 2;

/** No job drops before the day it was booked, so none from this one on can touch a range that ends on `day`. */
const firstBookedAfter = (jobs, day) =>
  jobs
    .select('number')
    .where('bookedDate', '>', addDays(day, CLOCK_SLACK_DAYS))
    .orderBy('bookedDate')
    .orderBy('number')
    .limit(1)
    .executeTakeFirst();

// Joining '' to a date keeps the list off the index of dates, from which it would read and sort the whole range.
const unindexed = (column) => sql`${sql.ref(column)} || ''`;

/** The condition for jobs whose dates touch a range, with bounds that keep the list from reading history. */
export async function touchingDates(db, businessId, { from, to }) {
  const jobs = db.selectFrom('jobs').where('businessId', '=', businessId);
  const touches = (job, dateOf) =>
    job.and([
      ...(from ? [job(dateOf('jobs.pickupDate'), '>=', from)] : []),
      ...(to ? [job(dateOf('jobs.dropDate'), '<=', to)] : []),
    ]);

  const { longest } = await jobs.select(({ fn }) => fn.max('rentalDays').as('longest')).executeTakeFirst();
  const sample = jobs
    .select('number')
    .where((job) => touches(job, sql.ref))
    .$if(Boolean(to), (query) => query.where('pickupDate', '<=', addDays(to, longest ?? 0)))
    .orderBy('pickupDate')
    .limit(WIDE);
  const { first, last, count } = await db
    .selectFrom(sample.as('sample'))
    .select(({ fn }) => [fn.min('number').as('first'), fn.max('number').as('last')])
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirst();

  const within =
    (...bounds) =>
    (job) =>
      job.and([...bounds.map((bound) => job('jobs.number', ...bound)), touches(job, unindexed)]);
  if (count < WIDE) return within(['>=', first ?? 0], ['<=', last ?? 0]);
  const tooLate = to && (await firstBookedAfter(jobs, to));
  return tooLate ? within(['<', tooLate.number]) : within();
}
