import { isOverdue } from '#domain/route.js';
import { useTranslation } from '../../localization/useTranslation';
import { StatusPill } from '../common';
import { Pill, Row } from '../ui';

export function WaitingPill() {
  const { t } = useTranslation();
  return <Pill tone="warning" icon="upload-cloud" label={t('driver.outbox.waiting')} />;
}

export function StopPills({ job, today }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap={6}>
      <StatusPill status={job.status} />
      {isOverdue(job, today) && (
        <Pill
          tone="danger"
          icon="alert-circle"
          label={t('driver.stop.overdue', { date: job.nextStopDate })}
        />
      )}
      {isOverdue(job, today) && job.pickupRequestedDate > today && (
        <Pill
          tone="warning"
          icon="clock"
          label={t('driver.stop.notReady', { date: job.pickupRequestedDate })}
        />
      )}
      {Boolean(job.problem) && (
        <Pill
          tone="danger"
          icon="alert-triangle"
          label={t('driver.stop.problem', { reason: t(`problem.${job.problem}`) })}
        />
      )}
      {job.waiting && <WaitingPill />}
    </Row>
  );
}
