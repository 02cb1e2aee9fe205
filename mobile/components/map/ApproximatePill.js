import { isApproximate } from '#domain/pin.js';
import { useTranslation } from '../../localization/useTranslation';
import { Pill } from '../ui';

/** Says so when a pin, or a job's pin, is only approximate. */
export function ApproximatePill({ pin, style }) {
  const { t } = useTranslation();
  if (!isApproximate(pin)) return null;
  return <Pill tone="warning" icon="alert-triangle" label={t('map.approximate')} style={style} />;
}
