import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import { Text } from '../ui';

const HOUR_SECONDS = 3600;

/** The time left to pay. It ticks through the last hour; before that it names the deadline. */
export function Countdown({ until }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.max(0, Math.floor((Date.parse(until) - now) / 1000));
  const left = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Text role="timer" variant="heading" color="danger" style={STEADY}>
      {seconds < HOUR_SECONDS
        ? t('orders.timeLeft', { left })
        : t('orders.payBy', { at: format.dateTime(until) })}
    </Text>
  );
}

// In line with the words of the Notice that holds it.
const STEADY = { marginLeft: 28, fontVariant: ['tabular-nums'] };
