// Calendar days as YYYY-MM-DD text. They are counted in UTC, where no clock changes, and compare as text.
const DAY_MS = 86_400_000;

export const addDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

export const eachDay = (from, to) =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, offset) => addDays(from, offset));

/** For days or instants. A missing one is passed over. */
export const later = (one, other) => (other == null || one > other ? one : other);
export const earlier = (one, other) => (other == null || one < other ? one : other);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const instantAfter = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();
