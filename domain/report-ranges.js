import { addDays, daysBetween, earlier, later, weekdayOf } from './dates.js';

export const lastDays = (count, to) => ({ from: addDays(to, 1 - count), to });

/** Cuts a range into ranges of at most `days` days. */
export const splitRange = ({ from, to }, days) =>
  Array.from({ length: Math.ceil((daysBetween(from, to) + 1) / days) }, (_, index) => ({
    from: addDays(from, index * days),
    to: earlier(addDays(from, (index + 1) * days - 1), to),
  }));

/** The weeks of a range, Monday to Sunday. The first and last may be short. */
export function weeksOf({ from, to }) {
  const monday = addDays(from, -((weekdayOf(from) + 6) % 7));
  return splitRange({ from: monday, to }, 7).map((week) => ({ ...week, from: later(week.from, from) }));
}
