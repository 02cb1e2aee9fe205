import { useTranslation } from '../../localization/useTranslation';
import { Pill } from '../ui';

export const STATUS_LOOK = {
  requested: { tone: 'warning', icon: 'clock' },
  accepted: { tone: 'info', icon: 'check' },
  scheduled: { tone: 'info', icon: 'calendar' },
  en_route_drop: { tone: 'info', icon: 'truck' },
  on_site: { tone: 'success', icon: 'map-pin' },
  en_route_pick: { tone: 'info', icon: 'truck' },
  completed: { tone: 'neutral', icon: 'check-circle' },
  declined: { tone: 'danger', icon: 'slash' },
  cancelled: { tone: 'danger', icon: 'x-circle' },
};

export function StatusPill({ status, style }) {
  const { t } = useTranslation();
  return <Pill label={t(`status.${status}`)} style={style} {...STATUS_LOOK[status]} />;
}
