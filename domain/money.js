import { Refusal } from './refusal.js';

export const MAX_PRICE_CENTS = 10_000_000;
const MILLION = 1_000_000;

/** amount × numerator ÷ denominator for whole numbers of zero or more, exactly, with halves rounded up. */
export function prorate(amount, numerator, denominator) {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(amount) * BigInt(numerator) + divisor) / (2n * divisor));
}

// A rate has at most four decimals, so it is a whole number of parts per million.
const partsPerMillion = (ratePct) => Math.round(ratePct * 10_000);

export const taxOn = (cents, ratePct) => prorate(cents, partsPerMillion(ratePct), MILLION);

export const withoutTax = (totalCents, ratePct) =>
  prorate(totalCents, MILLION, MILLION + partsPerMillion(ratePct));

export const sumOf = (items, key) => items.reduce((total, item) => total + item[key], 0);

export const clamp = (value, least, most) => Math.max(least, Math.min(most, value));

/** Reads dollars as people type them: `$1,250`, `1250.00`, `.5`. */
export function parseDollars(typed) {
  const text = typed.replace(/^\s*(?:US)?\$|(?:\$|USD)\s*$/gi, '').trim();
  if (!text) throw new Refusal('required');
  if (/^\$?[-−(]/.test(text)) throw new Refusal('amount_negative');
  if (/^[\d.]*,\d{1,2}$/.test(text)) throw new Refusal('amount_comma', { params: { typed: text } });
  const match = /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d*))?$/.exec(text);
  if (!match || text === '.') throw new Refusal('amount_unreadable');
  const [, dollars, fraction = ''] = match;
  if (fraction.length > 2) throw new Refusal('amount_fraction');
  const cents = Number(dollars.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
  if (cents > MAX_PRICE_CENTS) throw new Refusal('amount_too_big', { params: { cents: MAX_PRICE_CENTS } });
  return cents;
}

export const groupThousands = (whole) => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

export function formatMoney(cents) {
  const size = Math.abs(cents);
  const fraction = String(size % 100).padStart(2, '0');
  return `${cents < 0 ? '-' : ''}$${groupThousands(Math.floor(size / 100))}.${fraction}`;
}
