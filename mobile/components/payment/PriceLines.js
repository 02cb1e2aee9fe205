import { lineLabel } from '#domain/localization/index.js';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { Divider, Stack, ValueRow } from '../ui';

/** Each line of a quote or an invoice, then subtotal, tax and total. Put it in a Card. */
export function PriceLines({ quote, prices = quote.prices, totalLabel }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { lines, subtotalCents, taxCents, totalCents } = quote;
  const taxKey = prices.taxExempt ? 'taxExempt' : prices.taxRatePct ? 'taxAt' : 'tax';
  return (
    <Stack gap="sm" testID="price-lines">
      {lines.map((line, index) => (
        <ValueRow key={index} label={line.label ?? lineLabel(t, line)} value={money(line.cents)} />
      ))}
      <Divider />
      {lines.length > 1 && <ValueRow label={t('payment.subtotal')} value={money(subtotalCents)} />}
      <ValueRow label={t(`payment.${taxKey}`, { rate: prices.taxRatePct })} value={money(taxCents)} />
      <ValueRow strong label={totalLabel ?? t('payment.total')} value={money(totalCents)} />
    </Stack>
  );
}
