// Taking a container out of service or out of its size, and putting it back.
import { randomUUID } from 'node:crypto';
import { holdOf, jobsAtRisk } from '#domain/availability.js';
import { conflict } from '#domain/refusal.js';
import { loadHolds } from '../booking/holds.js';
import { reserveContainer } from '../jobs/reservations.js';
import { openJob, saveJob } from '../jobs/store.js';
import { currentJob } from './views.js';

const NUMBERS_IN_MESSAGE = 10;

const byDropDate = (one, other) => one.dropDate.localeCompare(other.dropDate) || one.number - other.number;

export function refuseIfNeeded({ today }, { container, jobs }, next) {
  function refuse(code, field, job) {
    if (job)
      throw conflict(code, {
        field,
        params: { code: container.code, number: job.number },
        details: { jobId: job.id },
      });
  }
  const becomes = (state) => next.manualState === state && container.manualState !== state;
  if (becomes('retired')) refuse('container_retire_blocked', 'state', currentJob(jobs));
  if (next.sizeId !== container.sizeId) refuse('container_resize_blocked', 'sizeId', currentJob(jobs));
  if (becomes('maintenance')) {
    refuse(
      'container_not_in_yard',
      'state',
      jobs.find((job) => holdOf(job, today).fixed),
    );
  }
}

export async function refuseIfShort(work, container, next) {
  const leavesItsSize = !container.manualState && (next.manualState || next.sizeId !== container.sizeId);
  if (!leavesItsSize) return;
  const { containerIds, jobs } = (await loadHolds(work)).ofSize(container.sizeId);
  const short = jobsAtRisk(containerIds.length - 1, jobs, work.today).sort(byDropDate);
  if (short.length === 0) return;
  const numbers = short.slice(0, NUMBERS_IN_MESSAGE).map(({ number }) => `#${number}`);
  throw conflict('container_leaves_short', {
    params: {
      code: container.code,
      count: short.length,
      numbers: numbers.join(', ') + (short.length > numbers.length ? ' …' : ''),
    },
    details: {
      jobs: short.map(({ id, number, customerName, dropDate, pickupDate }) => ({
        id,
        number,
        customerName,
        dropDate,
        pickupDate,
      })),
    },
  });
}

/** Keeps the history that utilisation is measured against. */
export async function recordOutage({ db, business, today }, container, next) {
  if (!container.manualState && next.manualState) {
    const outage = { id: randomUUID(), businessId: business.id, containerId: container.id, fromDate: today };
    await db.insertInto('outages').values(outage).execute();
  } else if (container.manualState && !next.manualState) {
    await db
      .updateTable('outages')
      .set({ untilDate: today })
      .where('businessId', '=', business.id)
      .where('containerId', '=', container.id)
      .where('untilDate', 'is', null)
      .execute();
  }
}

/** Moves reservations off containers that are out of service. One with nowhere to go waits for the next change. */
export async function moveReservations(work, sizeId) {
  const { containerIds, jobs } = (await loadHolds(work)).ofSize(sizeId);
  const stuck = jobs.filter(
    (job) => job.containerId && !containerIds.includes(job.containerId) && !holdOf(job, work.today).fixed,
  );
  for (const { id } of stuck.sort(byDropDate)) {
    const job = await openJob(work, id);
    if (await reserveContainer(work, job)) await saveJob(work, job);
  }
}
