import { addDays } from '#domain/dates.js';
import { jobFilterForm } from '#domain/schemas/dispatch.js';
import { useForm, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useListZonesQuery } from '../../store/endpoints/catalog';
import { useListDriversQuery } from '../../store/endpoints/people';
import { DateField } from '../calendar';
import { Button, FieldPair, Notice, Sheet } from '../ui';
import { ChipGroup } from './ChipGroup';

/** Days from today. */
const RANGES = { any: [], today: [0, 0], tomorrow: [1, 1], week: [0, 6] };

/** Narrows the jobs list by `{from, to, driverId, zoneId}`. */
export function FilterSheet({ filters: { from, to, driverId, zoneId }, onApply, onClose }) {
  const { t } = useTranslation();
  const { today } = useSession().business;
  const drivers = useListDriversQuery();
  const zones = useListZonesQuery();
  const form = useForm({
    schema: jobFilterForm,
    initial: { from: from ?? '', to: to ?? '', driverId: driverId ?? '', zoneId: zoneId ?? '' },
    toInput: (values) =>
      Object.fromEntries(Object.entries(values).map(([key, value]) => [key, value || undefined])),
    onSubmit: onApply,
  });
  const { values, set } = form;

  const daysOf = (range) => [0, 1].map((end) => (range === 'any' ? '' : addDays(today, RANGES[range][end])));
  function chooseRange(range) {
    const [first, last] = daysOf(range);
    set('from', first);
    set('to', last);
  }
  const date = (name) => (
    <DateField
      label={t(`dispatch.filter.${name}`)}
      value={values[name]}
      error={form.errorOf(name)}
      onChange={(day) => set(name, day)}
    />
  );
  const oneOf = (name, options) => (
    <ChipGroup
      label={t(`dispatch.filter.${name}`)}
      options={[{ value: '', label: t('dispatch.filter.all') }, ...options]}
      value={values[name]}
      onChange={(value) => set(name, value)}
    />
  );

  return (
    <Sheet
      title={t('dispatch.filter.title')}
      onClose={onClose}
      footer={<Button title={t('dispatch.filter.apply')} onPress={form.submit} />}
    >
      <ChipGroup
        label={t('dispatch.filter.dates')}
        options={Object.keys(RANGES).map((value) => ({ value, label: t(`dispatch.filter.range.${value}`) }))}
        value={Object.keys(RANGES).find(
          (range) => String(daysOf(range)) === String([values.from, values.to]),
        )}
        onChange={chooseRange}
      />
      <FieldPair>
        {date('from')}
        {date('to')}
      </FieldPair>
      {oneOf(
        'driverId',
        (drivers.data ?? []).map(({ userId, name }) => ({ value: userId, label: name })),
      )}
      {oneOf(
        'zoneId',
        (zones.data ?? []).map(({ id, name }) => ({ value: id, label: name })),
      )}
      <Notice tone="danger" message={(drivers.error ?? zones.error)?.message} />
    </Sheet>
  );
}
