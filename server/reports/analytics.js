import { setImmediate as letOthersRun } from 'node:timers/promises';
import { instantAt } from '#domain/business-time.js';
import { addDays, eachDay } from '#domain/dates.js';
import { sumOf } from '#domain/money.js';
import { splitRange, weeksOf } from '#domain/report-ranges.js';
import { jobsBooked } from './jobs-csv.js';
import { revenueByDay } from './revenue.js';
import { fleetUse, rentalsEnded } from './utilisation.js';

// SQLite answers on the server's own thread, so a long range is read in parts, with other requests between.
const DAYS_AT_A_TIME = 31;
const RECENT_EVENTS = 10;

async function readInParts(scope, range, read) {
  const parts = [];
  for (const part of splitRange(range, DAYS_AT_A_TIME)) {
    parts.push(await read(scope, part));
    await letOthersRun();
  }
  return parts.flat();
}

const ordersByDay = (scope, part) =>
  jobsBooked(scope, part)
    .select(['bookedDate as date', (row) => row.fn.countAll().as('count')])
    .groupBy('bookedDate')
    .execute();

async function recentActivity({ db, business }, { from, to }, t) {
  const startOf = (day) => instantAt(business.timezone, day, '00:00');
  const events = await db
    .selectFrom('jobEvents')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .leftJoin('users', 'users.id', 'actorId')
    .select(['jobEvents.id', 'jobId', 'number as jobNumber', 'customerName', 'users.name as actorName'])
    .select(['kind', 'params', 'fromStatus', 'toStatus', 'at'])
    .where('jobEvents.businessId', '=', business.id)
    .where('at', '>=', startOf(from))
    .where('at', '<', startOf(addDays(to, 1)))
    .orderBy('at', 'desc')
    .orderBy('position', 'desc')
    .limit(RECENT_EVENTS)
    .execute();
  return events.map(({ params, ...event }) => ({
    ...event,
    text: t(`event.${event.kind}`, JSON.parse(params) ?? undefined),
  }));
}

const lookUp = (rows, key) => {
  const byDate = new Map(rows.map((row) => [row.date, row[key]]));
  return (date) => byDate.get(date) ?? 0;
};

export async function analytics(scope, range, t) {
  const orders = await readInParts(scope, range, ordersByDay);
  const revenue = await readInParts(scope, range, (_, part) => revenueByDay(scope, part.from, part.to));
  const ordersOn = lookUp(orders, 'count');
  const revenueOn = lookUp(revenue, 'cents');
  return {
    ...range,
    orders: sumOf(orders, 'count'),
    revenueCents: sumOf(revenue, 'cents'),
    ordersByDay: eachDay(range.from, range.to).map((date) => ({ date, orders: ordersOn(date) })),
    revenueByWeek: weeksOf(range).map((week) => ({
      ...week,
      revenueCents: eachDay(week.from, week.to).reduce((sum, date) => sum + revenueOn(date), 0),
    })),
    ...(await fleetUse(scope, range, await readInParts(scope, range, rentalsEnded))),
    activity: await recentActivity(scope, range, t),
  };
}
