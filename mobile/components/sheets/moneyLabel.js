/** A button's words with what it will cost, since the figures may be scrolled out of sight. */
export const withPrice = (t, action) => (preview) => {
  const cents = preview ? preview.chargeCents + preview.holdCents : 0;
  return cents > 0 ? t('sheets.withPrice', { action, cents }) : action;
};
