import { joinRequest } from '#domain/schemas/auth.js';
import { useForm } from '../../hooks';
import { useJoin } from '../../hooks/useJoin';
import { useTranslation } from '../../localization/useTranslation';
import { Button, Field, Notice, Sheet } from '../ui';

/** @param as "driver" or "customer", which only changes the words: the code decides the role */
export function JoinSheet({ as, onClose }) {
  const { t } = useTranslation();
  const join = useJoin();
  const form = useForm({
    schema: joinRequest,
    initial: { code: '' },
    onSubmit: ({ code }) => join(code).then(onClose),
  });
  return (
    <Sheet
      title={t(`auth.join.${as}.title`)}
      onClose={onClose}
      footer={<Button title={t('auth.join.action')} busy={form.busy} onPress={form.submit} />}
    >
      <Field
        label={t(`auth.join.${as}.code`)}
        hint={t(`auth.join.${as}.hint`)}
        kind="code"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <Notice tone="danger" message={form.error} />
    </Sheet>
  );
}
