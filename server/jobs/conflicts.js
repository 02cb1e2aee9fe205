// A report from the road that can't be applied. The server's state wins, but its evidence is never lost.
import { isOut } from '#domain/job-status.js';
import { notify } from '../notifications/notify.js';
import { moveRivals, rivalsFor } from './driving.js';
import { findContainerFor } from './reservations.js';
import { saveJob } from './store.js';
import { attachPhoto, countedTime, raiseAlert, recordEvent } from './timeline.js';

const ROAD_ACTIONS = ['problem', 'weight', 'fees'];
const ROAD_STATUSES = ['en_route_drop', 'on_site', 'en_route_pick', 'completed'];

const hasDriven = (job, userId) =>
  job.driverId === userId ||
  job.events.some(
    ({ kind, params }) =>
      ['scheduled', 'driver_assigned'].includes(kind) && JSON.parse(params).driverId === userId,
  );

/** Whether this is a report by someone who has been the job's driver. */
export function isRoadReport(job, { userId, role }, action, { status, at, photoId }) {
  const isRoadAction =
    ROAD_ACTIONS.includes(action) || (action === 'status' && ROAD_STATUSES.includes(status));
  return role !== 'customer' && isRoadAction && Boolean(at || photoId) && hasDriven(job, userId);
}

export const hasEvidence = ({ status, photoId, note }) =>
  Boolean(photoId || note) || !status?.startsWith('en_route');

async function strand(work, job, reportedId) {
  const { id } = await findContainerFor(work, job, reportedId ?? job.containerId).catch(() => ({
    id: job.containerId,
  }));
  const rivals = await rivalsFor(work, job, id);
  // If that container is known to be elsewhere, one of its size is still held, with no name.
  await saveJob(work, job, { stranded: 1, containerId: rivals.some(isOut) ? null : id });
  if (job.containerId) await moveRivals(work, rivals);
}

export async function keepEvidence(work, job, action, body, refusal) {
  const { status, photoId, ticketPhotoId, note, tons, pounds } = body;
  const at = countedTime(work, job, body.at);
  await attachPhoto(work, job, photoId);
  await attachPhoto(work, job, ticketPhotoId, 'ticketPhotoId');
  const params =
    refusal.code === 'container_elsewhere'
      ? { ...refusal.params, context: 'elsewhere' }
      : { context: status ?? action };
  recordEvent(work, job, 'conflict', { params, photoId, note, at });
  if (tons != null || pounds != null || ticketPhotoId) {
    const weight =
      tons != null
        ? { context: 'tons', amount: tons }
        : pounds != null && { context: 'pounds', amount: pounds };
    recordEvent(work, job, 'conflict_weight', { params: weight || undefined, photoId: ticketPhotoId, at });
  }
  const isStranded = status === 'on_site' && job.state === 'cancelled' && !job.stranded;
  raiseAlert(work, job, isStranded ? 'stranded' : 'conflict', note);
  if (isStranded) await strand(work, job, body.containerId);
  await notify(work, job, 'staff', isStranded ? 'stranded' : 'conflict');
  await saveJob(work, job);
}
