import { isEnRoute, isOut, STEP_BACK, WITHOUT_DRIVER } from '#domain/job-status.js';
import { conflict, Refusal } from '#domain/refusal.js';
import { notify } from '../notifications/notify.js';
import { findCrewMember } from '../people/crew.js';
import { findContainerFor, reserveContainer } from './reservations.js';
import { openJob, saveJob } from './store.js';
import { raiseAlert, recordEvent, resolveAlerts, setStatus } from './timeline.js';

function takeDriverOff(work, job) {
  setStatus(work, job, WITHOUT_DRIVER[job.status] ?? job.status, { kind: 'driver_unassigned' });
  Object.assign(job, { driverId: null, stopOrder: null });
}

/** Takes a member who is leaving off all their open jobs, and alerts the staff to each. */
export async function unassignDriver(work, userId) {
  const rows = await work.db
    .selectFrom('jobs')
    .select('id')
    .where('businessId', '=', work.business.id)
    .where('driverId', '=', userId)
    .where('state', '=', 'open')
    .execute();
  for (const { id } of rows) {
    const job = await openJob(work, id);
    // They may have made the stop with no signal, and their phone can no longer say so.
    if (isEnRoute(job)) raiseAlert(work, job, 'unconfirmed', job.driverName);
    takeDriverOff(work, job);
    raiseAlert(work, job, 'driver_removed', job.driverName);
    await notify(work, job, 'staff', 'driver_removed');
    await saveJob(work, job);
  }
}

export async function assignDriver(work, job, driverId) {
  if (driverId === job.driverId) return;
  await notify(work, job, 'driver', 'stop_removed');
  if (!driverId) return takeDriverOff(work, job);

  const driver = await findCrewMember(work, driverId);
  if (!driver) throw new Refusal('driver_unknown', { field: 'driverId' });

  const isFirst = job.status === 'accepted';
  // A new driver has not set out yet.
  const status = isFirst ? 'scheduled' : (STEP_BACK[job.status] ?? job.status);
  Object.assign(job, { driverId, stopOrder: null });
  setStatus(work, job, status, {
    kind: isFirst ? 'scheduled' : 'driver_assigned',
    params: { driverId, name: driver.name },
  });
  resolveAlerts(work, job, 'driver_removed');
  await notify(work, job, 'driver', 'stop_assigned', { date: job.nextStopDate });
  if (isFirst) await notify(work, job, 'customer', 'scheduled', { date: job.dropDate });
  return undefined;
}

async function assignContainer(work, job, containerId) {
  if (containerId === job.containerId) return;
  const field = 'containerId';
  if (isOut(job)) throw conflict('already_delivered', { field });
  const { code, manualState } = await findContainerFor(work, job, containerId);
  if (manualState) throw conflict('container_out_of_service', { field, params: { code } });
  if (!(await reserveContainer(work, job, containerId)))
    throw conflict('container_taken', { field, params: { code } });
  recordEvent(work, job, 'container_assigned', { params: { code } });
}

export async function assignJob(work, job, { driverId, containerId }) {
  if (containerId) await assignContainer(work, job, containerId);
  if (driverId !== undefined) await assignDriver(work, job, driverId);
}
