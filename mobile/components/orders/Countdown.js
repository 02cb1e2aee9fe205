import { useFormat } from '../../hooks';
import { useCountdown } from '../../hooks/useCountdown';
import { useTranslation } from '../../localization/useTranslation';
import { Text } from '../ui';

/** The time left to pay. It ticks through the last hour; before that it names the deadline. */
export function Countdown({ until }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useCountdown(until);
  return (
    <Text role="timer" variant="heading" color="danger" style={STEADY}>
      {clock ? t('orders.timeLeft', { left: clock }) : t('orders.payBy', { at: format.dateTime(until) })}
    </Text>
  );
}

// In line with the words of the Notice that holds it.
const STEADY = { marginLeft: 28, fontVariant: ['tabular-nums'] };
