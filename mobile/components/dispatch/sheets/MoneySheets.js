import { LIMITS } from '#domain/schemas/common.js';
import { discountForm, paymentForm, refundForm } from '#domain/schemas/dispatch.js';
import { useTranslation } from '../../../localization/useTranslation';
import { dollarsText } from '../../../utils/format';
import { ActionSheet } from '../../sheets';
import { withRefund } from '../../sheets/moneyLabel';
import { Chip, Field, Notice, Row, Segmented } from '../../ui';
import { useTyped } from './useTyped';

/** Records cash or a check, in part or in full. */
export function PaymentSheet({ job, sheet }) {
  const { t } = useTranslation();
  const typed = useTyped({ method: 'cash', amountCents: dollarsText(Math.max(0, job.balanceCents)) });
  return (
    <ActionSheet
      {...sheet}
      {...typed.sheet}
      job={job}
      action="pay"
      schema={paymentForm}
      title={t('dispatch.action.payment')}
      confirmLabel={t('dispatch.payment.confirm')}
      outcome={({ balanceCents }) =>
        t(balanceCents > 0 ? 'dispatch.payment.inPart' : 'dispatch.payment.inFull')
      }
      doneMessage={t('dispatch.payment.done')}
    >
      {({ errorOf }) => (
        <>
          <Segmented
            label={t('dispatch.payment.method')}
            options={['cash', 'check'].map((value) => ({ value, label: t(`dispatch.method.${value}`) }))}
            value={typed.values.method}
            onChange={(method) => typed.set('method', method)}
          />
          <Field
            kind="money"
            label={t('dispatch.payment.amount')}
            hint={t('dispatch.money.owes', { cents: Math.max(0, job.balanceCents) })}
            selectTextOnFocus
            {...typed.field('amountCents', errorOf)}
          />
        </>
      )}
    </ActionSheet>
  );
}

/** Refunds part or all of what was paid. It opens on a cash refund that is due, if there is one. */
export function RefundSheet({ job, sheet }) {
  const { t } = useTranslation();
  const dueCents = Math.max(0, -job.balanceCents);
  const typed = useTyped(
    dueCents
      ? { amountCents: dollarsText(dueCents), reason: t('dispatch.refund.handedBack') }
      : { amountCents: '', reason: '' },
  );
  const all = dollarsText(job.refundableCents);
  return (
    <ActionSheet
      {...sheet}
      {...typed.sheet}
      job={job}
      action="refund"
      schema={refundForm}
      title={t(dueCents ? 'dispatch.action.recordRefund' : 'dispatch.action.refund')}
      confirmLabel={(preview) =>
        preview ? t('dispatch.refund.confirm', { cents: preview.refundCents }) : t('dispatch.action.refund')
      }
      doneMessage={t('dispatch.refund.done')}
    >
      {({ errorOf }) => (
        <>
          {dueCents > 0 && <Notice tone="warning" message={t('dispatch.refund.due', { cents: dueCents })} />}
          <Field kind="money" label={t('dispatch.refund.amount')} {...typed.field('amountCents', errorOf)} />
          <Row>
            <Chip
              label={t('dispatch.refund.all', { cents: job.refundableCents })}
              selected={typed.values.amountCents === all}
              onPress={() => typed.set('amountCents', all)}
            />
          </Row>
          <Field
            label={t('dispatch.field.reason')}
            hint={t('dispatch.field.onDocument')}
            maxLength={LIMITS.note}
            {...typed.field('reason', errorOf)}
          />
        </>
      )}
    </ActionSheet>
  );
}

export function DiscountSheet({ job, sheet }) {
  const { t } = useTranslation();
  const typed = useTyped({ cents: '', reason: '' });
  return (
    <ActionSheet
      {...sheet}
      {...typed.sheet}
      job={job}
      action="discount"
      schema={discountForm}
      title={t('dispatch.action.discount')}
      confirmLabel={withRefund(t, t('dispatch.discount.confirm'))}
      doneMessage={t('dispatch.discount.done')}
    >
      {({ errorOf }) => (
        <>
          <Field kind="money" label={t('dispatch.field.beforeTax')} {...typed.field('cents', errorOf)} />
          <Field
            label={t('dispatch.field.reason')}
            hint={t('dispatch.field.onDocument')}
            maxLength={LIMITS.name}
            {...typed.field('reason', errorOf)}
          />
        </>
      )}
    </ActionSheet>
  );
}
