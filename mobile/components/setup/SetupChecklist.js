import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../../localization/useTranslation';
import { useListSizesQuery, useListWasteTypesQuery, useListZonesQuery } from '../../store/endpoints/catalog';
import { useListContainersQuery } from '../../store/endpoints/containers';
import { CatalogSheet } from '../catalog/CatalogSheet';
import { Button, Card, Icon, Menu, MenuRow, Pill, Section } from '../ui';

const ICONS = { zone: 'map', size: 'dollar-sign', containers: 'dumpster', wasteType: 'trash-2' };
const STEPS = Object.keys(ICONS);

/** For each step, whether it is done, or undefined while that isn't known. */
function useProgress() {
  const hasActive = ({ data }) => data?.some(({ active }) => active);
  return {
    zone: hasActive(useListZonesQuery()),
    size: hasActive(useListSizesQuery()),
    containers: useListContainersQuery().data?.items.some(({ state }) => state !== 'retired'),
    wasteType: hasActive(useListWasteTypesQuery()),
  };
}

/** Leads a new business to its first booking. Once it is `booked`, this draws and fetches nothing. */
export function SetupChecklist({ booked }) {
  return booked ? null : <Checklist />;
}

function Checklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useProgress();
  const [adding, setAdding] = useState(null);
  if (STEPS.some((step) => progress[step] === undefined)) return null;

  const done = STEPS.filter((step) => progress[step]).length;
  function open(step) {
    if (step !== 'containers') return progress[step] ? navigation.navigate('Pricing') : setAdding(step);
    // A container is of a size, so that comes first.
    return progress.size ? navigation.navigate('AddContainers') : setAdding('size');
  }

  return (
    <>
      {done === STEPS.length ? (
        <Ready onShare={() => navigation.navigate('ShareCode')} />
      ) : (
        <Section
          title={t('setup.checklist.title')}
          action={
            <Pill tone="success" label={t('setup.checklist.progress', { done, total: STEPS.length })} />
          }
        >
          <Menu>
            {STEPS.map((step) => (
              <Step key={step} step={step} done={progress[step]} onPress={() => open(step)} />
            ))}
            <MenuRow
              icon="share-2"
              tone="neutral"
              title={t('setup.share.title')}
              subtitle={t('setup.checklist.shareLast')}
            />
          </Menu>
        </Section>
      )}
      {adding && <CatalogSheet brief kind={adding} onClose={() => setAdding(null)} />}
    </>
  );
}

function Step({ step, done, onPress }) {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon={ICONS[step]}
      tone={done ? 'success' : 'warning'}
      title={t(`setup.checklist.${step}.title`)}
      subtitle={t(done ? 'common.done' : `setup.checklist.${step}.hint`)}
      right={done ? <Icon name="check-circle" color="primary" /> : undefined}
      onPress={onPress}
    />
  );
}

function Ready({ onShare }) {
  const { t } = useTranslation();
  return (
    <Card selected>
      <Section title={t('setup.checklist.ready')} hint={t('setup.checklist.readyHint')} />
      <Button icon="share-2" title={t('setup.share.title')} onPress={onShare} />
    </Card>
  );
}
