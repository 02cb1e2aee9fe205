import { useState } from 'react';
import { standingEntries } from '#domain/job-actions.js';
import { LIMITS } from '#domain/schemas/common.js';
import { voidReason } from '#domain/schemas/jobs.js';
import { useFormat } from '../../../hooks';
import { useTranslation } from '../../../localization/useTranslation';
import { ActionSheet } from '../../sheets';
import { Choices, Field, Text } from '../../ui';
import { useTyped } from './useTyped';

/** Takes back cash or a check that was entered by mistake. It opens on the latest entry. */
export function MistakeSheet({ job, sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const typed = useTyped({ note: '' });
  // The choices stay put while the job changes, so that a confirmation can't land on another entry.
  const [entries] = useState(() => standingEntries(job).reverse());
  const [chosenId, choose] = useState(entries[0]?.id);
  const chosen = entries.find(({ id }) => id === chosenId);
  if (!chosen) return null;

  const options = entries.map(({ id, method, amountCents, at }) => ({
    id,
    icon: 'dollar-sign',
    title: `${format.money(amountCents)} · ${t(`dispatch.method.${method}`)}`,
    subtitle: format.dateTime(at),
  }));
  return (
    <ActionSheet
      {...sheet}
      {...typed.sheet}
      danger
      job={job}
      action={`payments/${chosen.id}/void`}
      schema={voidReason}
      title={t('dispatch.mistake.title')}
      confirmLabel={t('dispatch.mistake.confirm', { cents: chosen.amountCents })}
      doneMessage={t('dispatch.mistake.done')}
    >
      {({ errorOf }) => (
        <>
          <Choices
            label={t('dispatch.mistake.which')}
            options={options}
            chosen={chosenId}
            onChoose={choose}
          />
          <Text variant="small" color="quiet">
            {`${t('dispatch.mistake.effect')} ${t('dispatch.mistake.exported')}`}
          </Text>
          <Field
            label={t('dispatch.mistake.note')}
            hint={t('dispatch.mistake.noteHint')}
            maxLength={LIMITS.note}
            {...typed.field('note', errorOf)}
          />
        </>
      )}
    </ActionSheet>
  );
}
