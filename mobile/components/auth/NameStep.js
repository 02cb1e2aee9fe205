import { newName } from '#domain/schemas/auth.js';
import { useForm } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { Screen } from '../common';
import { Button, Field, Notice } from '../ui';

export function NameStep({ onNamed }) {
  const { t } = useTranslation();
  const form = useForm({ schema: newName, initial: { name: '' }, onSubmit: ({ name }) => onNamed(name) });
  return (
    <Screen title={t('auth.askName')}>
      <Field
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        kind="name"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <Notice tone="danger" message={form.error} />
      <Button title={t('common.continue')} busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
