import { holdOf } from '#domain/availability.js';
import { firstDropDate } from '#domain/business-time.js';
import { addDays, earlier } from '#domain/dates.js';
import { isStaff } from '#domain/roles.js';
import { rulesOf } from '../platform/business.js';

function busyDays(jobs, maxStopsPerDay) {
  const stops = new Map();
  // A swap's drop is the old job's pickup, so the two count as one stop.
  const daysOf = (job) =>
    job.swapDate ? [job.dropDate] : [job.dropDate, earlier(job.pickupDate, job.pickupRequestedDate)];
  for (const day of maxStopsPerDay ? jobs.flatMap(daysOf) : []) stops.set(day, (stops.get(day) ?? 0) + 1);
  const daysWith = (test) => [...stops.keys()].filter((day) => test(stops.get(day))).sort();
  return {
    fullDays: daysWith((count) => count >= maxStopsPerDay),
    lastStopDays: daysWith((count) => count === maxStopsPerDay - 1),
  };
}

/** The part of a calendar (domain/booking-dates.js) that is the same for every size. */
export function businessCalendar({ business, now, today }, holds, exceptJobId) {
  return {
    today,
    firstDropDate: firstDropDate(business, now),
    lastDropDate: addDays(today, business.bookingWindowDays),
    rules: rulesOf(business),
    ...busyDays(
      holds.jobs.filter(({ id }) => id !== exceptJobId),
      business.maxStopsPerDay,
    ),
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
 * Throws what `judge(calendar)` refuses, with the dates that `suggest(calendar)` offers instead.
 * Gives the code of the rule that a waiver let past, if any.
 */
export function enforceDates(calendar, judge, suggest) {
  const refusal = judge(calendar);
  if (!refusal) return calendar.waived ? judge({ ...calendar, waived: false })?.code : undefined;
  refusal.details = { ...refusal.details, suggestions: suggest({ ...calendar, waived: false }) };
  throw refusal;
}
