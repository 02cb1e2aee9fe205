// Changes to what was booked. Each is checked like a booking, then quoted again at the job's own prices.
import { zipOf } from '#domain/address.js';
import {
  datesRefusal,
  nearestDates,
  nearestPickups,
  pickupRefusal,
  pickupRequestRefusal,
} from '#domain/booking-dates.js';
import { freeCancelUntil } from '#domain/business-time.js';
import { later } from '#domain/dates.js';
import { hasLeftYard, isOut } from '#domain/job-status.js';
import { billed } from '#domain/ledger.js';
import { pinOf } from '#domain/pin.js';
import { conflict, Refusal } from '#domain/refusal.js';
import { requote } from '../billing/rebill.js';
import { credit } from '../billing/refund.js';
import { checkPin, recordWaiver } from '../booking/book.js';
import { calendarFor, enforceDates } from '../booking/calendar.js';
import { loadHolds } from '../booking/holds.js';
import { locate } from '../booking/price.js';
import { findCustomer, isTaxExempt, noteContactPhone } from '../customers/records.js';
import { zipCentre } from '../geocode/zips.js';
import { notify } from '../notifications/notify.js';
import { reserveContainer } from './reservations.js';
import { openJob } from './store.js';
import { keepUntilRefusal } from './swap.js';
import { syncReplacedJob } from './swap-link.js';
import { recordEvent, resolveAlerts } from './timeline.js';

const ownCalendar = (work, holds, job, waiveRules) =>
  calendarFor(work, holds, { sizeId: job.sizeId, sizeLabel: job.sizeLabel, job, waiveRules });

async function judgeDates(work, job, dates, { waiveRules, after }) {
  const replaced = job.swapOfId && (await openJob(work, job.swapOfId));
  const holds = await loadHolds(work, job.sizeId, replaced?.sizeId ?? job.sizeId);
  const calendar = ownCalendar(work, holds, job, waiveRules);
  if (dates.dropDate === job.dropDate) {
    const suggest = (within) => nearestPickups({ ...dates, after }, within);
    return enforceDates(calendar, (within) => pickupRefusal(dates, within), suggest);
  }
  if (isOut(job)) throw conflict('already_delivered', { field: 'dropDate' });
  const swapRefusal = ({ dropDate: date }) =>
    replaced?.state === 'open'
      ? keepUntilRefusal(work, holds, replaced, { date, sizeId: job.sizeId, swapId: job.id })
      : null;
  const refusalOf = (asked, within) => datesRefusal(asked, within) ?? swapRefusal(asked);
  const suggest = (within) => nearestDates(dates, within, undefined, (asked) => refusalOf(asked, within));
  return enforceDates(calendar, (within) => refusalOf(dates, within), suggest);
}

async function changeDates(work, job, dates, { kind, ...options }) {
  const waivedRule = await judgeDates(work, job, dates, options);
  const dropMoved = dates.dropDate !== job.dropDate;
  if (dropMoved) {
    const terms = { ...work.business, cancelFreeHours: job.prices.cancelFreeHours };
    job.freeCancelUntil = freeCancelUntil(terms, job.createdAt, dates.dropDate);
  }
  if (dropMoved || isOut(job)) job.stopOrder = null;
  Object.assign(job, dates, { pickupRequestedDate: null });

  const params = { from: job.dropDate, to: job.pickupDate };
  recordEvent(work, job, kind, { params });
  recordWaiver(work, job, waivedRule);
  if (job.containerId) await reserveContainer(work, job, hasLeftYard(job) ? job.containerId : undefined);
  if (dropMoved) await syncReplacedJob(work, job);
  await requote(work, job, { code: 'date_change', params });
  for (const audience of ['customer', 'driver']) await notify(work, job, audience, 'dates_changed', params);
  if (work.actor.role === 'customer') await notify(work, job, 'staff', 'dates_changed', params);
}

