// The short lists under a day's stops. Each draws nothing when it is empty.
import { useState } from 'react';
import { stopKind } from '#domain/route.js';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { Button, Menu, MenuRow, Section } from '../ui';
import { STOP_ICONS, stopTitle } from './stopText';

const ROWS_AT_FIRST = 6;

function JobRows({ title, jobs, rowOf, onPress }) {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  if (jobs.length === 0) return null;
  const shown = all ? jobs : jobs.slice(0, ROWS_AT_FIRST);
  return (
    <Section title={title}>
      <Menu>
        {shown.map((job) => (
          <MenuRow key={job.id} subtitle={job.address} onPress={() => onPress(job)} {...rowOf(job)} />
        ))}
      </Menu>
      {shown.length < jobs.length && (
        <Button
          variant="ghost"
          title={t('driver.route.showAll', { count: jobs.length })}
          onPress={() => setAll(true)}
        />
      )}
    </Section>
  );
}

export function LoadsToWeigh({ jobs, onWeigh }) {
  const { t } = useTranslation();
  const rowOf = (job) => ({
    icon: 'weight',
    tone: 'warning',
    title: t('driver.route.addWeightFor', { code: job.containerCode ?? `#${job.number}` }),
  });
  return <JobRows title={t('driver.route.toWeigh')} jobs={jobs} rowOf={rowOf} onPress={onWeigh} />;
}

export function DoneToday({ jobs, onOpen }) {
  const { t } = useTranslation();
  const rowOf = (job) => ({
    icon: job.waiting ? 'upload-cloud' : 'check',
    tone: job.waiting ? 'warning' : 'success',
    title: t(job.pickedUpDate ? 'driver.route.pickedUp' : 'driver.route.delivered', {
      code: job.containerCode ?? `#${job.number}`,
    }),
    subtitle: job.waiting ? `${job.address}\n${t('driver.outbox.waiting')}` : job.address,
  });
  return <JobRows title={t('driver.route.done')} jobs={jobs} rowOf={rowOf} onPress={onOpen} />;
}

export function ComingUp({ jobs, onOpen }) {
  const { t } = useTranslation();
  const { shortDay } = useFormat();
  const rowOf = (job) => ({
    icon: STOP_ICONS[stopKind(job)],
    tone: 'neutral',
    title: stopTitle(t, job),
    subtitle: `${shortDay(job.nextStopDate)} · ${job.address}`,
  });
  return <JobRows title={t('driver.route.comingUp')} jobs={jobs} rowOf={rowOf} onPress={onOpen} />;
}
