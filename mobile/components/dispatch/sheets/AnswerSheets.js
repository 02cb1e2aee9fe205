import { useState } from 'react';
import { LIMITS } from '#domain/schemas/common.js';
import { declineForm } from '#domain/schemas/dispatch.js';
import { useFormat } from '../../../hooks';
import { useTranslation } from '../../../localization/useTranslation';
import { toast } from '../../../services/toast';
import { ActionSheet } from '../../sheets';
import { Card, Chip, Field, Notice, Row, Text } from '../../ui';

const DECLINE_REASONS = ['full', 'far', 'waste', 'access'];

/** Accepts a request, then goes straight on to its driver. */
export function AcceptSheet({ job, sheet, onRun }) {
  const { t } = useTranslation();
  const format = useFormat();
  const failed = job.paymentState === 'failed';
  const unpaid = job.status === 'requested' && (failed || job.paymentState === 'unpaid');

  function finish(answered) {
    if (answered.status === 'requested') {
      sheet.onClose();
      if (answered.paymentState === 'failed') return toast.error(t('dispatch.accept.chargeFailed'));
      return toast.show(t('dispatch.accept.processing'));
    }
    toast.success(t('dispatch.accept.done', { number: answered.number }));
    return answered.driverId ? sheet.onClose() : onRun('driver', answered);
  }

  function confirmLabel(preview) {
    if (unpaid) return t('dispatch.accept.unpaid');
    return preview?.chargeCents
      ? t('dispatch.accept.charge', { cents: preview.chargeCents })
      : t('dispatch.action.accept');
  }

  return (
    <ActionSheet
      {...sheet}
      job={job}
      action="status"
      body={{ status: 'accepted', unpaid: failed }}
      title={t(job.swapOf ? 'dispatch.accept.swapTitle' : 'dispatch.accept.title')}
      confirmLabel={confirmLabel}
      onDone={finish}
    >
      <Card>
        <Text variant="strong">{`${job.sizeLabel} · ${job.wasteTypeName}`}</Text>
        <Text>{format.dayRange(job.dropDate, job.pickupDate)}</Text>
        <Text color="quiet">{job.address}</Text>
      </Card>
      {job.swapOf && (
        <Notice icon="repeat" message={t('dispatch.accept.swapHint', { number: job.swapOf.number })} />
      )}
      {job.pinFar && <Notice tone="warning" message={t('dispatch.alert.pin_far.detail')} />}
      {unpaid && (
        <Notice
          tone="warning"
          message={t(failed ? 'dispatch.accept.failedHint' : 'dispatch.accept.unpaidHint')}
        />
      )}
    </ActionSheet>
  );
}

export function DeclineSheet({ job, sheet }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const usual = DECLINE_REASONS.map((name) => t(`dispatch.decline.reasons.${name}`));
  return (
    <ActionSheet
      {...sheet}
      danger
      job={job}
      action="status"
      body={{ status: 'declined', reason }}
      schema={declineForm}
      fields={['reason']}
      dirty={Boolean(reason) && !usual.includes(reason)}
      title={t('dispatch.decline.title')}
      confirmLabel={t('dispatch.decline.confirm')}
      doneMessage={t('dispatch.decline.done', { number: job.number })}
    >
      {({ errorOf }) => (
        <>
          <Field
            label={t('dispatch.field.reason')}
            hint={t('dispatch.field.onDocument')}
            maxLength={LIMITS.note}
            value={reason}
            onChangeText={setReason}
            error={errorOf('reason')}
          />
          <Row wrap>
            {usual.map((text) => (
              <Chip key={text} label={text} selected={text === reason} onPress={() => setReason(text)} />
            ))}
          </Row>
        </>
      )}
    </ActionSheet>
  );
}
