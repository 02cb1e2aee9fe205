import { format } from 'date-fns/format';
import { formatPhone } from '#domain/contact.js';
import { dateLocale, formatDay } from '#domain/localization/index.js';
import { formatMoney } from '#domain/money.js';

// A time and its AM or PM stay on one line.
const PATTERNS = {
  en: { monthDay: 'MMM d', time: 'h:mm\u00a0a', dateTime: 'EEE, MMM d, h:mm\u00a0a' },
  es: { monthDay: 'd MMM', time: 'h:mm\u00a0a', dateTime: 'EEE, d MMM, h:mm\u00a0a' },
};

/** Days are `YYYY-MM-DD` and read the same everywhere. Instants are shown on the phone's clock. */
export function formatsFor(language) {
  const patterns = PATTERNS[language];
  const instant = (pattern) => (at) => format(new Date(at), pattern, { locale: dateLocale(language) });
  const monthDay = (day) => formatDay(day, language, patterns.monthDay);
  const dayRange = (from, to) => (from === to ? monthDay(from) : `${monthDay(from)} – ${monthDay(to)}`);
  return {
    language,
    money: formatMoney,
    phone: formatPhone,
    day: (day, style) => formatDay(day, language, style),
    shortDay: (day) => formatDay(day, language, 'shortDay'),
    date: (day) => formatDay(day, language, 'date'),
    monthDay,
    dayRange,
    /** A job's days as booked, or once it is picked up, as they were. */
    stay: (job) =>
      job.pickedUpDate
        ? dayRange(job.deliveredDate, job.pickedUpDate)
        : dayRange(job.dropDate, job.pickupDate),
    time: instant(patterns.time),
    dateTime: instant(patterns.dateTime),
  };
}

/** Cents as they stand in an input: 125000 is "1250" and 1250 is "12.50". */
export const dollarsText = (cents) => (cents / 100).toFixed(2).replace(/\.00$/, '');
