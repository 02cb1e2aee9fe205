import { later } from '#domain/dates.js';
import { BEFORE_DROP, isEnRoute } from '#domain/job-status.js';
import { dayOfStop } from '#domain/route.js';
import { crewOf } from './crew.js';

const ACCEPTED_SWAP = BEFORE_DROP.filter((status) => status !== 'requested');

function assignedJobs({ db, business }) {
  return db
    .selectFrom('jobs')
    .select(['id', 'number', 'driverId', 'status', 'nextStopDate'])
    .select((row) =>
      row
        .selectFrom('jobs as swap')
        .select('swap.id')
        .whereRef('swap.swapOfId', '=', 'jobs.id')
        .where('swap.status', 'in', ACCEPTED_SWAP)
        .limit(1)
        .as('swapId'),
    )
    .where('businessId', '=', business.id)
    .where('state', '=', 'open');
}

function driverView(person, jobs, { date, today }) {
  const theirs = jobs.filter(({ driverId }) => driverId === person.userId);
  const underWay = theirs.find(isEnRoute);
  // An accepted swap stands in for the pickup that it replaces.
  const stops = theirs.filter((job) => isEnRoute(job) || !job.swapId);
  return {
    ...person,
    status: underWay ? 'en_route' : 'idle',
    jobId: underWay?.id ?? null,
    jobNumber: underWay?.number ?? null,
    stops: stops.filter((job) => dayOfStop(job, today) === later(date, today)).length,
    openJobs: theirs.length,
  };
}

/** Everyone who can drive, by name, with their count of stops on `date`. Today's include the overdue ones. */
export async function listDrivers(scope, date = scope.today) {
  const crew = await crewOf(scope).execute();
  const jobs = await assignedJobs(scope).execute();
  return crew
    .sort((one, other) => one.name.localeCompare(other.name))
    .map((person) => driverView(person, jobs, { date, today: scope.today }));
}

/** One item of today's list, or `{userId, removed: true}` for someone who is no longer crew. */
export async function driverStatus(scope, userId) {
  const person = await crewOf(scope).where('userId', '=', userId).executeTakeFirst();
  if (!person) return { userId, removed: true };
  const jobs = await assignedJobs(scope).where('driverId', '=', userId).execute();
  return driverView(person, jobs, { date: scope.today, today: scope.today });
}
