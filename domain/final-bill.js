import { daysBetween, earlier, later } from './dates.js';
import { prorate } from './money.js';
import { POUNDS_PER_TON } from './weight.js';

export const overageCents = (pounds, { includedPounds, overagePerTonCents }) =>
  prorate(overagePerTonCents, Math.max(0, pounds - includedPounds), POUNDS_PER_TON);

/** The days to bill for a container picked up on `pickedUpDate`, beyond those included or already paid. */
export function lateDays(job, pickedUpDate) {
  if (job.lateDaysWaived || !job.deliveredDate) return 0;
  // Days past both the booked pickup and the one asked for are the hauler's delay.
  const askedFor = job.swapDate ? earlier(job.swapDate, job.pickupRequestedDate) : job.pickupRequestedDate;
  const end = askedFor ? earlier(pickedUpDate, later(askedFor, job.pickupDate)) : pickedUpDate;
  const daysOut = daysBetween(later(job.dropDate, job.deliveredDate), end);
  const daysCovered = Math.max(job.prices.includedDays, daysBetween(job.dropDate, job.pickupDate));
  return Math.max(0, daysOut - daysCovered);
}
