import { useState } from 'react';
import { LIMITS } from '#domain/schemas/common.js';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { Field, Notice, Text } from '../ui';
import { ActionSheet } from './ActionSheet';

export function CancelSheet({ job, onClose }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const [reason, setReason] = useState('');
  const who = isStaff ? 'staff' : 'customer';

  return (
    <ActionSheet
      danger
      job={job}
      action="status"
      body={{ status: 'cancelled', reason: reason.trim() || undefined }}
      fields={isStaff ? ['reason'] : []}
      dirty={Boolean(reason)}
      title={t(`sheets.cancel.${who}.title`, { number: job.number })}
      confirmLabel={t(`sheets.cancel.${who}.confirm`)}
      cancelLabel={t(`sheets.cancel.${who}.keep`)}
      doneMessage={t('sheets.cancel.done', { number: job.number })}
      onClose={onClose}
    >
      {({ errorOf, preview }) => (
        <>
          {preview?.totalCents > 0 && (
            <Notice tone="warning" message={t('sheets.cancel.fee', { cents: preview.totalCents })} />
          )}
          <Text color="quiet">{t(`sheets.cancel.${who}.hint`)}</Text>
          {isStaff && (
            <Field
              label={t('sheets.cancel.reason')}
              value={reason}
              maxLength={LIMITS.note}
              error={errorOf('reason')}
              onChangeText={setReason}
            />
          )}
        </>
      )}
    </ActionSheet>
  );
}
