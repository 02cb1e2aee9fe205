import { isStaff } from '#domain/roles.js';
import { CONFIRM_ABOVE_POUNDS, loadPounds } from '#domain/weight.js';
import { billFinal } from '../billing/rebill.js';
import { notify } from '../notifications/notify.js';
import { attachPhoto, countedTime, recordEvent } from './timeline.js';

/** Records a load's weight and its ticket, where they are given. A very heavy one waits for staff. */
export async function noteWeight(
  work,
  job,
  { tons, pounds: typedPounds, ticketPhotoId, confirmed, at, note },
) {
  const pounds = loadPounds({ tons, pounds: typedPounds });
  await attachPhoto(work, job, ticketPhotoId, 'ticketPhotoId');
  const details = { photoId: ticketPhotoId, at, note };
  if (pounds == null) {
    if (ticketPhotoId) recordEvent(work, job, 'ticket', details);
    return;
  }
  const isConfirmed =
    (confirmed && isStaff(work.actor.role)) || (pounds === job.pounds && !job.weightPending);
  Object.assign(job, { pounds, weightPending: Number(pounds > CONFIRM_ABOVE_POUNDS && !isConfirmed) });
  recordEvent(work, job, job.weightPending ? 'weight_to_confirm' : 'weighed', {
    ...details,
    params: { pounds },
  });
  if (job.weightPending) await notify(work, job, 'staff', 'weight_to_confirm', { pounds });
}

export async function weighJob(work, job, { photoId, at, ...weight }) {
  await noteWeight(work, job, { ...weight, ticketPhotoId: photoId, at: countedTime(work, job, at) });
  await billFinal(work, job);
}

export async function waiveLateDays(work, job) {
  job.lateDaysWaived = 1;
  recordEvent(work, job, 'late_days_waived');
  await billFinal(work, job);
}
