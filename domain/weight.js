import { Refusal } from './refusal.js';

export const POUNDS_PER_TON = 2000;
export const CONFIRM_ABOVE_POUNDS = 12 * POUNDS_PER_TON;
const MAX_TONS = 50;

// Going through millionths keeps binary fractions from tipping a half pound the wrong way.
export const tonsToPounds = (tons) => Math.round(Math.round(tons * 1e6) / 500);

export const poundsToTons = (pounds) => pounds / POUNDS_PER_TON;

/** The weight of a load in whole pounds, from either unit, or null if neither is given. */
export function loadPounds({ tons, pounds }) {
  if (tons != null && pounds != null) throw new Refusal('weight_one_unit', { field: 'tons' });
  if (tons == null && pounds == null) return null;
  const weight = pounds == null ? tonsToPounds(tons) : Math.round(pounds);
  if (weight <= MAX_TONS * POUNDS_PER_TON) return weight;
  const looksLikePounds = tons >= 100 && tons <= MAX_TONS * POUNDS_PER_TON;
  throw new Refusal(looksLikePounds ? 'weight_maybe_pounds' : 'weight_too_heavy', {
    field: pounds == null ? 'tons' : 'pounds',
    params: { typed: tons, max: MAX_TONS },
  });
}

/** Reads a weight as typed in `unit` (`tons` or `pounds`) into `{tons}` or `{pounds}`. */
export function parseWeight(typed, unit) {
  const match =
    /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(\.\d*)?\s*(t|tons?|toneladas?|lbs?|pounds?|libras?)?\.?$/i.exec(
      typed.trim(),
    );
  if (!match || !/\d/.test(typed)) throw new Refusal('weight_unreadable');
  const [, whole, fraction = '', suffix = unit] = match;
  const amount = Number(whole.replaceAll(',', '') + fraction);
  const weight = /^t/i.test(suffix) ? { tons: amount } : { pounds: amount };
  loadPounds(weight);
  return weight;
}
