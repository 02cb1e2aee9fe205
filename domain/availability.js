import { addDays, earlier, later } from './dates.js';
import { hasLeftYard, isOut } from './job-status.js';

/** The days on which an open job holds a container. One that is still out stays held through today. */
export function holdOf(job, today) {
  const fixed = hasLeftYard(job);
  return {
    from: fixed ? earlier(job.dropDate, today) : job.dropDate,
    to: later(later(job.pickupDate, job.swapDate), today),
    fixed,
  };
}

/** Gives `freeOn(day)` for one size. It is below zero on a day that an overdue container has left short. */
export function freeCounter(containerCount, jobs, today) {
  const holds = jobs.map((job) => holdOf(job, today));
  const counted = new Map();
  return (day) => {
    if (!counted.has(day)) {
      counted.set(day, containerCount - holds.filter(({ from, to }) => from <= day && day <= to).length);
    }
    return counted.get(day);
  };
}

const overlap = (one, other) => one.from <= other.to && other.from <= one.to;

/** Whether a job's days are clear of those of all these others. */
export const isClearOf = (job, others, today) =>
  !others.some((other) => overlap(holdOf(other, today), holdOf(job, today)));

/** The undelivered jobs of one size that are booked for a day with more holds than containers. */
export function jobsAtRisk(containerCount, jobs, today) {
  const freeOn = freeCounter(containerCount, jobs, today);
  // The count of holds only rises on a day when one begins.
  const shortDays = jobs.map((job) => later(holdOf(job, today).from, today)).filter((day) => freeOn(day) < 0);
  return jobs.filter((job) => {
    const hold = holdOf(job, today);
    return !hold.fixed && shortDays.some((day) => overlap(hold, { from: day, to: day }));
  });
}

/**
 * The jobs of one size to warn the office about. An overdue container is not counted on for tomorrow either, and a
 * truck may have set out for one that is still on another site.
 */
export function jobsToWarnOf(containerCount, jobs, today) {
  const isOverdue = (job) => isOut(job) && later(job.pickupDate, job.swapDate) < today;
  const cautious = jobs.map((job) => (isOverdue(job) ? { ...job, pickupDate: addDays(today, 1) } : job));
  const out = jobs.filter(isOut).map(({ containerId }) => containerId);
  const emptyHanded = jobs.filter((job) => job.status === 'en_route_drop' && out.includes(job.containerId));
  return [...jobsAtRisk(containerCount, cautious, today), ...emptyHanded];
}

/**
 * Names a container for each job of one size, moving undelivered reservations only when it must.
 * `jobId` is the job that needs one; `containerId` insists on which. Gives a Map of job id to container id
 * for the jobs that change, or null when it can't be done.
 */
export function planReservations({ containerIds, jobs, today, jobId, containerId }) {
  const holds = jobs.map((job) => ({ id: job.id, containerId: job.containerId, ...holdOf(job, today) }));
  const target = holds.find(({ id }) => id === jobId);
  const others = holds.filter((hold) => hold !== target && hold.containerId);
  const choices = (hold) =>
    hold === target && containerId
      ? [containerId]
      : [hold.containerId, ...containerIds].filter((id) => containerIds.includes(id));
  const fit = (hold, placed) =>
    choices(hold).find((id) => !placed.some((other) => other.containerId === id && overlap(other, hold)));

  const untouched = fit(target, others);
  if (untouched) return new Map(untouched === target.containerId ? [] : [[jobId, untouched]]);

  // Placed in order of their first day, holds fit whenever no day has more of them than containers.
  const placed = others.filter(({ fixed }) => fixed);
  const waiting = [target, ...others.filter(({ fixed }) => !fixed)];
  const first = (hold) => (hold === target && containerId ? '' : hold.from);
  const changes = new Map();
  for (const hold of waiting.sort((one, other) => first(one).localeCompare(first(other)))) {
    const chosen = fit(hold, placed);
    if (chosen) placed.push({ ...hold, containerId: chosen });
    if (chosen && chosen !== hold.containerId) changes.set(hold.id, chosen);
    // A job that an overdue container had already left short keeps its reservation and its alert.
    const wasShort =
      hold !== target &&
      !fit(
        hold,
        others.filter((other) => other !== hold),
      );
    if (!chosen && !wasShort) return null;
  }
  return changes;
}

/** A container's state, from what was set by hand and the open jobs that name it. */
export function containerState(manualState, jobs) {
  if (jobs.some(isOut)) return 'on_site';
  return manualState ?? (jobs.length > 0 ? 'reserved' : 'available');
}
