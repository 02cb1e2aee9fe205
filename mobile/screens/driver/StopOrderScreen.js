import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { refusalText } from '#domain/refusal.js';
import { arrange, routeMeters, stopsOn } from '#domain/route.js';
import { suggestOrder } from '#domain/suggest-order.js';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { PinMap } from '../../components/map';
import { SortableStops } from '../../components/route/SortableStops';
import { useSaveChange } from '../../components/route/StopForm';
import { mapStops, miles } from '../../components/route/stopText';
import { Button, ConfirmSheet, Notice, Row, Text } from '../../components/ui';
import { useSession } from '../../hooks';
import { useDriverRoute } from '../../hooks/useDriverRoute';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';

const idsOf = (stops) => stops.map(({ id }) => id);

/** A day's stops as the person has arranged them so far. Stops that come or go meanwhile are taken in. */
function useDraftOrder(route, day) {
  const [draft, setDraft] = useState({ ids: [] });
  const saved = useMemo(() => (route ? stopsOn(route.jobs, day, route.today) : []), [day, route]);
  const stops = useMemo(() => arrange(saved, draft.ids), [draft, saved]);
  return {
    stops,
    changed: stops.some((stop, index) => stop !== saved[index]),
    /** What a suggestion that is on screen saves, in metres. */
    saving: draft.before && routeMeters(draft.before) - routeMeters(stops),
    move: (ids) => setDraft({ ids }),
    propose: (shorter) => setDraft({ ids: idsOf(shorter), before: stops }),
    reject: () => setDraft({ ids: idsOf(draft.before) }),
  };
}

export default function StopOrderScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const driverId = params?.driverId ?? user.id;
  const query = useDriverRoute(driverId);
  const day = params?.day ?? query.data?.today;
  const order = useDraftOrder(query.data, day);
  const save = useSaveChange();
  const [phase, setPhase] = useState('editing');
  const { stops, changed } = order;

  usePreventRemove(changed && phase !== 'leaving', () => setPhase('asking'));
  useEffect(() => {
    if (phase === 'leaving') navigation.goBack();
  }, [navigation, phase]);

  const saveOrder = () =>
    save(
      { action: 'order', body: { driverId, date: day, jobIds: idsOf(stops) } },
      t('driver.order.saved'),
    ).then(
      () => setPhase('leaving'),
      (refusal) => toast.error(refusalText(t, refusal)),
    );

  return (
    <Screen
      scroll={false}
      title={t('driver.order.title')}
      subtitle={stops.length > 1 && t('driver.route.estimate', { miles: miles(routeMeters(stops)) })}
      footer={stops.length > 1 && <Actions order={order} onSave={saveOrder} />}
    >
      <QueryState
        query={query}
        isEmpty={() => stops.length < 2}
        empty={<EmptyState icon="list" title={t('driver.order.tooFew')} />}
      >
        {() => <Arranging order={order} />}
      </QueryState>
      <ConfirmSheet
        danger
        visible={phase === 'asking'}
        title={t('driver.order.leaveTitle')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => setPhase('leaving')}
        onClose={() => setPhase('editing')}
      />
    </Screen>
  );
}

function Arranging({ order }) {
  const { t } = useTranslation();
  return (
    <SortableStops stops={order.stops} onChange={order.move}>
      <PinMap stops={mapStops(order.stops)} height={140} />
      <Text variant="small" color="quiet">
        {t('driver.order.hint')}
      </Text>
    </SortableStops>
  );
}

function Actions({ order, onSave }) {
  const { t } = useTranslation();

  function suggest() {
    const shorter = suggestOrder(order.stops);
    if (shorter === order.stops) toast.show({ message: t('driver.order.noShorter') });
    else order.propose(shorter);
  }

  if (order.saving > 0) {
    return (
      <>
        <Notice
          tone="success"
          icon="zap"
          message={t('driver.order.shorter', { miles: miles(order.saving) })}
        />
        <Row>
          <Button
            flex
            size="large"
            variant="outline"
            title={t('driver.order.reject')}
            onPress={order.reject}
          />
          <Button flex size="large" title={t('driver.order.accept')} onPress={onSave} />
        </Row>
      </>
    );
  }
  return (
    <Row>
      <Button flex size="large" variant="secondary" title={t('driver.order.suggest')} onPress={suggest} />
      <Button flex size="large" title={t('driver.order.save')} disabled={!order.changed} onPress={onSave} />
    </Row>
  );
}
