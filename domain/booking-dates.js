// A `calendar` is what GET /offer gives, `{today, firstDropDate, lastDropDate, rules, fullDays}`, with the
// chosen size's `sizeLabel` and `freeOn(day)`. The app and the server judge dates by the same functions.
import { addDays, daysBetween, eachDay, weekdayOf } from './dates.js';
import { conflict, Refusal } from './refusal.js';

const SEARCH_DAYS = 120;

const ownRule = (code, field, params) => new Refusal(code, { field, params, details: { waivable: true } });

export const isClosedOn = ({ closedWeekdays, holidays }, date) =>
  closedWeekdays.includes(weekdayOf(date)) || holidays.includes(date);

/** Why no truck can come on this day, or null. */
function stopRefusal(date, field, { rules, fullDays, waived }) {
  if (waived) return null;
  if (isClosedOn(rules, date)) {
    return ownRule('day_closed', field, { date });
  }
  return fullDays.includes(date) ? ownRule('day_full', field, { date }) : null;
}

/** Why a container can't be held on each of these days, or null. Nobody can waive this. */
export function shortageRefusal(from, to, field, { freeOn, sizeLabel }) {
  const date = eachDay(from, to).find((day) => freeOn(day) < 1);
  return date ? conflict('no_container', { field, params: { date, size: sizeLabel } }) : null;
}

function timingRefusal(dropDate, { today, firstDropDate, lastDropDate, rules, waived }) {
  if (dropDate < today) {
    return new Refusal('date_past', { field: 'dropDate', params: { date: waived ? today : firstDropDate } });
  }
  if (waived) return null;
  if (dropDate < firstDropDate) {
    return ownRule('lead_time', 'dropDate', { hours: rules.minLeadHours, date: firstDropDate });
  }
  if (dropDate > lastDropDate) {
    return ownRule('booking_window', 'dropDate', { days: rules.bookingWindowDays, date: lastDropDate });
  }
  return null;
}

export const dropRefusal = (dropDate, calendar) =>
  timingRefusal(dropDate, calendar) ??
  stopRefusal(dropDate, 'dropDate', calendar) ??
  shortageRefusal(dropDate, dropDate, 'dropDate', calendar);

/** Even a waived rental ends within this many days. */
export const LONGEST_RENTAL_DAYS = 730;

export function pickupRefusal({ dropDate, pickupDate }, calendar) {
  const field = 'pickupDate';
  const { today, rules, waived } = calendar;
  if (pickupDate < dropDate) return new Refusal('pickup_before_drop', { field });
  if (pickupDate < today) return new Refusal('date_past', { field, params: { date: today } });
  const days = waived ? LONGEST_RENTAL_DAYS : rules.maxRentalDays;
  if (daysBetween(dropDate, pickupDate) > days) {
    const params = { days, date: addDays(dropDate, days) };
    return new Refusal('rental_too_long', { field, params, details: { waivable: !waived } });
  }
  // A drop and a pickup on one day are two stops.
  const hasOneStopLeft = rules.maxStopsPerDay === 1 || calendar.lastStopDays?.includes(pickupDate);
  const fullDays = pickupDate === dropDate && hasOneStopLeft ? [pickupDate] : calendar.fullDays;
  return (
    stopRefusal(pickupDate, field, { ...calendar, fullDays }) ??
    shortageRefusal(dropDate < today ? today : dropDate, pickupDate, field, calendar)
  );
}

// Far enough for an overdue job to find a working day, and too short to serve as an extension.
const OVERDUE_PICKUP_DAYS = 7;

/** The last day that a pickup can be asked for. */
export const lastPickupRequestDate = ({ pickupDate }, today) =>
  pickupDate < today ? addDays(today, OVERDUE_PICKUP_DAYS) : pickupDate;

/** Why a job on site can't be picked up on this day, or null. Its booked day always stands. */
export function pickupRequestRefusal(date, job, calendar) {
  const field = 'date';
  const { today } = calendar;
  if (date < today) return new Refusal('date_past', { field, params: { date: today } });
  const latest = lastPickupRequestDate(job, today);
  if (date > latest) return new Refusal('pickup_too_late', { field, params: { date: latest } });
  return date === job.pickupDate ? null : stopRefusal(date, field, calendar);
}

export const datesRefusal = (dates, calendar) =>
  dropRefusal(dates.dropDate, calendar) ?? pickupRefusal(dates, calendar);

function nearest(candidateAt, count) {
  const found = [];
  for (let step = 0; step <= 2 * SEARCH_DAYS && found.length < count; step += 1) {
    const candidate = candidateAt(step % 2 ? Math.ceil(step / 2) : -step / 2);
    if (candidate) found.push(candidate);
  }
  return found;
}

const byDates = (one, other) =>
  one.dropDate.localeCompare(other.dropDate) || one.pickupDate.localeCompare(other.pickupDate);

/** The pickups nearest to the one asked for that work with this drop date, and fall after `after`. */
export function nearestPickups({ dropDate, pickupDate, after = '' }, calendar, count = 3) {
  const longest = addDays(dropDate, calendar.rules.maxRentalDays);
  const wanted = pickupDate > longest && !calendar.waived ? longest : pickupDate;
  return nearest((shift) => {
    const dates = { dropDate, pickupDate: addDays(wanted, shift) };
    return dates.pickupDate > after && !pickupRefusal(dates, calendar) ? dates : null;
  }, count).sort(byDates);
}

/** The rentals nearest to the one asked for that work, of the same length or up to three days off it. */
export function nearestDates(
  { dropDate, pickupDate },
  calendar,
  count = 3,
  refusalOf = (dates) => pickupRefusal(dates, calendar),
) {
  const { firstDropDate, lastDropDate, rules } = calendar;
  const length = Math.max(0, Math.min(daysBetween(dropDate, pickupDate), rules.maxRentalDays));
  const wanted = dropDate < firstDropDate ? firstDropDate : dropDate > lastDropDate ? lastDropDate : dropDate;
  return nearest((shift) => {
    const drop = addDays(wanted, shift);
    if (dropRefusal(drop, calendar)) return null;
    // Shorter first, since a longer rental may cost more.
    return [0, -1, -2, -3, 1, 2, 3]
      .filter((slack) => slack >= 0 || length + slack > 0)
      .map((slack) => ({ dropDate: drop, pickupDate: addDays(drop, length + slack) }))
      .find((dates) => !refusalOf(dates));
  }, count).sort(byDates);
}
