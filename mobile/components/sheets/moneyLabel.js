import { sumOf } from '#domain/money.js';

/** What a preview's lines come to, with their tax. A credit is negative. */
export const linesTotal = ({ lines, taxCents }) => sumOf(lines, 'cents') + taxCents;

/** A button's words with what it will cost, since the figures may be scrolled out of sight. */
export const withPrice = (t, action, job) => (preview) => {
  if (!preview) return action;
  const total = linesTotal(preview);
  // A request is quoted anew as a whole, which is no news while its total stays the same.
  const unchanged = job?.status === 'requested' && total === job.totalCents;
  const cents = preview.chargeCents + preview.holdCents || (unchanged ? 0 : total);
  return cents > 0 ? t('sheets.withPrice', { action, cents }) : action;
};

/** The same for an action that may send money back. */
export const withRefund = (t, action) => (preview) =>
  preview?.refundCents > 0 ? t('sheets.withRefund', { action, cents: preview.refundCents }) : action;
