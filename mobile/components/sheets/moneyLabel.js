import { sumOf } from '#domain/money.js';

/** What a preview's lines come to, with their tax. A credit is negative. */
export const linesTotal = ({ lines, taxCents }) => sumOf(lines, 'cents') + taxCents;

/** A button's words with what it will cost, since the figures may be scrolled out of sight. */
export const withPrice = (t, action) => (preview) => {
  const cents = preview ? preview.chargeCents + preview.holdCents || linesTotal(preview) : 0;
  return cents > 0 ? t('sheets.withPrice', { action, cents }) : action;
};
