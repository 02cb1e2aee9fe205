import { sql } from 'kysely';
import { ON_SITE } from '#domain/job-status.js';

const open = (job, ...conditions) => job.and([job('jobs.state', '=', 'open'), ...conditions]);
const hasStatus = (job, statuses) => job('jobs.status', 'in', statuses);

/** The named lists of jobs, each as `(expressionBuilder, today) => condition`. Home counts by the same ones. */
export const VIEW_FILTERS = {
  new: (job) => open(job, hasStatus(job, ['requested'])),
  scheduled: (job) => open(job, hasStatus(job, ['accepted', 'scheduled', 'en_route_drop'])),
  on_site: (job) => open(job, hasStatus(job, ON_SITE)),
  due_pickup: (job, today) => open(job, hasStatus(job, ON_SITE), job('jobs.nextStopDate', '<=', today)),
  unassigned: (job) =>
    open(
      job,
      hasStatus(job, ['accepted', 'on_site']),
      job('jobs.driverId', 'is', null),
      job('jobs.swapDate', 'is', null),
    ),
  // The first half matches the partial index jobs_unsettled.
  unpaid: () => sql`("balanceCents" <> 0 and "balanceCents" > 0)`,
};
