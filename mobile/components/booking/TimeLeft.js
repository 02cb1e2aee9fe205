import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/useCountdown';
import { Notice } from '../ui';

/** How long a request whose card failed is still held. */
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
