import { Refusal } from './refusal.js';

/** A number as people type it, perhaps with its unit after it: `8.25%`, `7 days`, `1,000`. */
export function parseNumber(typed) {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/(?<=\d)\s*[%\p{L}]+\.?$/u, '');
  if (!text) throw new Refusal('required');
  if (/^\d*,(\d{1,2}|\d{4,})$/.test(text)) throw new Refusal('number_comma', { params: { typed: text } });
  if (!/^-?(?=\.?\d)([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d*)?$/.test(text)) throw new Refusal('number_invalid');
  return Number(text.replaceAll(',', ''));
}

/** `7`, `7:30 am`, `5 p. m.` or `1700`, as HH:MM. */
export function parseTimeOfDay(typed) {
  const match = /^(\d{1,2})[:.]?([0-5]\d)?(?:([ap])\.?(?:m\.?)?)?$/.exec(
    typed.toLowerCase().replace(/\s/g, ''),
  );
  const [, hours, minutes = '00', half] = match ?? [];
  const onTheDial = half ? hours >= 1 && hours <= 12 : hours <= 23;
  if (!onTheDial) throw new Refusal('time_invalid');
  const ofDay = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours;
  return `${String(ofDay).padStart(2, '0')}:${minutes}`;
}

/** What a typed time may mean, earliest first: a bare `5` is 05:00 or 17:00, but `5 am` and `05:00` are not. */
export function timesMeant(typed) {
  const time = parseTimeOfDay(typed);
  const isBare = /^[1-9][\d:.\s]*$/.test(typed.trim()) && time < '12:00';
  return isBare ? [time, parseTimeOfDay(`${typed} pm`)] : [time];
}

/** HH:MM as it stands in an input: 17:00 is `5:00 pm`. */
export function timeOfDayText(time) {
  const [hours, minutes] = time.split(':');
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'am' : 'pm'}`;
}
