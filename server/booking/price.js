import { zipOf } from '#domain/address.js';
import { datesRefusal, nearestDates } from '#domain/booking-dates.js';
import { freeCancelUntil } from '#domain/business-time.js';
import { pricesFor, quoteRental, wasteFitsSize } from '#domain/quote.js';
import { Refusal } from '#domain/refusal.js';
import { zoneForZip } from '../catalog/queries.js';
import { isTaxExempt } from '../customers/records.js';
import { calendarFor, enforceDates } from './calendar.js';
import { loadHolds } from './holds.js';
import { feeListOf, loadActiveCatalog, termsVersion } from './offer.js';

export async function locate(scope, address) {
  const zip = zipOf(address);
  if (!zip) throw new Refusal('zip_missing', { field: 'address' });
  const zone = await zoneForZip(scope, zip);
  if (!zone) throw new Refusal('zip_not_served', { field: 'address', params: { zip } });
  return { zip, zone };
}

const judgeNewDates = (dates, calendar) =>
  enforceDates(
    calendar,
    (asked) => datesRefusal(dates, asked),
    (asked) => nearestDates(dates, asked),
  );

/** Checks a rental against every rule and prices it. Quotes, bookings and swaps all come through here. */
export async function priceRental(scope, request, customer, judgeDates = judgeNewDates) {
  const { business } = scope;
  const { sizeId, wasteTypeId, dropDate, pickupDate, waiveRules } = request;
  const catalog = await loadActiveCatalog(scope);
  const size = catalog.sizes.find(({ id }) => id === sizeId);
  if (!size) throw new Refusal('size_gone', { field: 'sizeId' });
  const wasteType = catalog.wasteTypes.find(({ id }) => id === wasteTypeId);
  // A swap has no waste type to choose.
  const context = request.replacedSizeId && 'swap';
  if (!wasteType) throw new Refusal('waste_gone', { field: 'wasteTypeId', params: { context } });
  if (!wasteFitsSize(wasteType, sizeId)) {
    throw new Refusal('waste_not_allowed', {
      field: 'wasteTypeId',
      params: { waste: wasteType.name, size: size.label },
    });
  }

  const holds = await loadHolds(scope, sizeId, request.replacedSizeId ?? sizeId);
  const calendar = calendarFor(scope, holds, { sizeId, sizeLabel: size.label, waiveRules });
  const waivedRule = judgeDates({ dropDate, pickupDate }, calendar, holds);
  const { zip, zone } = await locate(scope, request.address);

  const taxExempt = await isTaxExempt(scope, customer);
  const prices = {
    ...pricesFor({ size, wasteType, zone, taxRatePct: business.taxRatePct, taxExempt }),
    cancelFreeHours: business.cancelFreeHours,
    lateCancelFeeCents: business.lateCancelFeeCents,
    feeList: feeListOf(catalog),
  };
  return {
    zip,
    zoneId: zone.id,
    prices,
    quote: quoteRental({ prices, dropDate, pickupDate }),
    freeCancelUntil: freeCancelUntil(business, scope.now, dropDate),
    termsVersion: termsVersion(business, catalog),
    waivedRule,
  };
}
