import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { RentalCard } from '../booking/RentalCard';
import { EmptyState, Screen } from '../common';
import { PinMap } from '../map';
import { Button, Notice, Text } from '../ui';
import { LinkReceipts } from './LinkReceipts';

const LOOKS = {
  processing: { icon: 'clock', tone: 'info' },
  direct: { icon: 'dollar-sign', tone: 'info' },
  cancelled: { icon: 'x-circle', tone: 'neutral' },
  held: { icon: 'check', tone: 'success' },
  paid: { icon: 'check', tone: 'success' },
};

function outcomeOf({ paymentState, dueCents, state }) {
  if (paymentState === 'processing') return 'processing';
  if (dueCents > 0) return 'direct';
  if (state === 'cancelled') return 'cancelled';
  return paymentState === 'authorized' ? 'held' : 'paid';
}

/** Where the order stands when the link has nothing more to ask. */
export function LinkOutcome({ link, testPayments, onBack, onMovePin, onOpenReceipt, onRefresh }) {
  const { t } = useTranslation();
  const format = useFormat();
  const outcome = outcomeOf(link);
  const words = { business: link.business.name, cents: link.dueCents || link.bill.totalCents };
  return (
    <Screen
      title={t('booking.done.number', { number: link.number })}
      subtitle={link.business.name}
      onBack={onBack}
      onRefresh={onRefresh}
    >
      <EmptyState
        {...LOOKS[outcome]}
        title={t(`booking.link.${outcome}.title`, words)}
        message={t(`booking.link.${outcome}.hint`, words)}
      />
      {testPayments && LOOKS[outcome].tone === 'success' && (
        <Notice tone="warning" icon="info" title={t('payment.test')} />
      )}
      <LinkReceipts receipts={link.receipts} onOpen={onOpenReceipt} />
      {outcome !== 'cancelled' && (
        <RentalCard
          rental={link}
          cents={link.bill.totalCents}
          label={outcome === 'paid' ? t('booking.link.paidInFull') : undefined}
        />
      )}
      {link.pin && (
        <>
          <PinMap pin={link.pin} />
          <Button variant="secondary" icon="map-pin" title={t('booking.link.movePin')} onPress={onMovePin} />
        </>
      )}
      {Boolean(link.business.phone) && (
        <Text selectable variant="small" color="quiet" align="center">
          {t('booking.link.questions', { phone: format.phone(link.business.phone) })}
        </Text>
      )}
    </Screen>
  );
}
