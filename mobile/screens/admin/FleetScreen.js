import { useState } from 'react';
import { EmptyState, Screen } from '../../components/common';
import { List } from '../../components/common/List';
import { ContainerCard } from '../../components/fleet/ContainerCard';
import { ContainerSheet } from '../../components/fleet/ContainerSheet';
import { FleetCalendar } from '../../components/fleet/FleetCalendar';
import { IconButton, Segmented } from '../../components/ui';
import { useTranslation } from '../../localization/useTranslation';
import { useListContainersQuery } from '../../store/endpoints/containers';

const VIEWS = ['containers', 'availability'];
const isRetired = ({ state }) => state === 'retired';

export default function FleetScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListContainersQuery();
  const [view, setView] = useState(VIEWS[0]);
  const [openId, setOpenId] = useState(null);

  const fleet = query.data?.items ?? [];
  const working = fleet.filter((container) => !isRetired(container));
  const out = working.filter(({ state }) => state === 'on_site').length;
  const open = fleet.find(({ id }) => id === openId);
  const add = {
    title: t('reports.fleet.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('AddContainers'),
  };

  const header = fleet.length > 0 && (
    <Segmented
      label={t('reports.fleet.view')}
      options={VIEWS.map((value) => ({ value, label: t(`reports.fleet.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );

  return (
    <Screen
      title={t('reports.fleet.title')}
      subtitle={fleet.length > 0 && t('reports.fleet.summary', { yard: working.length - out, out })}
      right={
        fleet.length > 0 && (
          <IconButton variant="accent" icon={add.icon} label={add.title} onPress={add.onPress} />
        )
      }
      scroll={view === 'availability'}
    >
      {view === 'availability' ? (
        <>
          {header}
          <FleetCalendar fleet={fleet} />
        </>
      ) : (
        <List
          query={query}
          items={[...working, ...fleet.filter(isRetired)]}
          header={header}
          renderItem={({ item }) => <ContainerCard container={item} onOpen={setOpenId} />}
          empty={
            <EmptyState
              icon="dumpster"
              title={t('reports.fleet.empty')}
              message={t('reports.fleet.emptyHint')}
              action={add}
            />
          }
        />
      )}
      {open && <ContainerSheet container={open} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
