import { containerState } from '#domain/availability.js';
import { isOut } from '#domain/job-status.js';
import { notFound } from '#domain/refusal.js';
import { HOLDING } from '../jobs/queries.js';

const byCode = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;

const containersOf = ({ db, business }) =>
  db
    .selectFrom('containers')
    .innerJoin('sizes', 'sizes.id', 'containers.sizeId')
    .select(['containers.id', 'sizeId', 'label as sizeLabel', 'code', 'manualState'])
    .where('containers.businessId', '=', business.id);

const holdingJobs = ({ db, business }) =>
  db
    .selectFrom('jobs')
    .select(['id', 'number', 'status', 'stranded', 'containerId', 'driverId', 'dropDate', 'pickupDate'])
    .select(['address', 'lat', 'lng'])
    .where('businessId', '=', business.id)
    .where(HOLDING);

/** The job that has the container now, else the one that has it next. */
export const currentJob = (jobs) =>
  jobs.find(isOut) ?? jobs.toSorted((one, other) => one.dropDate.localeCompare(other.dropDate))[0];

function toView({ id, sizeId, sizeLabel, code, manualState }, jobs, viewer) {
  const current = currentJob(jobs);
  const job = viewer?.role === 'driver' && current?.driverId !== viewer.userId ? undefined : current;
  const site = job && isOut(job) ? job : undefined;
  return {
    id,
    sizeId,
    sizeLabel,
    code,
    state: containerState(manualState, jobs),
    currentJobId: job?.id ?? null,
    currentJobNumber: job?.number ?? null,
    dropDate: job?.dropDate ?? null,
    pickupDate: job?.pickupDate ?? null,
    address: site?.address ?? null,
    lat: site?.lat ?? null,
    lng: site?.lng ?? null,
  };
}

export async function listContainers(scope) {
  const containers = await containersOf(scope).execute();
  const jobsOf = new Map(containers.map(({ id }) => [id, []]));
  for (const job of await holdingJobs(scope).execute()) jobsOf.get(job.containerId)?.push(job);
  return containers
    .sort((one, other) => byCode(one.sizeLabel, other.sizeLabel) || byCode(one.code, other.code))
    .map((container) => toView(container, jobsOf.get(container.id), scope.actor));
}

/** A container's row, and the open or stranded jobs that name it. */
export async function loadContainer(scope, id) {
  const container = await containersOf(scope).where('containers.id', '=', id).executeTakeFirst();
  if (!container) throw notFound();
  return { container, jobs: await holdingJobs(scope).where('containerId', '=', id).execute() };
}

/** One container as `viewer` may see it. A driver learns nothing of another driver's job. */
export const viewOfLoaded = ({ container, jobs }, viewer) => toView(container, jobs, viewer);

export const containerView = async (scope, id) => viewOfLoaded(await loadContainer(scope, id), scope.actor);
