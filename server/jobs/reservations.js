import { planReservations } from '#domain/availability.js';
import { Refusal } from '#domain/refusal.js';
import { canKeepContainer, loadHolds } from '../booking/holds.js';
import { openJob, saveJob } from './store.js';

/**
 * Gives an opened job a container for all its days: `containerId` if given, else the one it has, else any.
 * Other undelivered jobs move if they must. Gives false, and changes nothing, when it can't be done.
 * The caller saves `job`.
 */
export async function reserveContainer(work, job, containerId) {
  if ((containerId ?? job.containerId) === job.containerId && (await canKeepContainer(work, job)))
    return true;
  const { containerIds, jobs } = (await loadHolds(work, job.sizeId)).ofSize(job.sizeId, job.id);
  const plan = planReservations({
    containerIds,
    jobs: [...jobs, job],
    today: work.today,
    jobId: job.id,
    containerId,
  });
  for (const [jobId, chosen] of plan ?? []) {
    if (jobId === job.id) job.containerId = chosen;
    else await saveJob(work, await openJob(work, jobId), { containerId: chosen });
  }
  return Boolean(plan);
}

export async function findContainerFor(work, job, id) {
  const container = await work.db
    .selectFrom('containers')
    .selectAll()
    .where('id', '=', id)
    .where('businessId', '=', job.businessId)
    .executeTakeFirst();
  const field = 'containerId';
  if (!container) throw new Refusal('container_unknown', { field });
  if (container.sizeId !== job.sizeId) {
    throw new Refusal('container_wrong_size', {
      field,
      params: { code: container.code, size: job.sizeLabel },
    });
  }
  return container;
}
