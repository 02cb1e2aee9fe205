// A month is named by its first day.
import { addDays, eachDay, weekdayOf } from '#domain/dates.js';

export const monthOf = (day) => `${day.slice(0, 8)}01`;
export const nextMonth = (month) => monthOf(addDays(month, 31));
export const previousMonth = (month) => monthOf(addDays(month, -1));
export const lastDayOf = (month) => addDays(nextMonth(month), -1);

/** The month's weeks from Sunday to Saturday, with the neighbouring months' days that fill them. */
export function weeksOf(month) {
  const last = lastDayOf(month);
  const days = eachDay(addDays(month, -weekdayOf(month)), addDays(last, 6 - weekdayOf(last)));
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}
