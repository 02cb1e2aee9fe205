// What needs a time zone. Only the server runs this; the app is told the results.
import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays, HOUR_MS, instantAfter, later, MINUTE_MS } from './dates.js';

export function dayIn(timezone, instant) {
  return instantAfter(instant, tzOffset(timezone, new Date(instant)) * MINUTE_MS).slice(0, 10);
}

/** The instant at which clocks in `timezone` show `time` (HH:MM) on `day`. */
export function instantAt(timezone, day, time) {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(+new TZDate(year, month - 1, date, hours, minutes, timezone)).toISOString();
}

/** The first day whose working day ends no sooner than the lead time from now. */
export function firstDropDate({ timezone, minLeadHours, dayEnd }, now) {
  const ready = instantAfter(now, minLeadHours * HOUR_MS);
  const day = dayIn(timezone, ready);
  return instantAt(timezone, day, dayEnd) >= ready ? day : addDays(day, 1);
}

export function freeCancelUntil({ timezone, cancelFreeHours, dayStart }, bookedAt, dropDate) {
  const grace = cancelFreeHours * HOUR_MS;
  return later(instantAfter(bookedAt, grace), instantAfter(instantAt(timezone, dropDate, dayStart), -grace));
}
