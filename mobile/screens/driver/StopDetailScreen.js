import { canDo } from '#domain/job-actions.js';
import { nextDriverMove } from '#domain/job-status.js';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { NextStepButton } from '../../components/route/StopButtons';
import { StopLoad, StopPhotos, StopPlace } from '../../components/route/StopFacts';
import { stopTitle } from '../../components/route/stopText';
import { UnsentChanges } from '../../components/route/UnsentChanges';
import { useStopSteps } from '../../components/route/useStopSteps';
import { Button, Stack, Unhurried } from '../../components/ui';
import { useFormat, useSession } from '../../hooks';
import { useStop } from '../../hooks/useDriverRoute';
import { useTranslation } from '../../localization/useTranslation';

export default function StopDetailScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { shortDay } = useFormat();
  const query = useStop(params.id);
  const { job, route } = query.data ?? {};
  const steps = useStopSteps(route, { onFinished: () => navigation.goBack() });

  return (
    <Screen
      title={job ? stopTitle(t, job) : t('driver.stop.title')}
      subtitle={job?.nextStopDate && `#${job.number} · ${shortDay(job.nextStopDate)}`}
      footer={job && mainAction(job, steps, t)}
      sheet={steps.sheet}
      onRefresh={query.refetch}
    >
      <UnsentChanges jobId={params.id} />
      {query.error?.status === 404 ? (
        <EmptyState
          icon="user-x"
          tone="warning"
          title={t('driver.stop.gone')}
          message={t('driver.stop.goneHint')}
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <Unhurried>
              <StopPlace job={job} today={route.today} />
              <StopLoad job={job} />
              <Reports job={job} route={route} steps={steps} />
              <StopPhotos job={job} />
            </Unhurried>
          )}
        </QueryState>
      )}
    </Screen>
  );
}

function mainAction(job, steps, t) {
  if (nextDriverMove(job)) return <NextStepButton job={job} steps={steps} />;
  if (job.status !== 'completed') return null;
  const title = job.pounds == null ? t('driver.weigh.add') : t('driver.weigh.correct');
  return <Button size="large" icon="weight" title={title} onPress={() => steps.open('weight', job)} />;
}

function Reports({ job, route, steps }) {
  const { t } = useTranslation();
  const { role } = useSession();
  const report = (name, icon, title) => (
    <Button size="large" variant="outline" icon={icon} title={title} onPress={() => steps.open(name, job)} />
  );
  return (
    <Stack gap="sm">
      {canDo(job, role, 'problem') && report('problem', 'alert-triangle', t('driver.problem.open'))}
      {canDo(job, role, 'fees') && route.feeTypes.length > 0 && report('fee', 'tag', t('driver.fee.title'))}
    </Stack>
  );
}
