import { useState } from 'react';
import { daysBetween } from '#domain/dates.js';
import { reportRange } from '#domain/schemas/reports.js';
import { useForm, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { DateField } from '../calendar';
import { Button, Segmented, Sheet } from '../ui';

const PRESET_DAYS = [7, 30, 90];
const CUSTOM = 'custom';

/** `onChoose` gets a number of days that end today, or a `{from, to}`. */
export function RangeChooser({ range, onChoose }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const [asking, setAsking] = useState(false);
  const days = daysBetween(range.from, range.to) + 1;
  const options = [
    ...PRESET_DAYS.map((count) => ({ value: count, label: t('reports.analytics.days', { count }) })),
    { value: CUSTOM, label: t('reports.analytics.custom') },
  ];
  return (
    <>
      <Segmented
        label={t('reports.analytics.range')}
        options={options}
        value={range.to === business.today && PRESET_DAYS.includes(days) ? days : CUSTOM}
        onChange={(value) => (value === CUSTOM ? setAsking(true) : onChoose(value))}
      />
      {asking && <RangeSheet range={range} onChoose={onChoose} onClose={() => setAsking(false)} />}
    </>
  );
}

function RangeSheet({ range, onChoose, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: reportRange,
    initial: range,
    onSubmit(chosen) {
      onChoose(chosen);
      onClose();
    },
  });
  return (
    <Sheet
      title={t('reports.analytics.range')}
      onClose={onClose}
      footer={<Button title={t('common.done')} onPress={form.submit} />}
    >
      {['from', 'to'].map((end) => (
        <DateField
          key={end}
          label={t(`reports.analytics.${end}`)}
          value={form.values[end]}
          error={form.errorOf(end)}
          onChange={(day) => form.set(end, day)}
        />
      ))}
    </Sheet>
  );
}
