import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import { useCountdown } from '../../hooks/useCountdown';
import { Text } from '../ui';

const HOUR_SECONDS = 3600;

/** The time left to pay. It ticks through the last hour; before that it names the deadline. */
export function Countdown({ until }) {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = useCountdown(until);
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
