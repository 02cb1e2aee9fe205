import { holdOf } from '#domain/availability.js';
import { firstDropDate } from '#domain/business-time.js';
import { addDays, earlier } from '#domain/dates.js';
import { isStaff } from '#domain/roles.js';
import { rulesOf } from '../platform/business.js';

// A swap's drop is the old job's pickup, so the two count as one stop.
const stopsToMake = (job) => [
  ...(job.deliveredDate ? [] : [job.dropDate]),
  ...(job.swapDate ? [] : [earlier(job.pickupDate, job.pickupRequestedDate)]),
];

function countByDay(days) {
  const counts = new Map();
  for (const day of days) counts.set(day, (counts.get(day) ?? 0) + 1);
  return counts;
}

/** The days at the cap on stops, and those one short of it. The job that is being changed may keep its own stops. */
export function busyDays({ business: { maxStopsPerDay } }, holds, jobId) {
  const counted = maxStopsPerDay ? holds.jobs : [];
  const stops = countByDay([
    ...counted.flatMap((job) => job.deliveredDate ?? []),
    ...counted.flatMap(stopsToMake),
  ]);
  const own = countByDay(counted.filter(({ id }) => id === jobId).flatMap(stopsToMake));
  const roomOn = (day) => Math.max(0, maxStopsPerDay - stops.get(day)) + (own.get(day) ?? 0);
  const daysWith = (room) => [...stops.keys()].filter((day) => roomOn(day) === room).sort();
  return { fullDays: daysWith(0), lastStopDays: daysWith(1) };
}

/** The part of a calendar (domain/booking-dates.js) that is the same for every size. */
export function businessCalendar(scope, holds, jobId) {
  const { business, now, today } = scope;
  return {
    today,
    firstDropDate: firstDropDate(business, now),
    lastDropDate: addDays(today, business.bookingWindowDays),
    rules: rulesOf(business),
    ...busyDays(scope, holds, jobId),
  };
}

/** How many of a size are free each day. A job may always keep the days that it already holds. */
export function freeFor({ today }, holds, sizeId, job) {
  const { freeOn } = holds.ofSize(sizeId, job?.id);
  const own = job?.state === 'open' && job.sizeId === sizeId && holdOf(job, today);
  return (day) => Math.max(freeOn(day), own && own.from <= day && day <= own.to ? 1 : 0);
}

/** The calendar for a new job of a size, or for changing `job`. */
export const calendarFor = (scope, holds, { sizeId, sizeLabel, job, waiveRules }) => ({
  ...businessCalendar(scope, holds, job?.id),
  sizeLabel,
  freeOn: freeFor(scope, holds, sizeId, job),
  waived: Boolean(waiveRules) && isStaff(scope.actor.role),
});

/**
 * Throws what `judge(calendar)` refuses, with any dates that `suggest(calendar)` offers instead.
 * Gives the code of the rule that a waiver let past, if any.
 */
export function enforceDates(calendar, judge, suggest) {
  const refusal = judge(calendar);
  if (!refusal) return calendar.waived ? judge({ ...calendar, waived: false })?.code : undefined;
  if (suggest) refusal.details = { ...refusal.details, suggestions: suggest({ ...calendar, waived: false }) };
  throw refusal;
}
