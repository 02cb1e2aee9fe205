import { daysBetween } from './dates.js';
import { sumOf, taxOn } from './money.js';

/** Adds up lines. Tax is rounded once, on their sum. */
export function totalLines(lines, taxRatePct) {
  const subtotalCents = Math.max(0, sumOf(lines, 'cents'));
  const taxCents = taxOn(subtotalCents, taxRatePct);
  return { lines, subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

/** The prices that a job keeps. A form that has no waste type or zone yet leaves them out. */
export function pricesFor({ size, wasteType, zone, taxRatePct, taxExempt }) {
  return {
    sizeLabel: size.label,
    basePriceCents: size.basePriceCents,
    includedDays: size.includedDays,
    extraDayCents: size.extraDayCents,
    includedPounds: size.includedPounds,
    overagePerTonCents: size.overagePerTonCents,
    wasteTypeName: wasteType?.name,
    surchargeCents: wasteType?.surchargeCents ?? 0,
    zoneName: zone?.name,
    zoneFeeCents: zone?.feeCents ?? 0,
    taxRatePct: taxExempt ? 0 : (zone?.taxRatePct ?? taxRatePct),
    taxExempt: taxExempt || undefined,
  };
}

export function quoteRental({ prices, dropDate, pickupDate, discounts = [] }) {
  const days = dropDate && pickupDate ? daysBetween(dropDate, pickupDate) : 0;
  const extraDays = Math.max(0, days - prices.includedDays);
  const additions = [
    { code: 'zone', cents: prices.zoneFeeCents, params: { zone: prices.zoneName } },
    { code: 'waste', cents: prices.surchargeCents, params: { waste: prices.wasteTypeName } },
    {
      code: 'extra_days',
      cents: extraDays * prices.extraDayCents,
      params: { count: extraDays, rate: prices.extraDayCents },
    },
    ...discounts.map(({ cents, reason }) => ({ code: 'discount', cents: -cents, params: { reason } })),
  ];
  const base = {
    code: 'base',
    cents: prices.basePriceCents,
    params: { size: prices.sizeLabel, count: prices.includedDays },
  };
  return totalLines([base, ...additions.filter(({ cents }) => cents !== 0)], prices.taxRatePct);
}

export const wasteFitsSize = ({ allowedSizeIds }, sizeId) =>
  allowedSizeIds.length === 0 || allowedSizeIds.includes(sizeId);
