import { addDays } from '#domain/dates.js';

/** The condition for jobs whose dates touch a range, with bounds that keep the list from reading history. */
export async function touchingDates(db, businessId, { from, to }) {
  const jobs = db.selectFrom('jobs').where('businessId', '=', businessId);
  const touches = (job) =>
    job.and([
      ...(from ? [job('jobs.pickupDate', '>=', from)] : []),
      ...(to ? [job('jobs.dropDate', '<=', to)] : []),
    ]);

  const { longest } = await jobs.select(({ fn }) => fn.max('rentalDays').as('longest')).executeTakeFirst();
  const { first, last } = await jobs
    .select(({ fn }) => [fn.min('number').as('first'), fn.max('number').as('last')])
    .where(touches)
    .$if(Boolean(to), (query) => query.where('pickupDate', '<=', addDays(to, longest ?? 0)))
    .executeTakeFirst();
  return (job) => job.and([job.between('jobs.number', first ?? 0, last ?? 0), touches(job)]);
}
