import { useForm } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { Button, Notice, Sheet } from '../ui';

/** A sheet that edits one thing and closes once `save(body)`, a mutation's trigger, has worked. */
export function FormSheet({ schema, initial, save, onClose, children, ...sheet }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initial,
    async onSubmit(body) {
      await save(body).unwrap();
      onClose();
      toast.success(t('common.saved'));
    },
  });
  const footer = (
    <>
      <Notice tone="danger" message={form.error} />
      <Button title={t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Sheet {...sheet} dirty={form.dirty} onClose={onClose} footer={footer}>
      {children(form)}
    </Sheet>
  );
}
