import { LRUCache } from 'lru-cache';
import { searchWords } from '#domain/text.js';
import { precompile } from '../db/precompile.js';
import { VIEW_FILTERS } from './filters.js';
import { finishSummary, summaryColumns } from './present.js';
import { jobsWithNames } from './queries.js';

const MAX_SEARCH_WORDS = 8;

const COMPARISONS = {
  businessId: ['jobs.businessId', '='],
  state: ['jobs.state', '='],
  from: ['jobs.pickupDate', '>='],
  to: ['jobs.dropDate', '<='],
  driverId: ['jobs.driverId', '='],
  zoneId: ['jobs.zoneId', '='],
  cursor: ['jobs.number', '<'],
};

const numbered = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix}${index}`);

function buildQuery({ role, view, compared, wordCount, customerCount }) {
  return precompile((db, slot) => {
    let query = jobsWithNames(db).select(summaryColumns(role).map((column) => `jobs.${column}`));
    for (const name of compared) query = query.where(...COMPARISONS[name], slot(name));
    for (const name of numbered('word', wordCount))
      query = query.where('jobs.searchText', 'like', slot(name));
    if (customerCount)
      query = query.where('jobs.customerId', 'in', numbered('customer', customerCount).map(slot));
    if (view) query = query.where((job) => VIEW_FILTERS[view](job, slot('today')));
    return query.orderBy('jobs.number', 'desc').limit(slot('limit'));
  });
}

const queriesByShape = new LRUCache({ max: 500, memoMethod: (shape) => buildQuery(JSON.parse(shape)) });

/** The ids of one person's records in a business, given their user id or the id of one record. */
export async function customerRecordIds(db, businessId, { userId, customerId }) {
  const records = db.selectFrom('customers').select(['id', 'userId']).where('businessId', '=', businessId);
  const owner = userId ?? (await records.where('id', '=', customerId).executeTakeFirst())?.userId;
  if (!owner) return [customerId];
  return (await records.where('userId', '=', owner).execute()).map(({ id }) => id);
}

async function customersToShow(db, { role, userId, businessId }, customerId) {
  if (role === 'customer') return customerRecordIds(db, businessId, { userId });
  return customerId && customerRecordIds(db, businessId, { customerId });
}

/** A page of the jobs that the actor may see, newest first. */
export async function listJobs({ db, actor, today }, { q, view, customerId, limit, ...filters }) {
  const { role, userId, businessId } = actor;
  const customerIds = await customersToShow(db, actor, customerId);
  if (customerIds?.length === 0 || (role === 'driver' && view === 'unpaid'))
    return { items: [], nextCursor: null };

  const values = { ...filters, businessId, today, limit: limit + 1 };
  if (role === 'driver') values.driverId = userId;
  const searched = q ? searchWords(q).slice(0, MAX_SEARCH_WORDS) : [];
  searched.forEach((word, index) => (values[`word${index}`] = `%${word}%`));
  customerIds?.forEach((id, index) => (values[`customer${index}`] = id));

  const compared = Object.keys(COMPARISONS).filter((name) => values[name] !== undefined);
  const shape = { role, view, compared, wordCount: searched.length, customerCount: customerIds?.length };
  const rows = await queriesByShape.memo(JSON.stringify(shape))(db, values);
  const items = rows.slice(0, limit).map((row) => finishSummary(row, role));
  return { items, nextCursor: rows.length > limit ? String(items.at(-1).number) : null };
}
