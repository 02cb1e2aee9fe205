import { useState } from 'react';
import { LIMITS } from '#domain/schemas/common.js';
import { listedFeeForm, ownFeeForm, weightForm } from '#domain/schemas/dispatch.js';
import { feeDecision } from '#domain/schemas/jobs.js';
import { poundsToTons } from '#domain/weight.js';
import { useFormat } from '../../../hooks';
import { useTranslation } from '../../../localization/useTranslation';
import { useListFeeTypesQuery } from '../../../store/endpoints/catalog';
import { NO_WEIGHT, WeightField } from '../../jobs/WeightField';
import { Photo } from '../../photos';
import { ActionSheet } from '../../sheets';
import { withPrice } from '../../sheets/moneyLabel';
import { Field, Text } from '../../ui';
import { ChipGroup } from '../ChipGroup';
import { useTyped } from './useTyped';

/** Adds a fee from the price list, or one of the admin's own. */
export function FeeSheet({ job, sheet }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const listed = (useListFeeTypesQuery().data ?? []).filter(({ active }) => active);
  const [feeTypeId, setFeeTypeId] = useState(null);
  const typed = useTyped({ label: '', cents: '' });
  // The job keeps the prices that it was booked at.
  const priceOf = (fee) => (job.prices.feeList.find(({ id }) => id === fee.id) ?? fee).cents;
  const options = listed.map((fee) => ({ value: fee.id, label: `${fee.label} · ${money(priceOf(fee))}` }));

  return (
    <ActionSheet
      {...sheet}
      {...(feeTypeId
        ? { body: { feeTypeId }, schema: listedFeeForm }
        : { ...typed.sheet, schema: ownFeeForm })}
      job={job}
      action="fees"
      title={t('dispatch.action.fee')}
      confirmLabel={withPrice(t, t('dispatch.fee.confirm'))}
      doneMessage={t('dispatch.fee.done')}
    >
      {({ errorOf }) => (
        <>
          {listed.length > 0 && (
            <ChipGroup
              label={t('dispatch.fee.list')}
              options={[...options, { value: null, label: t('dispatch.fee.other') }]}
              value={feeTypeId}
              onChange={setFeeTypeId}
            />
          )}
          {!feeTypeId && (
            <>
              <Field
                label={t('dispatch.fee.label')}
                hint={t('dispatch.field.onDocument')}
                maxLength={LIMITS.name}
                {...typed.field('label', errorOf)}
              />
              <Field kind="money" label={t('dispatch.field.beforeTax')} {...typed.field('cents', errorOf)} />
            </>
          )}
        </>
      )}
    </ActionSheet>
  );
}

export function ApproveFeeSheet({ job, sheet, fee }) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...sheet}
      job={job}
      action={`fees/${fee.id}`}
      body={{ approve: true }}
      schema={feeDecision}
      title={t('dispatch.fee.approveTitle')}
      confirmLabel={withPrice(t, t('dispatch.fix.approve'))}
      doneMessage={t('dispatch.fee.done')}
    >
      {Boolean(fee.photoId) && <Photo id={fee.photoId} label={fee.label} />}
      <Text color="quiet">{t('dispatch.fee.approveHint')}</Text>
    </ActionSheet>
  );
}

export function RejectFeeSheet({ job, sheet, fee }) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...sheet}
      danger
      job={job}
      action={`fees/${fee.id}`}
      body={{ approve: false }}
      schema={feeDecision}
      title={t('dispatch.fee.rejectTitle')}
      confirmLabel={t('dispatch.fee.reject')}
      doneMessage={t('dispatch.fee.rejected')}
    >
      <Text variant="strong">{t('dispatch.alert.fee_reported.detail', fee)}</Text>
    </ActionSheet>
  );
}

/** Adds, corrects or confirms the load's weight. Seeing its price here is the confirmation that a heavy one needs. */
export function WeightSheet({ job, sheet }) {
  const { t } = useTranslation();
  const typed = useTyped(
    job.tons === null ? NO_WEIGHT : { weight: { typed: String(job.tons), unit: 'tons' } },
  );
  const { includedPounds: pounds, overagePerTonCents: cents } = job.prices;
  return (
    <ActionSheet
      {...sheet}
      {...typed.sheet}
      job={job}
      action="weight"
      schema={weightForm}
      title={t('dispatch.weight.title')}
      confirmLabel={withPrice(t, t('dispatch.weight.confirm'))}
      doneMessage={t('dispatch.weight.done')}
    >
      {({ errorOf }) => (
        <>
          <Text color="quiet">{t('dispatch.job.allowance', { count: poundsToTons(pounds), cents })}</Text>
          <WeightField
            heavyHint="dispatch.weight.heavy"
            form={{ ...typed, field: (name) => typed.field(name, errorOf) }}
          />
        </>
      )}
    </ActionSheet>
  );
}

export function WaiveSheet({ job, sheet }) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...sheet}
      job={job}
      action="waive-late-days"
      body={{}}
      title={t('dispatch.action.waive')}
      confirmLabel={t('dispatch.action.waive')}
      doneMessage={t('dispatch.done.waiveNow')}
    >
      <Text color="quiet">{t('dispatch.waiveHint')}</Text>
    </ActionSheet>
  );
}
