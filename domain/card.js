const BRANDS = [
  ['Visa', /^4/],
  ['Mastercard', /^(5[1-5]|2[2-7])/],
  ['Amex', /^3[47]/],
  ['Discover', /^6(011|4[4-9]|5)/],
];

export const cardBrand = (digits) => BRANDS.find(([, start]) => start.test(digits))?.[0] ?? 'Card';

export function isCardNumber(digits) {
  if (!/^\d{13,19}$/.test(digits)) return false;
  const checksum = [...digits].reverse().reduce((sum, digit, place) => {
    const value = Number(digit) * (place % 2 ? 2 : 1);
    return sum + (value > 9 ? value - 9 : value);
  }, 0);
  return checksum % 10 === 0;
}

/** A card works through the last day of its month. */
export const isCardExpired = ({ expYear, expMonth }, today) =>
  `${expYear}-${String(expMonth).padStart(2, '0')}` < today.slice(0, 7);
