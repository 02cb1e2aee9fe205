import { earlier } from './dates.js';
import { isStaff } from './roles.js';

export const STATUSES = [
  'requested',
  'accepted',
  'scheduled',
  'en_route_drop',
  'on_site',
  'en_route_pick',
  'completed',
  'declined',
  'cancelled',
];

export const UNDELIVERED = ['requested', 'accepted', 'scheduled'];
export const BEFORE_DROP = [...UNDELIVERED, 'en_route_drop'];
export const ON_SITE = ['on_site', 'en_route_pick'];
export const OPEN = [...BEFORE_DROP, ...ON_SITE];

/**
 * Every status move: who may make it, what it `needs` in the request, and what it `causes` on the server.
 * `driver` is whoever the job is assigned to. Staff may record a driver's step, for a phone that is dead.
 */
export const MOVES = [
  { from: ['requested'], to: 'accepted', by: ['staff'], causes: 'accept' },
  { from: ['requested'], to: 'declined', by: ['staff'], needs: 'reason', causes: 'close' },
  { from: ['accepted'], to: 'scheduled', by: ['staff'], causes: 'schedule' },
  { from: ['scheduled'], to: 'en_route_drop', by: ['driver', 'staff'], causes: 'depart' },
  { from: ['en_route_drop'], to: 'on_site', by: ['driver', 'staff'], needs: 'photoId', causes: 'deliver' },
  { from: ['on_site'], to: 'en_route_pick', by: ['driver', 'staff'], causes: 'depart' },
  { from: ['en_route_pick'], to: 'completed', by: ['driver', 'staff'], causes: 'complete' },
  { from: UNDELIVERED, to: 'cancelled', by: ['customer', 'staff'], causes: 'close' },
];

export const findMove = (from, to) => MOVES.find((move) => move.to === to && move.from.includes(from));

/** Where a problem on the way sends a job back to. */
export const STEP_BACK = { en_route_drop: 'scheduled', en_route_pick: 'on_site' };

/** Where a job goes when it loses its driver. */
export const WITHOUT_DRIVER = { scheduled: 'accepted', en_route_drop: 'accepted', en_route_pick: 'on_site' };

/** Which side of the table a member's role is on. */
export const partyOf = (role) => (isStaff(role) ? 'staff' : role);

export const movesFor = (job, role) =>
  MOVES.filter(({ from, by }) => from.includes(job.status) && by.includes(partyOf(role)));

/** The step that the job's driver takes next, if any. */
export const nextDriverMove = (job) => movesFor(job, 'driver')[0] ?? null;

export function stateOf(status) {
  if (OPEN.includes(status)) return 'open';
  return status === 'completed' ? 'completed' : 'cancelled';
}

/** A stranded container was reported delivered for a job that had been cancelled. */
export const isOut = (job) => ON_SITE.includes(job.status) || Boolean(job.stranded);

export const hasLeftYard = (job) => isOut(job) || job.status === 'en_route_drop';

export const isEnRoute = (job) => job.status in STEP_BACK;

/** `drop`, `pick`, or null once the job is over. */
export function nextStop({ status }) {
  if (BEFORE_DROP.includes(status)) return 'drop';
  return ON_SITE.includes(status) ? 'pick' : null;
}

export function nextStopDate(job) {
  const stop = nextStop(job);
  if (stop === 'drop') return job.dropDate;
  return stop && earlier(job.pickupDate, job.pickupRequestedDate);
}
