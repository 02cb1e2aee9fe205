import { Screen } from '../../components/common';
import { FilteredJobs } from '../../components/dispatch/FilteredJobs';
import { FilterSheet } from '../../components/dispatch/FilterSheet';
import { IconButton, Row, SearchField, Unhurried } from '../../components/ui';
import { useSheet } from '../../hooks';
import { useJobFilters } from '../../hooks/useJobFilters';
import { useTranslation } from '../../localization/useTranslation';

export default function JobsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { filters, change, query } = useJobFilters(route.params);
  const { sheet, show, close } = useSheet();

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

  return (
    <Screen scroll={false} title={t('common.tabs.Jobs')} right={buttons} header={search} sheet={sheet}>
      <Unhurried>
        <FilteredJobs filters={filters} change={change} query={query} />
      </Unhurried>
    </Screen>
  );
}

const FILL = { flex: 1 };
