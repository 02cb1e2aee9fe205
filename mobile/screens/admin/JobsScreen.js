import { EmptyState, Screen } from '../../components/common';
import { ActiveFilters } from '../../components/dispatch/ActiveFilters';
import { FilterSheet } from '../../components/dispatch/FilterSheet';
import { JobList } from '../../components/dispatch/JobList';
import { IconButton, Row, SearchField, Segmented, Unhurried } from '../../components/ui';
import { useSheet } from '../../hooks';
import { JOB_TABS, useJobFilters } from '../../hooks/useJobFilters';
import { useTranslation } from '../../localization/useTranslation';
import { useGetHomeQuery } from '../../store/endpoints/home';
import { useListJobsInfiniteQuery } from '../../store/endpoints/jobs';

const cleared = (names) => Object.fromEntries(names.map((name) => [name, undefined]));
const NARROWING = ['view', 'from', 'to', 'driverId', 'zoneId'];

export default function JobsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { filters, change, query } = useJobFilters(route.params);
  const { sheet, show, close } = useSheet();
  const jobs = useListJobsInfiniteQuery(query);
  const neverBooked = useGetHomeQuery().data?.booked === false;
  const narrowed = NARROWING.some((name) => filters[name]);

  function apply(chosen) {
    close();
    change(chosen);
  }

  const buttons = (
    <>
      <IconButton
        variant="header"
        icon="users"
        label={t('dispatch.customers.title')}
        onPress={() => navigation.navigate('Customers')}
      />
      <IconButton
        variant="accent"
        icon="plus"
        label={t('dispatch.jobs.new')}
        onPress={() => navigation.navigate('Booking')}
      />
    </>
  );
  const search = (
    <Row>
      <SearchField
        label={t('dispatch.jobs.search')}
        value={filters.typed}
        onChangeText={(typed) => change({ typed })}
        style={FILL}
      />
      <IconButton
        variant="header"
        icon="sliders"
        label={t('dispatch.filter.title')}
        onPress={() => show(<FilterSheet filters={filters} onApply={apply} onClose={close} />)}
      />
    </Row>
  );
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

  return (
    <Screen scroll={false} title={t('common.tabs.Jobs')} right={buttons} header={search} sheet={sheet}>
      <Unhurried>
        {/* Another filter's jobs never stand in for these while they load. */}
        <JobList
          query={{ ...jobs, data: jobs.currentData }}
          header={tabs}
          collecting={filters.tab === 'unpaid'}
          empty={empty}
        />
      </Unhurried>{' '}
    </Screen>
  );
}

const FILL = { flex: 1 };
