import { useTranslation } from '../../localization/useTranslation';
import { useListSizesQuery } from '../../store/endpoints/catalog';
import { Chip, Field, FieldPair } from '../ui';
import { ChipGroup, Suggestions, toggled } from './choices';
import { ZipsField } from './ZipsField';

const COMMON_YARDS = [10, 20, 30, 40];

const suggested = (t, key) => Object.values(t(`setup.${key}.suggestions`, { returnObjects: true }));

export function SizeFields({ form }) {
  const { t } = useTranslation();
  const field = (name) => ({ label: t(`setup.size.${name}`), ...form.field(name) });
  return (
    <>
      <Field {...field('label')} />
      <Suggestions form={form} name="label" options={COMMON_YARDS.map((yards) => `${yards} yd`)} />
      <Field {...field('basePriceCents')} kind="money" hint={t('setup.size.baseHint')} />
      <FieldPair>
        <Field {...field('includedDays')} kind="integer" />
        <Field {...field('extraDayCents')} kind="money" placeholder="0" />
      </FieldPair>
      <FieldPair>
        <Field {...field('includedTons')} kind="decimal" />
        <Field {...field('overagePerTonCents')} kind="money" placeholder="0" />
      </FieldPair>
    </>
  );
}

export function WasteTypeFields({ form }) {
  const { t } = useTranslation();
  const { data: sizes = [] } = useListSizesQuery();
  const allowed = form.values.allowedSizeIds;
  const offered = sizes.filter(({ id, active }) => active || allowed.includes(id));
  const allow = (ids) => form.set('allowedSizeIds', ids);
  return (
    <>
      <Field label={t('setup.wasteType.name')} {...form.field('name')} />
      <Suggestions form={form} name="name" options={suggested(t, 'wasteType')} />
      <Field
        label={t('setup.wasteType.surcharge')}
        kind="money"
        placeholder="0"
        {...form.field('surchargeCents')}
      />
      {(offered.length > 1 || allowed.length > 0) && (
        <ChipGroup label={t('setup.wasteType.allowed')} error={form.errorOf('allowedSizeIds')}>
          <Chip
            label={t('setup.wasteType.everySize')}
            selected={allowed.length === 0}
            onPress={() => allow([])}
          />
          {offered.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              selected={allowed.includes(id)}
              onPress={() => allow(toggled(allowed, id))}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

/** A zone's name and ZIPs. `at` is its place in a larger form, such as `zones.0.`. */
export function ZoneArea({ form, at = '' }) {
  const { t } = useTranslation();
  return (
    <>
      <Field
        label={t('setup.zone.name')}
        placeholder={t('setup.zone.example')}
        {...form.field(`${at}name`)}
      />
      <ZipsField {...form.field(`${at}zips`)} />
    </>
  );
}

export function ZoneFields({ form, brief }) {
  const { t } = useTranslation();
  return (
    <>
      <ZoneArea form={form} />
      <Field label={t('setup.zone.fee')} kind="money" placeholder="0" {...form.field('feeCents')} />
      {!brief && (
        <Field
          label={t('setup.zone.taxRate')}
          hint={t('setup.zone.taxHint')}
          kind="decimal"
          suffix="%"
          {...form.field('taxRatePct')}
        />
      )}
    </>
  );
}

export function FeeTypeFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('setup.feeType.label')} {...form.field('label')} />
      <Suggestions form={form} name="label" options={suggested(t, 'feeType')} />
      <Field label={t('setup.feeType.amount')} kind="money" {...form.field('cents')} />
    </>
  );
}
