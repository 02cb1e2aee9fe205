import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useListZonesQuery } from '../../store/endpoints/catalog';
import { useListDriversQuery } from '../../store/endpoints/people';
import { Chip, Row } from '../ui';

/** A chip for each filter that is on. `onClear(names)` takes one off. */
export function ActiveFilters({ filters: { view, from, to, driverId, zoneId }, onClear }) {
  const { t } = useTranslation();
  const format = useFormat();
  const driver = useListDriversQuery(undefined, { skip: !driverId }).data?.find(
    ({ userId }) => userId === driverId,
  );
  const zone = useListZonesQuery(undefined, { skip: !zoneId }).data?.find(({ id }) => id === zoneId);
  const dates = () =>
    from && to
      ? format.dayRange(from, to)
      : t(from ? 'dispatch.filter.since' : 'dispatch.filter.until', { date: from ?? to });

  const chips = [
    view && { names: ['view'], label: t(`dispatch.view.${view}`) },
    (from || to) && { names: ['from', 'to'], label: dates() },
    driverId && { names: ['driverId'], label: driver?.name ?? t('dispatch.filter.driverId') },
    zoneId && { names: ['zoneId'], label: zone?.name ?? t('dispatch.filter.zoneId') },
  ].filter(Boolean);
  if (chips.length === 0) return null;
  return (
    <Row wrap>
      {chips.map(({ names, label }) => (
        <Chip
          key={names[0]}
          icon="x"
          label={label}
          aria-label={t('dispatch.filter.remove', { label })}
          onPress={() => onClear(names)}
        />
      ))}
    </Row>
  );
}
