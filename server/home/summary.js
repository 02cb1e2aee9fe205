import { precompile } from '../db/precompile.js';
import { VIEW_FILTERS } from '../jobs/filters.js';
import { listJobs } from '../jobs/list.js';
import { driverStatus } from '../people/drivers.js';
import { revenueBetween } from '../reports/revenue.js';
import { listAlerts } from './alerts.js';

const COUNTED_VIEWS = ['new', 'scheduled', 'on_site', 'due_pickup'];
const REQUESTS_SHOWN = 3;

const selectCounts = precompile((db, slot) =>
  db
    .selectFrom('jobs')
    .select((job) =>
      COUNTED_VIEWS.map((view) =>
        job.fn
          .countAll()
          .filterWhere(VIEW_FILTERS[view](job, slot('today')))
          .as(view),
      ),
    )
    .where('businessId', '=', slot('businessId'))
    .where('state', '=', 'open'),
);

export async function describeHome(scope) {
  const { db, business, today, actor } = scope;
  const [counts] = await selectCounts(db, { businessId: business.id, today });
  return {
    today,
    booked: (await listJobs(scope, { limit: 1 })).items.length > 0,
    counts,
    revenue: {
      todayCents: await revenueBetween(scope, today, today),
      monthCents: await revenueBetween(scope, `${today.slice(0, 8)}01`, today),
    },
    ownStops: (await driverStatus(scope, actor.userId)).stops,
    requests: (await listJobs(scope, { view: 'new', limit: REQUESTS_SHOWN })).items,
    alerts: await listAlerts(scope),
  };
}
