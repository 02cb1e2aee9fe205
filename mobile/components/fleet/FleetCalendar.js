import { useState } from 'react';
import { useTranslation } from '../../localization/useTranslation';
import { AvailabilityCalendar } from '../calendar';
import { Text } from '../ui';
import { SizeChoice } from './SizeChoice';

export function FleetCalendar({ fleet }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(null);
  const labels = new Map(fleet.map(({ sizeId, sizeLabel }) => [sizeId, sizeLabel]));
  const sizes = [...labels].map(([id, label]) => ({ id, label }));
  const { id } = sizes.find((size) => size.id === chosenId) ?? sizes[0];
  return (
    <>
      <SizeChoice sizes={sizes} value={id} onChange={setChosenId} />
      <AvailabilityCalendar sizeId={id} />
      <Text variant="small" color="quiet" align="center">
        {t('reports.fleet.calendarHint')}
      </Text>
    </>
  );
}
