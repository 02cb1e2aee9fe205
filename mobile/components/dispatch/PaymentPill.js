import { useTranslation } from '../../localization/useTranslation';
import { Pill } from '../ui';

const LOOK = {
  unpaid: { tone: 'warning', icon: 'dollar-sign' },
  processing: { tone: 'info', icon: 'loader' },
  authorized: { tone: 'info', icon: 'credit-card' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  paid: { tone: 'success', icon: 'check' },
  balance_due: { tone: 'warning', icon: 'dollar-sign' },
  refund_due: { tone: 'warning', icon: 'rotate-ccw' },
  refunded: { tone: 'neutral', icon: 'rotate-ccw' },
  none: { tone: 'neutral', icon: 'minus' },
};

export function PaymentPill({ state }) {
  const { t } = useTranslation();
  return <Pill label={t(`paymentState.${state}`)} {...LOOK[state]} />;
}
