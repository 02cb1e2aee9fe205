import { sql } from 'kysely';
import { addDays } from '#domain/dates.js';
import { isEnRoute, ON_SITE } from '#domain/job-status.js';
import { notFound } from '#domain/refusal.js';
import { isStaff } from '#domain/roles.js';
import { DAYS_TO_WEIGH } from '#domain/route.js';
import { precompile } from '../db/precompile.js';
import { finishSummary, summaryColumns } from '../jobs/present.js';
import { HOLDING, jobsWithNames } from '../jobs/queries.js';
import { findCrewMember } from '../people/crew.js';

const MAX_LOADS = 50;

// Staff get the driver's view too, since a route is kept on the phone.
const driverViews = (db, slot) =>
  jobsWithNames(db)
    .select(summaryColumns('driver').map((column) => `jobs.${column}`))
    .where('jobs.businessId', '=', slot('businessId'));

const selectOpen = precompile((db, slot) =>
  driverViews(db, slot).where('jobs.driverId', '=', slot('driverId')).where('jobs.state', '=', 'open'),
);

const selectProblems = precompile((db, slot) =>
  db
    .selectFrom('alerts')
    .select(['jobId', 'reason'])
    .where('businessId', '=', slot('businessId'))
    .where(sql`"resolvedAt" is null`)
    .where('kind', '=', 'problem')
    .orderBy('at'),
);

const selectLoads = precompile((db, slot) =>
  driverViews(db, slot)
    .where('jobs.pickedUpDate', '>=', slot('since'))
    // An expression, so that the index of pickup dates is used and not the one of the driver's whole history.
    .where(sql`coalesce("jobs"."driverId", '')`, '=', slot('driverId'))
    .where((job) => job.or([job('jobs.pounds', 'is', null), job('jobs.pickedUpDate', '=', slot('today'))]))
    .orderBy('jobs.pickedUpDate', 'desc')
    .limit(MAX_LOADS),
);

const selectCodes = precompile((db, slot) =>
  db
    .selectFrom('containers')
    .select(['id', 'sizeId', 'code'])
    .where('businessId', '=', slot('businessId'))
    .where(sql`coalesce("manualState", '')`, '<>', 'retired'),
);

const selectOut = precompile((db, slot) =>
  db
    .selectFrom('jobs')
    .select('containerId')
    .where('businessId', '=', slot('businessId'))
    .where(HOLDING)
    .where((job) => job.or([job('status', 'in', ON_SITE), job('stranded', '=', 1)])),
);

function linkedJobs(db, column, ids) {
  if (ids.length === 0) return [];
  return db
    .selectFrom('jobs')
    .leftJoin('containers', 'containers.id', 'jobs.containerId')
    .select(['jobs.id', 'number', 'status', 'state', 'swapOfId', 'containers.code as containerCode'])
    .where(`jobs.${column}`, 'in', ids)
    .execute();
}

/** The caller, or for staff anyone who drives: `{id, name}`. */
export async function findDriver(scope, driverId = scope.actor.userId) {
  const { actor } = scope;
  if (driverId !== actor.userId && !isStaff(actor.role)) throw notFound();
  const driver = await findCrewMember(scope, driverId);
  if (!driver) throw notFound();
  return driver;
}

/** A driver's open jobs, but for pickups that an accepted swap stands in for. */
export async function loadStops({ db, business }, driverId) {
  const jobs = await selectOpen(db, { businessId: business.id, driverId });
  const awaitingSwap = jobs.filter((job) => job.swapDate && !isEnRoute(job)).map(({ id }) => id);
  const swaps = await linkedJobs(db, 'swapOfId', awaitingSwap);
  const covered = swaps.filter(({ state, status }) => state === 'open' && status !== 'requested');
  const replaced = await linkedJobs(db, 'id', jobs.map(({ swapOfId }) => swapOfId).filter(Boolean));
  const problems = await selectProblems(db, { businessId: business.id });

  return jobs
    .filter(({ id }) => !covered.some(({ swapOfId }) => swapOfId === id))
    .map((job) => {
      job.swapOf = replaced.find(({ id }) => id === job.swapOfId) ?? null;
      job.problem = problems.findLast(({ jobId }) => jobId === job.id)?.reason ?? null;
      return finishSummary(job, 'driver');
    });
}

/** What a driver picked up today, and lately without a weight. */
export async function loadLoads({ db, business, today }, driverId) {
  const since = addDays(today, -DAYS_TO_WEIGH);
  const jobs = await selectLoads(db, { businessId: business.id, driverId, since, today });
  return jobs.map((job) => finishSummary(job, 'driver'));
}

/** The containers that a driver could drop. `out` ones are recorded as standing on a site. */
export async function loadContainerCodes({ db, business }) {
  const values = { businessId: business.id };
  const out = new Set((await selectOut(db, values)).map(({ containerId }) => containerId));
  return (await selectCodes(db, values)).map((container) => ({ ...container, out: out.has(container.id) }));
}
