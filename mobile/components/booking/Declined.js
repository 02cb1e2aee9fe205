import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/useCountdown';
import { EmptyState, QueryState, Screen } from '../common';
import { CardChooser } from '../payment';
import { Button, Notice } from '../ui';
import { RentalCard } from './RentalCard';

/** The job exists and its container is held, but only until `payBy`. */
export function Declined({ checkout, onOpen, onRebook }) {
  const { t } = useTranslation();
  const { declinedQuery, card, busy, error, retryCard } = checkout;
  const job = declinedQuery.currentData;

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
        />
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
            <Button variant="ghost" title={t('booking.declined.open')} onPress={() => onOpen(shown)} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function TimeLeft({ payBy, onLapse }) {
  const { t } = useTranslation();
  const seconds = useCountdown(payBy);
  const lapsed = seconds === 0;
  useEffect(() => void (lapsed && onLapse()), [lapsed, onLapse]);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Notice
      tone="warning"
      icon="clock"
      title={t('booking.declined.held', { time })}
      message={t('booking.declined.hint')}
    />
  );
}
