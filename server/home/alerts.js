// What needs the office. Each query reads an index of open work or of recent days, never the whole history.
import { sql } from 'kysely';
import { jobsToWarnOf } from '#domain/availability.js';
import { addDays } from '#domain/dates.js';
import { lateDays } from '#domain/final-bill.js';
import { loadHolds } from '../booking/holds.js';
import { precompile } from '../db/precompile.js';
import { VIEW_FILTERS } from '../jobs/filters.js';

const ITEMS_SHOWN = 20;
const WEIGHT_AWAITED_DAYS = 14;

const MOST_URGENT_FIRST = [
  'problem',
  'stranded',
  'conflict',
  'unconfirmed',
  'at_risk',
  'overdue',
  'payment_failed',
  'driver_removed',
  'unassigned',
  'pin_far',
  'fee_reported',
  'weight_heavy',
  'weight_missing',
  'refund_due',
  'balance_due',
];

const JOB = ['jobs.id as jobId', 'jobs.number', 'jobs.customerName'];

const fromJobs = (narrow) =>
  precompile((db, slot) =>
    narrow(db.selectFrom('jobs').select(JOB).where('businessId', '=', slot('businessId')), slot),
  );

const fromJoined = (table, narrow) =>
  precompile((db, slot) =>
    narrow(
      db
        .selectFrom(table)
        .innerJoin('jobs', 'jobs.id', `${table}.jobId`)
        .select([...JOB, `${table}.id as key`])
        .where(`${table}.businessId`, '=', slot('businessId'))
        .orderBy(`${table}.at`),
    ),
  );

const inView = (view, slot) => (job) => VIEW_FILTERS[view](job, slot('today'));

const selectStored = fromJoined('alerts', (alerts) =>
  alerts.select(['kind', 'reason', 'note']).where(sql`"resolvedAt" is null`),
);

const selectFees = fromJoined('fees', (fees) =>
  fees.select(['label', 'cents']).where('fees.state', '=', 'reported'),
);

const selectUnassigned = fromJobs((jobs, slot) =>
  jobs.select(['status', 'nextStopDate as date']).where(inView('unassigned', slot)),
);

const selectOverdue = fromJobs((jobs, slot) =>
  jobs
    .select(['nextStopDate as date', 'dropDate', 'pickupDate', 'pickupRequestedDate', 'deliveredDate'])
    .select(['swapDate', 'lateDaysWaived', 'prices'])
    .where(inView('due_pickup', slot))
    .where('nextStopDate', '<', slot('today')),
);

const selectFailed = fromJobs((jobs, slot) =>
  jobs.select('totalCents as cents').where(inView('new', slot)).where('paymentState', '=', 'failed'),
);

const selectUnsettled = fromJobs((jobs) =>
  jobs.select(['balanceCents as cents', 'balanceSince as date']).where(sql`"balanceCents" <> 0`),
);

const selectHeavy = fromJobs((jobs) => jobs.select('pounds').where(sql`"weightPending" = 1`));

const selectUnweighed = fromJobs((jobs, slot) =>
  jobs
    .select(['pickedUpDate as date', 'prices'])
    .where('pickedUpDate', '>=', slot('since'))
    .where('pounds', 'is', null),
);

const about = ({ jobId, number, customerName, date }) => ({ jobId, number, customerName, date });

async function bookingsAtRisk(scope) {
  const holds = await loadHolds(scope);
  return [...new Set(holds.jobs.map(({ sizeId }) => sizeId))]
    .flatMap((sizeId) => {
      const { containerIds, jobs } = holds.ofSize(sizeId);
      return jobsToWarnOf(containerIds.length, jobs, scope.today);
    })
    .map((job) => about({ ...job, jobId: job.id, date: job.dropDate }));
}

async function itemsByKind(scope) {
  const { db, business, today } = scope;
  const load = (select) =>
    select(db, { businessId: business.id, today, since: addDays(today, -WEIGHT_AWAITED_DAYS) });
  const withPrices = (job) => ({ ...job, prices: JSON.parse(job.prices) });
  const unsettled = await load(selectUnsettled);
  const items = {
    at_risk: await bookingsAtRisk(scope),
    overdue: (await load(selectOverdue)).map((job) => ({
      ...about(job),
      lateDays: lateDays(withPrices(job), today),
    })),
    payment_failed: await load(selectFailed),
    unassigned: await load(selectUnassigned),
    fee_reported: await load(selectFees),
    weight_heavy: await load(selectHeavy),
    // A flat-rate load has nothing to wait for.
    weight_missing: (await load(selectUnweighed))
      .filter((job) => withPrices(job).prices.overagePerTonCents > 0)
      .map(about),
    refund_due: unsettled.filter(({ cents }) => cents < 0).map((job) => ({ ...job, cents: -job.cents })),
    balance_due: unsettled.filter(({ cents }) => cents > 0),
  };
  for (const { kind, ...item } of await load(selectStored)) (items[kind] ??= []).push(item);
  return items;
}

const oldestFirst = (one, other) =>
  one.date === other.date ? one.number - other.number : one.date < other.date ? -1 : 1;

/** `{kind, count, items}` for each kind that has any. */
export async function listAlerts(scope) {
  const items = await itemsByKind(scope);
  return MOST_URGENT_FIRST.filter((kind) => items[kind]?.length > 0).map((kind) => ({
    kind,
    count: items[kind].length,
    items: items[kind]
      .sort(oldestFirst)
      .slice(0, ITEMS_SHOWN)
      .map((item) => ({ key: item.jobId, ...item })),
  }));
}
