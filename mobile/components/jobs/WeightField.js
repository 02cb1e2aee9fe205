import { optionalWeight } from '#domain/schemas/driver.js';
import { CONFIRM_ABOVE_POUNDS, loadPounds, poundsToTons } from '#domain/weight.js';
import { useTranslation } from '../../localization/useTranslation';
import { Field, Segmented, Stack } from '../ui';

export const NO_WEIGHT = { weight: { typed: '', unit: 'tons' } };

/** The `weight` of a useForm that starts from NO_WEIGHT and is checked by typedWeight or optionalWeight. */
export function WeightField({ form, label, heavyHint = 'driver.weight.heavy' }) {
  const { t } = useTranslation();
  const { weight } = form.values;
  const change = (part) => form.set('weight', { ...weight, ...part });

  // Saying it back in both units shows a wrong one before it is billed.
  const read = optionalWeight.safeParse(weight).data;
  const pounds = read && loadPounds(read);
  const heavy = pounds > CONFIRM_ABOVE_POUNDS;

  return (
    <Stack gap="sm">
      <Field
        {...form.field('weight')}
        kind="decimal"
        label={label ?? t('driver.weight.label')}
        value={weight.typed}
        suffix={t(`driver.weight.short.${weight.unit}`)}
        hint={read && t(heavy ? heavyHint : 'driver.weight.both', { pounds, count: poundsToTons(pounds) })}
        onChangeText={(typed) => change({ typed })}
      />
      <Segmented
        label={t('driver.weight.unit')}
        options={['tons', 'pounds'].map((value) => ({ value, label: t(`driver.weight.${value}`) }))}
        value={weight.unit}
        onChange={(unit) => change({ unit })}
      />
    </Stack>
  );
}