export async function rescheduleJob(work, job, { dropDate, pickupDate, waiveRules }) {
  if (dropDate === job.dropDate && pickupDate === job.pickupDate) return;
  await changeDates(work, job, { dropDate, pickupDate }, { kind: 'rescheduled', waiveRules });
  resolveAlerts(work, job, 'problem');
}

export async function extendJob(work, job, { pickupDate, waiveRules }) {
  const after = job.pickupDate;
  if (pickupDate <= after) throw new Refusal('not_later', { field: 'pickupDate', params: { date: after } });
  await changeDates(
    work,
    job,
    { dropDate: job.dropDate, pickupDate },
    { kind: 'extended', waiveRules, after },
  );
}

export async function requestPickup(work, job, { date, waiveRules }) {
  const { today } = work;
  const calendar = ownCalendar(work, await loadHolds(work, job.sizeId), job, waiveRules);
  const waivedRule = enforceDates(calendar, (within) => pickupRequestRefusal(date, job, within));

  // Asking again for a later day doesn't undo the delay that the hauler has already caused.
  const wasMissed = job.pickupRequestedDate && later(job.pickupRequestedDate, job.pickupDate) < today;
  if (!wasMissed) Object.assign(job, { pickupRequestedDate: date, stopOrder: null });
  recordEvent(work, job, 'pickup_requested', { params: { date } });
  recordWaiver(work, job, waivedRule);
  for (const audience of ['staff', 'driver']) await notify(work, job, audience, 'pickup_requested', { date });
}

/** A request takes the rate of a zone that is taxed differently. An invoiced job keeps the one on its invoice. */
async function taxRateIn(work, job, zone) {
  const { taxRatePct, taxExempt } = job.prices;
  if (job.status !== 'requested' || taxExempt) return taxRatePct;
  const left = await work.db
    .selectFrom('zones')
    .select('taxRatePct')
    .where('id', '=', job.zoneId)
    .executeTakeFirst();
  const keeps =
    left.taxRatePct === zone.taxRatePct ||
    (await isTaxExempt(work, await findCustomer(work, job.customerId)));
  return keeps ? taxRatePct : (zone.taxRatePct ?? work.business.taxRatePct);
}

async function moveToZip(work, job, address, hasNewPin) {
  const { zip, zone } = await locate(work, address);
  job.zip = zip;
  if (!hasNewPin) Object.assign(job, zipCentre(zip), { pinSource: 'zip_centre' });
  if (zone.id === job.zoneId) return;
  const taxRatePct = await taxRateIn(work, job, zone);
  Object.assign(job, {
    zoneId: zone.id,
    prices: { ...job.prices, zoneName: zone.name, zoneFeeCents: zone.feeCents, taxRatePct },
  });
  await requote(work, job, { code: 'zone_change', params: { zone: zone.name } });
}

export async function correctDetails(work, job, details) {
  const hasNewPin = details.lat !== undefined;
  Object.assign(job, hasNewPin && { pinSource: 'plain_map' }, details);
  if (details.address && zipOf(details.address) !== job.zip)
    await moveToZip(work, job, details.address, hasNewPin);
  if (details.contactPhone)
    await noteContactPhone(work, await findCustomer(work, job.customerId), details.contactPhone);
  checkPin(work, job);
  const isPinOnly = hasNewPin && Object.keys(details).every((field) => field in pinOf(job));
  recordEvent(work, job, 'details_changed', { params: isPinOnly && { context: 'pin' } });
  await notify(work, job, 'driver', 'stop_changed');
}

export async function discountJob(work, job, { cents, reason }) {
  // All that is left of a cancelled job's price is its late fee.
  const isFeeOnly = job.status === 'cancelled';
  const most = isFeeOnly ? billed(job, 'subtotalCents') : job.quoteCents;
  if (cents > most) throw new Refusal('discount_too_big', { field: 'cents', params: { cents: most } });
  recordEvent(work, job, 'discount', { params: { cents, reason } });
  const line = { code: 'discount', params: { reason } };
  if (isFeeOnly) return credit(work, job, { cents, line });
  job.discounts = [...job.discounts, { cents, reason }];
  return requote(work, job, line);
}
