// The steps of a stop. Each counts at the time the driver made it, which may be long before it arrives.
import { shortageRefusal } from '#domain/booking-dates.js';
import { dayIn } from '#domain/business-time.js';
import { addDays } from '#domain/dates.js';
import { isOut, STEP_BACK } from '#domain/job-status.js';
import { conflict } from '#domain/refusal.js';
import { firstName } from '#domain/text.js';
import { billFinal } from '../billing/rebill.js';
import { loadHolds } from '../booking/holds.js';
import { notify } from '../notifications/notify.js';
import { assignDriver } from './assign.js';
import { findContainerFor, reserveContainer } from './reservations.js';
import { openJob, saveJob } from './store.js';
import { attachPhoto, countedTime, raiseAlert, resolveAlerts, setStatus } from './timeline.js';
import { noteWeight } from './weight.js';

async function takeStep(work, job, status, { at, photoId, note }, { kind, params } = {}) {
  const counted = countedTime(work, job, at);
  await attachPhoto(work, job, photoId);
  setStatus(work, job, status, { kind, params, at: counted, photoId, note });
  return { at: counted, day: dayIn(work.business.timezone, counted) };
}

export async function depart(work, job, body) {
  const isDrop = body.status === 'en_route_drop';
  if (isDrop) {
    // Leaving ahead of the drop day takes a container for days that nobody had set aside.
    const { freeOn } = (await loadHolds(work, job.sizeId)).ofSize(job.sizeId, job.id);
    const shortage = shortageRefusal(work.today, addDays(job.dropDate, -1), undefined, {
      freeOn,
      sizeLabel: job.sizeLabel,
    });
    if (shortage) throw conflict('too_early', { params: shortage.params });
  }
  if (!job.driverId) await assignDriver(work, job, work.actor.userId);
  await takeStep(work, job, body.status, body);
  // The reserved container may still be out on an overdue job.
  if (isDrop) await reserveContainer(work, job);
  const { name } = await work.db
    .selectFrom('users')
    .select('name')
    .where('id', '=', job.driverId)
    .executeTakeFirst();
  await notify(work, job, 'customer', body.status, { name: firstName(name) });
}

async function finishPickup(work, job, { at, day }, load) {
  Object.assign(job, { pickedUpDate: day, stopOrder: null });
  resolveAlerts(work, job, 'problem', 'driver_removed', 'pin_far');
  await noteWeight(work, job, {
    tons: load.tons,
    pounds: load.pounds,
    ticketPhotoId: load.ticketPhotoId,
    at,
  });
  await notify(work, job, 'customer', 'completed');
  await billFinal(work, job);
}

export async function complete(work, job, body) {
  await finishPickup(work, job, await takeStep(work, job, 'completed', body), body);
}

/** The load weighed at a swap is the old job's. */
async function takeAwayReplaced(work, swap, body) {
  const replaced = await openJob(work, swap.swapOfId);
  const { tons, pounds, ticketPhotoId } = body;
  if (replaced.state === 'open') {
    replaced.driverId = swap.driverId;
    const step = await takeStep(
      work,
      replaced,
      'completed',
      { at: body.at },
      { kind: 'swapped', params: { number: swap.number } },
    );
    await finishPickup(work, replaced, step, body);
  } else {
    await noteWeight(work, replaced, { tons, pounds, ticketPhotoId });
    await billFinal(work, replaced);
  }
  await saveJob(work, replaced);
}

/** The jobs other than this one that name a container. */
export async function rivalsFor(work, job, containerId) {
  return (await loadHolds(work, job.sizeId)).jobs.filter(
    (other) => other.containerId === containerId && other.id !== job.id,
  );
}

export async function deliver(work, job, body) {
  const container = await findContainerFor(work, job, body.containerId ?? job.containerId);
  const rivals = await rivalsFor(work, job, container.id);
  const params = { code: container.code };
  if (rivals.some(isOut)) throw conflict('container_elsewhere', { field: 'containerId', params });
  if (container.manualState === 'retired')
    throw conflict('container_out_of_service', { field: 'containerId', params });

  const { day } = await takeStep(work, job, 'on_site', body, { params });
  resolveAlerts(work, job, 'problem', 'pin_far');
  await saveJob(work, job, { containerId: container.id, deliveredDate: day, stopOrder: null });
  if (job.swapOfId) await takeAwayReplaced(work, job, body);
  await moveRivals(work, rivals);
  await notify(work, job, 'customer', 'on_site');
}

/** Finds other containers, where there are any, for jobs that were counting on one that is now out. */
export async function moveRivals(work, rivals) {
  for (const { id } of rivals) {
    const rival = await openJob(work, id);
    const before = rival.containerId;
    await reserveContainer(work, rival);
    if (rival.containerId !== before) await saveJob(work, rival);
  }
}

export async function reportProblem(work, job, body) {
  const params = { context: body.reason };
  await takeStep(work, job, STEP_BACK[job.status] ?? job.status, body, { kind: 'problem', params });
  raiseAlert(work, job, 'problem', body.note, body.reason);
  await notify(work, job, 'staff', 'problem');
}
