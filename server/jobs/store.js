// A change opens a job, edits it and its lists as plain objects, and saves it. Saving writes what differs,
// works out every column that follows from others, keeps the job's timers, and tells whoever is watching.
import { daysBetween } from '#domain/dates.js';
import { nextStopDate, stateOf } from '#domain/job-status.js';
import { billed, paidCents, paymentStateOf } from '#domain/ledger.js';
import { quoteRental } from '#domain/quote.js';
import { notFound } from '#domain/refusal.js';
import { searchableText } from '#domain/text.js';
import { insertRow, updateRow } from '../db/rows.js';
import { reindex } from '../search/terms.js';
import { loadJobRecord } from './queries.js';
import { syncTimers, timersOf } from './timers.js';

const LISTS = {
  invoices: 'invoices',
  payments: 'payments',
  fees: 'fees',
  alerts: 'alerts',
  events: 'jobEvents',
};
const JOINED = [
  'containerCode',
  'driverName',
  'customerUserId',
  'customerEmail',
  'cardBrand',
  'cardLast4',
  'swapOf',
  'swap',
];
const NOT_COLUMNS = new Set([...Object.keys(LISTS), ...JOINED]);

const openedBy = new WeakMap();
const lastSaved = new WeakMap();
const firstSeen = new WeakMap();

function jobsOpenIn({ db }) {
  if (!openedBy.has(db)) openedBy.set(db, new Map());
  return openedBy.get(db);
}

/** The jobs that this transaction has opened. */
export const openedJobs = (work) => [...jobsOpenIn(work).values()];

/** An item of a job's lists as it was when the job was opened, or undefined if it is new. */
export const asOpened = (item) => firstSeen.get(item);

function rowOf(job) {
  const row = {};
  for (const name of Object.keys(job)) {
    const value = job[name];
    if (!NOT_COLUMNS.has(name))
      row[name] = value && typeof value === 'object' ? JSON.stringify(value) : value;
  }
  return row;
}

export async function openJob(work, id) {
  const open = jobsOpenIn(work);
  if (open.has(id)) return open.get(id);
  const job = await loadJobRecord(work, id);
  if (!job) throw notFound();
  lastSaved.set(job, { row: rowOf(job), timers: timersOf(job, work.business) });
  for (const item of Object.keys(LISTS).flatMap((list) => job[list])) {
    firstSeen.set(item, { ...item });
    lastSaved.set(item, firstSeen.get(item));
  }
  open.set(id, job);
  return job;
}

export function startJob(work, fields) {
  const job = { invoices: [], payments: [], fees: [], alerts: [], events: [], ...fields };
  jobsOpenIn(work).set(job.id, job);
  return job;
}

const jobSearchText = (job) => searchableText(job.number, job.customerName, job.contactPhone, job.address);

function derivedColumns(job, { now, today }) {
  const paid = paidCents(job);
  const balanceCents = billed(job) - paid;
  const extrasCents = job.overageCents + job.lateCents + job.feesCents;
  return {
    state: stateOf(job.status),
    nextStopDate: nextStopDate(job),
    rentalDays: daysBetween(job.dropDate, job.pickupDate),
    finalCents: job.status === 'completed' ? job.quoteCents + extrasCents : null,
    totalCents: job.status === 'requested' ? quoteRental(job).totalCents : billed(job),
    paidCents: paid,
    balanceCents,
    balanceSince: balanceCents > 0 ? (job.balanceSince ?? today) : null,
    paymentState: paymentStateOf(job),
    searchText: jobSearchText(job),
    version: job.version + 1,
    updatedAt: now,
  };
}

async function writeRow(db, table, row, before) {
  if (!before) return insertRow(db, table, row);
  const changed = Object.keys(row).filter((name) => row[name] !== before[name]);
  if (changed.length === 0) return undefined;
  return updateRow(db, table, row.id, Object.fromEntries(changed.map((name) => [name, row[name]])));
}

function announce(work, job, before = {}) {
  const changed = (...names) => names.some((name) => job[name] !== before[name]);
  const both = (name) => [job[name], before[name]].filter(Boolean);
  const formerDriverId = (changed('driverId') && before.driverId) || undefined;
  work.emit({ type: 'job.updated', jobId: job.id, formerDriverId });
  if (changed('status', 'containerId', 'stranded', 'address', 'lat', 'lng')) {
    for (const containerId of both('containerId')) work.emit({ type: 'container.updated', containerId });
  }
  if (changed('status', 'driverId', 'nextStopDate')) {
    for (const userId of both('driverId')) work.emit({ type: 'driver.status', userId });
  }
}

/** Saves a job that `openJob` or `startJob` gave. */
export async function saveJob(work, job, changes) {
  Object.assign(job, changes);
  Object.assign(job, derivedColumns(job, work));
  const before = lastSaved.get(job);
  const saved = { row: rowOf(job), timers: timersOf(job, work.business) };
  await writeRow(work.db, 'jobs', saved.row, before?.row);
  await reindex(work.db, 'jobs', job, before?.row.searchText);
  lastSaved.set(job, saved);
  for (const [list, table] of Object.entries(LISTS)) {
    for (const item of job[list]) {
      await writeRow(work.db, table, item, lastSaved.get(item));
      lastSaved.set(item, { ...item });
    }
  }
  await syncTimers(work, job, saved.timers, before?.timers);
  announce(work, job, before?.row);
  return job;
}

/** Corrects who a finished job was for, without loading all that belongs to it. `row` is its row in jobs. */
export async function relabelJob({ db }, row, changes) {
  const columns = { ...changes, searchText: jobSearchText({ ...row, ...changes }), version: row.version + 1 };
  await updateRow(db, 'jobs', row.id, columns);
  await reindex(db, 'jobs', { ...row, ...columns }, row.searchText);
}

/** The next of a business's numbers. A refused change rolls it back, so they run without gaps. */
export async function nextNumber({ db, business }, counter) {
  business[counter] += 1;
  await updateRow(db, 'businesses', business.id, { [counter]: business[counter] });
  return business[counter];
}
