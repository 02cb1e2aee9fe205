import { useState } from 'react';
import { useTranslation } from '../../localization/useTranslation';
import { ChipGroup } from '../catalog/choices';
import { Button, Chip, Field } from '../ui';

const US_TIME_ZONES = {
  'America/New_York': 'eastern',
  'America/Chicago': 'central',
  'America/Denver': 'mountain',
  'America/Phoenix': 'arizona',
  'America/Los_Angeles': 'pacific',
  'America/Anchorage': 'alaska',
  'Pacific/Honolulu': 'hawaii',
  'America/Puerto_Rico': 'atlantic',
};

/** What every business has: its name, time zone and tax rate. */
export function BusinessBasics({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <Field
        label={t('setup.business.name')}
        autoCapitalize="words"
        autoComplete="organization"
        {...form.field('name')}
      />
      <TimeZoneChoice form={form} />
      <Field
        label={t('setup.business.taxRate')}
        hint={t('setup.business.taxHint')}
        kind="decimal"
        suffix="%"
        placeholder="0"
        {...form.field('taxRatePct')}
      />
    </>
  );
}

function TimeZoneChoice({ form }) {
  const { t } = useTranslation();
  const { timezone } = form.values;
  const [preset] = useState(timezone);
  const [choosing, setChoosing] = useState(false);
  const options = choosing ? [...new Set([...Object.keys(US_TIME_ZONES), preset])] : [timezone];
  const nameOf = (zone) =>
    US_TIME_ZONES[zone]
      ? t(`setup.timeZones.${US_TIME_ZONES[zone]}`)
      : zone.split('/').pop().replace(/_/g, ' ');

  return (
    <ChipGroup label={t('setup.business.timezone')} error={form.errorOf('timezone')}>
      {options.map((zone) => (
        <Chip
          key={zone}
          role="radio"
          label={nameOf(zone)}
          selected={zone === timezone}
          onPress={() => (choosing ? form.set('timezone', zone) : setChoosing(true))}
        />
      ))}
      {!choosing && (
        <Button
          variant="ghost"
          size="small"
          title={t('setup.business.changeTimezone')}
          onPress={() => setChoosing(true)}
        />
      )}
    </ChipGroup>
  );
}
