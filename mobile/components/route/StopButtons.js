import { nextDriverMove } from '#domain/job-status.js';
import { isApproximate } from '#domain/pin.js';
import { stopKind } from '#domain/route.js';
import { useTranslation } from '../../localization/useTranslation';
import { openMapsApp } from '../../services/mapsApp';
import { toast } from '../../services/toast';
import { Button } from '../ui';

export function NavigateButton({ job, ...rest }) {
  const { t } = useTranslation();
  // An approximate pin can be kilometres from the house.
  const place = isApproximate(job) ? job.address : `${job.lat},${job.lng}`;
  return (
    <Button
      size="large"
      variant="secondary"
      icon="navigation"
      title={t('driver.stop.navigate')}
      onPress={() => openMapsApp(place).catch(() => toast.error(t('driver.stop.noMapsApp')))}
      {...rest}
    />
  );
}

/** The one step that comes next at a stop. `steps` is from useStopSteps. */
export function NextStepButton({ job, steps, ...rest }) {
  const { t } = useTranslation();
  const { causes } = nextDriverMove(job) ?? {};
  if (!causes) return null;
  const leaving = causes === 'depart';
  return (
    <Button
      size="large"
      icon={leaving ? 'truck' : 'check'}
      title={leaving ? t('driver.step.enRoute') : t(`driver.step.${stopKind(job)}`)}
      onPress={() => (leaving ? steps.depart(job) : steps.open(causes, job))}
      {...rest}
    />
  );
}
