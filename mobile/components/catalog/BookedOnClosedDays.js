import { useEffect } from 'react';
import { isClosedOn } from '#domain/booking-dates.js';
import { nextStop } from '#domain/job-status.js';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useListJobsInfiniteQuery } from '../../store/endpoints/jobs';
import { Notice } from '../ui';

const OPEN_JOBS = { state: 'open', limit: 200 };
const DAYS_SHOWN = 4;

function useOpenJobs() {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useListJobsInfiniteQuery(OPEN_JOBS);
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [fetchNextPage, hasNextPage, isError, isFetching]);
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

const daysOfStops = (job) => (nextStop(job) === 'drop' ? [job.dropDate, job.pickupDate] : [job.nextStopDate]);

/** Names the jobs with a stop on a day that is open under `rules`, and that `closing` would close. */
export function BookedOnClosedDays({ rules, closing }) {
  const { t } = useTranslation();
  const { shortDay } = useFormat();
  const { today } = useSession().business;
  const jobs = useOpenJobs();
  const changed = { ...rules, ...closing };
  const days = [...new Set(jobs.flatMap(daysOfStops))]
    .filter((day) => day >= today && isClosedOn(changed, day) && !isClosedOn(rules, day))
    .sort();
  if (days.length === 0) return null;

  const numbersOn = (day) =>
    jobs
      .filter((job) => daysOfStops(job).includes(day))
      .map(({ number }) => `#${number}`)
      .reverse();
  const lines = days.slice(0, DAYS_SHOWN).map((day) => `${shortDay(day)}: ${numbersOn(day).join(', ')}`);
  if (days.length > DAYS_SHOWN) lines.push(t('setup.days.moreDays', { count: days.length - DAYS_SHOWN }));
  return (
    <Notice
      tone="warning"
      title={t('setup.days.booked')}
      message={[...lines, t('setup.days.bookedHint')].join('\n')}
    />
  );
}
