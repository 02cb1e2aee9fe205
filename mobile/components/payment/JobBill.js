import { standingBill } from '#domain/ledger.js';
import { useTranslation } from '../../localization/useTranslation';
import { PriceLines } from './PriceLines';

/** Every charge and credit that stands on a job. While nothing is billed, it shows the quote. */
export function JobBill({ job: { invoices, creditNotes, quote, prices, totalCents } }) {
  const { t } = useTranslation();
  const standing = standingBill({ invoices: [...invoices, ...creditNotes] });
  const bill = standing.lines.length > 0 ? standing : quote;
  return (
    <PriceLines
      quote={bill}
      prices={prices}
      totalLabel={bill.totalCents === totalCents ? undefined : t('payment.asBooked')}
    />
  );
}
