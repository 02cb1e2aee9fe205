import { findMove, nextStopDate, STEP_BACK } from '#domain/job-status.js';
import { arrange, stopsOn } from '#domain/route.js';
import { loadPounds } from '#domain/weight.js';

const pickedUp = (job, body, today) => ({
  ...job,
  status: 'completed',
  pickedUpDate: today,
  nextStopDate: null,
  problem: null,
  pounds: loadPounds(body),
});

/** The jobs that a status move leaves behind: a swap's delivery also ends the job that it replaces. */
function move(job, body, { today, containers }) {
  // The server has this change already, or is going to refuse it.
  if (!findMove(job.status, body.status)) return [job];
  if (body.status === 'completed') return [pickedUp(job, body, today)];
  const moved = { ...job, status: body.status };
  if (body.status !== 'on_site') return [moved];

  const container = containers.find(({ id }) => id === body.containerId);
  const delivered = {
    ...moved,
    ...(container && { containerId: container.id, containerCode: container.code }),
    deliveredDate: today,
    nextStopDate: nextStopDate(moved),
    stopOrder: null,
    problem: null,
  };
  if (!job.swapOf) return [delivered];
  const replaced = {
    ...job,
    ...job.swapOf,
    swapOf: null,
    swapOfId: null,
    containerId: null,
    sizeLabel: null,
  };
  return [delivered, pickedUp(replaced, body, today)];
}

const OUTCOMES = {
  status: move,
  problem: (job, body) => [{ ...job, status: STEP_BACK[job.status] ?? job.status, problem: body.reason }],
  weight: (job, body) => [{ ...job, pounds: loadPounds(body) }],
  fees: (job) => [job],
};

function reorder(jobs, { date, jobIds, driverId }, { today }) {
  const theirs = jobs.filter((job) => job.driverId === driverId);
  return arrange(stopsOn(theirs, date, today), jobIds).map((job, index) => ({
    ...job,
    stopOrder: index + 1,
  }));
}

/**
 * Jobs as they will be once the waiting changes are sent. Those that a change touches are marked `waiting`.
 * @param route gives `today` and `containers`
 */
export function foresee(jobs, changes, route) {
  const byId = new Map(jobs.map((job) => [job.id, job]));
  for (const { action, job, body } of changes) {
    if (action === 'order') {
      for (const stop of reorder([...byId.values()], body, route)) byId.set(stop.id, stop);
    } else if (byId.has(job.id)) {
      for (const next of OUTCOMES[action](byId.get(job.id), body, route)) {
        byId.set(next.id, { ...next, waiting: true });
      }
    }
  }
  return [...byId.values()];
}
