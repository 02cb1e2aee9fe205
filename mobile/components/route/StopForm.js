import { useDispatch, useStore } from 'react-redux';
import { LIMITS } from '#domain/schemas/common.js';
import { useForm } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { queueChange } from '../../store/outbox/queue';
import { selectOnline } from '../../store/slices/connectivity';
import { PhotoField } from '../photos';
import { Button, Field, Notice, Sheet } from '../ui';

/** Gives `save(change, message)`, which queues a change and says so once it is on the phone's disk. */
export function useSaveChange() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  return async (change, message) => {
    await dispatch(queueChange(change));
    toast.success(selectOnline(store.getState()) ? message : t('driver.outbox.savedOffline'));
  };
}

/** A useForm whose values, through `toChange`, become a queued change of `job`. */
export function useStopForm({ job, toChange, savedMessage, onSaved, ...options }) {
  const save = useSaveChange();
  return useForm({
    ...options,
    async onSubmit(values) {
      await save({ job, ...toChange(values) }, savedMessage);
      onSaved();
    },
  });
}

export function StopSheet({ job, form, title, confirmLabel, onClose, children }) {
  const footer = (
    <>
      <Notice tone="danger" message={form.error} />
      <Button size="large" icon="check" title={confirmLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Sheet title={title} subtitle={job.address} dirty={form.dirty} footer={footer} onClose={onClose}>
      {children}
    </Sheet>
  );
}

export function FormPhoto({ form, name = 'photo', ...rest }) {
  return (
    <PhotoField
      value={form.values[name]}
      error={form.errorOf(name)}
      onChange={(photo) => form.set(name, photo)}
      {...rest}
    />
  );
}

export function FormNote({ form }) {
  const { t } = useTranslation();
  return <Field multiline label={t('driver.form.note')} maxLength={LIMITS.note} {...form.field('note')} />;
}
