import { sql } from 'kysely';
import { notFound } from '#domain/refusal.js';
import { isStaff } from '#domain/roles.js';
import { precompile, precompileTogether } from '../db/precompile.js';

export const jobsWithNames = (db) =>
  db
    .selectFrom('jobs')
    .leftJoin('containers', 'containers.id', 'jobs.containerId')
    .leftJoin('users as drivers', 'drivers.id', 'jobs.driverId')
    .select(['containers.code as containerCode', 'drivers.name as driverName']);

/** The jobs that hold a container. These words match the partial index jobs_holding. */
export const HOLDING = sql`("state" = 'open' or "stranded" = 1)`;

const jobRow = (db, slot) =>
  jobsWithNames(db)
    .leftJoin('customers', (join) =>
      join
        .onRef('customers.businessId', '=', 'jobs.businessId')
        .onRef('customers.id', '=', 'jobs.customerId'),
    )
    .leftJoin('cards', 'cards.id', 'jobs.cardId')
    .selectAll('jobs')
    .select(['customers.userId as customerUserId', 'customers.email as customerEmail'])
    .select(['cards.brand as cardBrand', 'cards.last4 as cardLast4'])
    .where('jobs.id', '=', slot('id'))
    .where('jobs.businessId', '=', slot('businessId'));

const listOfJob = (table, order) => (db, slot) =>
  db.selectFrom(table).selectAll(table).where('jobId', '=', slot('id')).orderBy(order);

const selectJob = precompile(jobRow);

const selectRecord = precompileTogether({
  jobs: jobRow,
  invoices: listOfJob('invoices', 'position'),
  payments: listOfJob('payments', 'position'),
  fees: listOfJob('fees', 'at'),
  alerts: listOfJob('alerts', 'at'),
  events: (db, slot) =>
    listOfJob('jobEvents', 'position')(db, slot)
      .leftJoin('users', 'users.id', 'jobEvents.actorId')
      .select('users.name as actorName'),
});

const selectLinked = (column) =>
  precompile((db, slot) =>
    db
      .selectFrom('jobs')
      .leftJoin('containers', 'containers.id', 'jobs.containerId')
      .select(['jobs.id', 'number', 'status', 'dropDate', 'containers.code as containerCode'])
      .where(`jobs.${column}`, '=', slot('id'))
      .orderBy('number', 'desc')
      .limit(sql.lit(1)),
  );

const selectReplaced = selectLinked('id');
const selectReplacement = selectLinked('swapOfId');

/** A job's row with its names, and none of its lists. */
export async function loadJobRow({ db, business }, id) {
  const [row] = await selectJob(db, { id, businessId: business.id });
  return row;
}

/** A job with all that belongs to it, or undefined. */
export async function loadJobRecord({ db, business }, id) {
  const { jobs, ...lists } = await selectRecord(db, { id, businessId: business.id });
  if (jobs.length === 0) return undefined;
  const job = Object.assign(jobs[0], lists);
  job.prices = JSON.parse(job.prices);
  job.discounts = JSON.parse(job.discounts);
  job.terms = JSON.parse(job.terms);
  job.swapOf = job.swapOfId && (await selectReplaced(db, { id: job.swapOfId }))[0];
  job.swap = job.swapDate && (await selectReplacement(db, job))[0];
  return job;
}

export function maySee(job, { role, userId }) {
  if (isStaff(role)) return true;
  return userId === (role === 'driver' ? job.driverId : job.customerUserId);
}

/** The whole job, if the scope's actor may see it. */
export async function findVisibleJob(scope, id) {
  const job = await loadJobRecord(scope, id);
  return job && maySee(job, scope.actor) ? job : undefined;
}

export async function requireVisibleJob(scope, id) {
  const job = await findVisibleJob(scope, id);
  if (!job) throw notFound();
  return job;
}
