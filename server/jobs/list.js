import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { POUNDS_PER_TON } from '#domain/weight.js';
import { isAmong, jsonText } from '../db/dialect.js';
import { precompile } from '../db/precompile.js';
import { hasWords, planSearch } from '../search/terms.js';
import { touchingDates } from './date-filter.js';
import { VIEW_FILTERS } from './filters.js';
import { finishSummary, summaryColumns } from './present.js';
import { jobsWithNames } from './queries.js';

const EMPTY_PAGE = JSON.stringify({ items: [], nextCursor: null });

const COMPARISONS = {
  businessId: ['jobs.businessId', '='],
  state: ['jobs.state', '='],
  driverId: ['jobs.driverId', '='],
  zoneId: ['jobs.zoneId', '='],
  cursor: ['jobs.number', '<'],
};

// The database writes a page's JSON in a third of the time that building objects and serialising them takes.
const summaryJson = (db, role) =>
  jsonText(db, {
    ...Object.fromEntries(summaryColumns(role).map((column) => [column, sql.ref(`jobs.${column}`)])),
    containerCode: sql.ref('containers.code'),
    driverName: sql.ref('drivers.name'),
    tons: sql`"jobs"."pounds" / ${sql.raw(POUNDS_PER_TON.toFixed(1))}`,
  });

const summaries = (db, role) =>
  jobsWithNames(db)
    .clearSelect()
    .select(['jobs.number', summaryJson(db, role).as('json')]);

function pageOf(jobs, { view, compared }, valueOf) {
  let query = jobs;
  for (const name of compared) query = query.where(...COMPARISONS[name], valueOf(name));
  if (view) query = query.where((job) => VIEW_FILTERS[view](job, valueOf('today')));
  return query.orderBy('jobs.number', 'desc').limit(valueOf('limit'));
}

const plainQueries = new LRUCache({
  max: 500,
  memoMethod(text) {
    const shape = JSON.parse(text);
    return precompile((db, slot) => pageOf(summaries(db, shape.role), shape, slot), { keepPlan: false });
  },
});

/** The page is picked first, since its matches may need sorting, and JSON would be written for them all. */
function selectNarrowed(db, shape, values, conditions) {
  const matching = db
    .selectFrom('jobs')
    .select('jobs.id')
    .where((job) => job.and(conditions.map((condition) => condition(job))));
  const ids = pageOf(matching, shape, (name) => values[name]);
  return summaries(db, shape.role)
    .where(isAmong(db, 'jobs.id', ids))
    .orderBy('jobs.number', 'desc')
    .execute();
}

/** The ids of one person's records in a business, given their user id or the id of one record. */
export async function customerRecordIds(db, businessId, { userId, customerId }) {
  const records = db.selectFrom('customers').select(['id', 'userId']).where('businessId', '=', businessId);
  const owner = userId ?? (await records.where('id', '=', customerId).executeTakeFirst())?.userId;
  if (!owner) return [customerId];
  return (await records.where('userId', '=', owner).execute()).map(({ id }) => id);
}

/** The filters that first need a look-up of their own. */
async function lookUpConditions(db, { role, userId, businessId }, { q, state, from, to, customerId }) {
  const conditions = [];
  if (role === 'customer' || customerId) {
    const ids = await customerRecordIds(db, businessId, role === 'customer' ? { userId } : { customerId });
    conditions.push((job) => (ids.length > 0 ? job('jobs.customerId', 'in', ids) : job.lit(false)));
  }
  // Open jobs are few, and the index of words is mostly history.
  if (q && state === 'open') conditions.push(hasWords('jobs', q));
  else if (q) conditions.push((await planSearch(db, 'jobs', businessId, q)).narrow);
  if (from || to) conditions.push(await touchingDates(db, businessId, { from, to }));
  return conditions;
}

/** A page of the jobs that the actor may see, newest first, as JSON text. */
export async function jobsPageJson({ db, actor, today }, { view, limit, ...filters }) {
  const { role, userId, businessId } = actor;
  if (role === 'driver' && view === 'unpaid') return EMPTY_PAGE;
  const values = { ...filters, businessId, today, limit: limit + 1 };
  if (role === 'driver') values.driverId = userId;

  const shape = {
    role,
    view,
    compared: Object.keys(COMPARISONS).filter((name) => values[name] !== undefined),
  };
  const conditions = await lookUpConditions(db, actor, filters);
  const rows = await (conditions.length === 0
    ? plainQueries.memo(JSON.stringify(shape))(db, values)
    : selectNarrowed(db, shape, values, conditions));

  const page = rows.slice(0, limit);
  const items = page.map(({ json }) =>
    role === 'customer' ? JSON.stringify(finishSummary(JSON.parse(json), role)) : json,
  );
  const nextCursor = rows.length > limit ? String(page.at(-1).number) : null;
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

export const listJobs = async (scope, query) => JSON.parse(await jobsPageJson(scope, query));
