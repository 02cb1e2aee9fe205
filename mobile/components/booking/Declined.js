import { useTranslation } from '../../localization/useTranslation';
import { EmptyState, QueryState, Screen } from '../common';
import { CardChooser } from '../payment';
import { Button, Notice } from '../ui';
import { RentalCard } from './RentalCard';
import { TimeLeft } from './TimeLeft';

/** The job exists and its container is held, but only until `payBy`. */
export function Declined({ checkout, onOpen, onRebook, onStartAnother }) {
  const { t } = useTranslation();
  const { declinedQuery, card, busy, error, retryCard } = checkout;
  const job = declinedQuery.currentData;
  const another = <Button variant="ghost" title={t('booking.declined.another')} onPress={onStartAnother} />;

  if (job?.state === 'cancelled') {
    return (
      <Screen
        title={t('booking.declined.title')}
        footer={<Button title={t('booking.declined.rebook')} onPress={onRebook} />}
      >
        <EmptyState
          icon="clock"
          tone="warning"
          title={t('booking.declined.lapsed')}
          message={t('booking.declined.lapsedHint')}
        >
          {another}
        </EmptyState>
      </Screen>
    );
  }

  const footer = job && (
    <>
      <Notice tone="danger" message={error?.message} />
      <Button
        icon="lock"
        title={t('booking.pay.byCard', { cents: job.totalCents })}
        busy={busy}
        onPress={retryCard}
      />
    </>
  );
  return (
    <Screen title={t('booking.declined.title')} footer={footer}>
      <QueryState query={declinedQuery}>
        {(shown) => (
          <>
            {shown.payBy && <TimeLeft payBy={shown.payBy} onLapse={declinedQuery.refetch} />}
            <CardChooser choice={card} />
            <RentalCard rental={shown} cents={shown.totalCents} />
            <Button variant="secondary" title={t('booking.declined.open')} onPress={() => onOpen(shown)} />
            {another}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
