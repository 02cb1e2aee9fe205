import { useState } from 'react';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { Button, Notice, Sheet, Skeleton } from '../ui';
import { MoneyMoves } from './MoneyMoves';
import { useJobAction } from './useJobAction';

/**
 * Confirms an action on a job, showing first what money it moves.
 *
 *     <ActionSheet job={job} action="refund" body={typed} schema={refundForm} fields={['amountCents']} ...>
 *       {({ errorOf }) => <Field error={errorOf('amountCents')} ... />}
 *     </ActionSheet>
 *
 * @param body the form's values, checked by `schema` or else by the route's own
 * @param fields those whose errors the children show. Any other refusal is shown above the button.
 * @param confirmLabel words, or `(preview) => words`
 * @param outcome `(preview) => words`, to say what the action does when it charges and refunds nothing
 * @param doneMessage a toast for success. `onDone(job)` follows it, and by default closes the sheet.
 */
export function ActionSheet({
  job,
  action,
  body,
  schema,
  fields = [],
  confirmLabel,
  cancelLabel,
  outcome,
  doneMessage,
  danger,
  onDone,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const state = useJobAction({ job, action, input: body, schema });
  const { preview, previewing, refusal, busy } = state;
  // New figures load in the space of the last ones, so that the sheet doesn't move under a finger.
  const [height, setHeight] = useState(56);

  async function confirm() {
    const changed = await state.run();
    if (!changed) return;
    if (doneMessage) toast.success(doneMessage);
    if (onDone) onDone(changed);
    else sheet.onClose();
  }

  const footer = (
    <>
      <Notice tone="danger" message={fields.includes(refusal?.field) ? undefined : refusal?.message} />
      {preview?.untilSwap && (
        <Notice
          tone="warning"
          message={t('sheets.swap.lateDays', { ...preview.untilSwap, count: preview.untilSwap.days })}
        />
      )}
      <Button
        variant={danger ? 'danger' : 'primary'}
        title={typeof confirmLabel === 'function' ? confirmLabel(preview) : confirmLabel}
        busy={busy}
        disabled={previewing}
        onPress={confirm}
      />
      {danger && <Button variant="ghost" title={cancelLabel ?? t('common.notNow')} onPress={sheet.onClose} />}
    </>
  );

  return (
    <Sheet {...sheet} footer={footer}>
      {typeof children === 'function' ? children(state) : children}
      {preview && (
        <MoneyMoves
          preview={preview}
          outcome={outcome}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        />
      )}
      {previewing && <Skeleton height={height} />}
    </Sheet>
  );
}
