import { useNavigation } from '@react-navigation/native';
import { JOB_TABS } from '../../hooks/useJobFilters';
import { useTranslation } from '../../localization/useTranslation';
import { useGetHomeQuery } from '../../store/endpoints/home';
import { useListJobsInfiniteQuery } from '../../store/endpoints/jobs';
import { EmptyState } from '../common';
import { Segmented } from '../ui';
import { ActiveFilters } from './ActiveFilters';
import { JobList } from './JobList';

const cleared = (names) => Object.fromEntries(names.map((name) => [name, undefined]));
const NARROWING = ['view', 'from', 'to', 'driverId', 'zoneId'];

/** The jobs that useJobFilters asks for, under its tabs and the filters in force. */
export function FilteredJobs({ filters, change, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobs = useListJobsInfiniteQuery(query);
  const neverBooked = useGetHomeQuery().data?.booked === false;
  const narrowed = NARROWING.some((name) => filters[name]);

  const tabs = (
    <>
      <Segmented
        label={t('dispatch.jobs.show')}
        options={JOB_TABS.map((value) => ({ value, label: t(`dispatch.jobs.tab.${value}`) }))}
        value={filters.tab}
        onChange={(tab) => change({ tab, view: undefined })}
      />
      <ActiveFilters filters={filters} onClear={(names) => change(cleared(names))} />
    </>
  );

  let empty = <EmptyState icon="check-circle" title={t(`dispatch.jobs.empty.${filters.tab ?? 'open'}`)} />;
  if (neverBooked) {
    const share = {
      title: t('dispatch.jobs.shareCode'),
      icon: 'share-2',
      onPress: () => navigation.navigate('ShareCode'),
    };
    empty = <EmptyState icon="clipboard" title={t('dispatch.jobs.none')} action={share} />;
  } else if (query.q || narrowed) {
    const widen = query.q
      ? {
          title: t('dispatch.jobs.searchAll'),
          onPress: () => change({ ...cleared(NARROWING), tab: undefined }),
        }
      : { title: t('dispatch.filter.clear'), onPress: () => change(cleared(NARROWING)) };
    empty = (
      <EmptyState
        icon="search"
        title={t('dispatch.jobs.noMatch')}
        message={query.q && t('dispatch.jobs.searchHint')}
        action={(filters.tab || narrowed) && { ...widen, variant: 'secondary' }}
      />
    );
  }

  // Another filter's jobs never stand in for these while they load.
  return (
    <JobList
      query={{ ...jobs, data: jobs.currentData }}
      header={tabs}
      collecting={filters.tab === 'unpaid'}
      empty={empty}
    />
  );
}
