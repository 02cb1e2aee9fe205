import { hash } from 'node:crypto';
import { dropRefusal } from '#domain/booking-dates.js';
import { eachDay } from '#domain/dates.js';
import { loadCatalog } from '../catalog/queries.js';
import { findCustomer, isTaxExempt } from '../customers/records.js';
import { businessCalendar } from './calendar.js';
import { loadHolds } from './holds.js';

export async function loadActiveCatalog(scope) {
  const lists = Object.entries(await loadCatalog(scope));
  return Object.fromEntries(lists.map(([name, items]) => [name, items.filter(({ active }) => active)]));
}

export const feeListOf = ({ feeTypes }) => feeTypes.map(({ id, label, cents }) => ({ id, label, cents }));

/** Names all that a customer agrees to besides the price. */
export const termsVersion = ({ terms, bannedItems }, catalog) =>
  hash('sha256', JSON.stringify([terms, bannedItems, feeListOf(catalog)])).slice(0, 16);

export async function loadOffer(scope) {
  const catalog = await loadActiveCatalog(scope);
  const holds = await loadHolds(scope);
  const calendar = businessCalendar(scope, holds);
  const window = eachDay(calendar.firstDropDate, calendar.lastDropDate);
  const sizes = catalog.sizes.flatMap((size) => {
    const { freeOn } = holds.ofSize(size.id);
    const firstFreeDate = window.find((day) => freeOn(day) > 0 && !dropRefusal(day, { ...calendar, freeOn }));
    return firstFreeDate ? [{ ...size, firstFreeDate, free: freeOn(firstFreeDate) }] : [];
  });
  return {
    ...calendar,
    ...catalog,
    sizes,
    taxRatePct: scope.business.taxRatePct,
    taxExempt: await isTaxExempt(scope, await findCustomer(scope, scope.actor.userId)),
    termsVersion: termsVersion(scope.business, catalog),
  };
}
