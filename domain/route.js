// A driver's day. A stop is an open job, standing for its next drop or pickup.
import { later } from './dates.js';
import { distanceMeters, headingDegrees } from './geo.js';
import { isEnRoute, nextStop } from './job-status.js';

/** A load with no weight stays on its driver's list for this many days. */
export const DAYS_TO_WEIGH = 7;

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** `drop`, `pick`, `swap`, or null once the job is over. */
export const stopKind = (job) => (nextStop(job) === 'drop' && job.swapOfId ? 'swap' : nextStop(job));

/** A stop that is overdue, or that its driver has set out for, is today's. */
export const dayOfStop = (job, today) => (isEnRoute(job) ? today : later(job.nextStopDate, today));

export const isOverdue = (job, today) => Boolean(nextStop(job)) && job.nextStopDate < today;

const placeOf = ({ stopOrder }) => stopOrder ?? Number.MAX_SAFE_INTEGER;

/** The open jobs by day, then in their saved order. Those with no place yet come last, oldest first. */
export const inStopOrder = (jobs, today) =>
  jobs
    .filter(nextStop)
    .sort(
      (one, other) =>
        dayOfStop(one, today).localeCompare(dayOfStop(other, today)) ||
        placeOf(one) - placeOf(other) ||
        one.nextStopDate.localeCompare(other.nextStopDate) ||
        one.number - other.number,
    );

/** The stops that are worked on `day`. What was left of an earlier day is worked today. */
export const stopsOn = (jobs, day, today) =>
  inStopOrder(jobs, today).filter((job) => dayOfStop(job, today) === later(day, today));

/** The stop to work now. One with a problem waits for the office, unless nothing else is left. */
export const currentStop = (stops) =>
  stops.find(isEnRoute) ?? stops.find(({ problem }) => !problem) ?? stops[0];

/** `stops` in the order of `jobIds`. Ids that are gone are passed over, and stops that are new go last. */
export function arrange(stops, jobIds) {
  const rank = ({ id }) => (jobIds.includes(id) ? jobIds.indexOf(id) : jobIds.length);
  return [...stops].sort((one, other) => rank(one) - rank(other));
}

/** The straight line from each stop to the next: an estimate, since it knows no roads. */
export const legsOf = (stops) =>
  stops.slice(1).map((to, index) => ({
    fromId: stops[index].id,
    toId: to.id,
    meters: Math.round(distanceMeters(stops[index], to)),
    heading: Math.round(headingDegrees(stops[index], to)) % 360,
  }));

export const routeMeters = (stops) => legsOf(stops).reduce((total, { meters }) => total + meters, 0);

export const compassPoint = (heading) => COMPASS[Math.round(heading / 45) % COMPASS.length];
