import { useEffect } from 'react';
import { useFormat } from '../../hooks';
import { useCountdown } from '../../hooks/useCountdown';
import { useTranslation } from '../../localization/useTranslation';
import { Notice } from '../ui';

/** How long a request whose card failed is still held. */
export function TimeLeft({ payBy, onLapse }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { seconds, clock } = useCountdown(payBy);
  const lapsed = seconds === 0;
  useEffect(() => void (lapsed && onLapse()), [lapsed, onLapse]);
  const title = clock
    ? t('booking.declined.held', { time: clock })
    : t('booking.declined.heldUntil', { time: format.dateTime(payBy) });
  return <Notice tone="warning" icon="clock" title={title} message={t('booking.declined.hint')} />;
}
