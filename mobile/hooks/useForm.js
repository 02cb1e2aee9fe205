import { useRef, useState } from 'react';
import { get, set as setPath, useForm as useFormState, useWatch } from 'react-hook-form';
import { refusalText } from '#domain/refusal.js';
import { check } from '#domain/schemas/common.js';
import { useTranslation } from '../localization/useTranslation';
import { haptics } from '../services/haptics';

/**
 * A form checked by a schema from domain/, on submit and then on each change.
 *
 *     const form = useForm({ schema, initial: { name: '' }, onSubmit: (body) => save(body).unwrap() });
 *     <Field label="Name" {...form.field('name')} />
 *     <Notice tone="danger" message={form.error} />
 *     <Button title="Save" busy={form.busy} onPress={form.submit} />
 *
 * A refusal thrown by `onSubmit` goes beside the field that it names, and otherwise into `error`.
 * @param toInput turns what was typed into the schema's input, where the two differ
 */
export function useForm({ schema, initial, onSubmit, toInput = (values) => values }) {
  const { t } = useTranslation();
  const inputs = useRef(new Map());
  const [refusal, setRefusal] = useState(null);

  function resolver(typed) {
    const { value, faults } = check(schema, toInput(typed));
    if (!faults) return { values: value, errors: {} };
    const errors = {};
    for (const fault of [...faults].reverse()) {
      setPath(errors, fault.field ?? 'form', { type: fault.code, message: refusalText(t, fault) });
    }
    return { values: {}, errors };
  }

  const form = useFormState({ defaultValues: initial, resolver });
  const values = useWatch({ control: form.control });
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;

  const refusedFields =
    refusal?.details?.fields ?? (refusal?.field ? { [refusal.field]: refusal.message } : {});
  const errorOf = (name) => get(errors, name)?.message ?? refusedFields[name];
  const isOnForm = (name) => get(values, name) !== undefined;

  function generalError() {
    if (refusal) return Object.keys(refusedFields).some(isOnForm) ? undefined : refusal.message;
    const unplaced = Object.keys(errors).find((name) => !isOnForm(name));
    return unplaced && errors[unplaced].message;
  }

  function set(name, value) {
    setRefusal(null);
    form.setValue(name, value, { shouldDirty: true });
    if (isSubmitted) form.trigger();
  }

  function pointOut(isAtFault) {
    haptics.error();
    const first = [...inputs.current.keys()].find(isAtFault);
    const input = inputs.current.get(first);
    input?.focus?.();
    // A browser shows only the caret, which can leave the error under the footer.
    input?.scrollIntoView?.({ block: 'center' });
  }

  async function send(parsed) {
    setRefusal(null);
    try {
      await onSubmit(parsed, form.getValues());
    } catch (error) {
      if (error?.status === undefined) throw error;
      setRefusal({ ...error, message: error instanceof Error ? refusalText(t, error) : error.message });
      pointOut((name) => name === error.field);
    }
  }

  const submit = () =>
    isSubmitting || form.handleSubmit(send, (faults) => pointOut((name) => get(faults, name)))();

  function reset(next) {
    setRefusal(null);
    form.reset(next);
  }

  return {
    values,
    set,
    errorOf,
    submit,
    reset,
    refusal,
    error: generalError(),
    busy: isSubmitting,
    dirty: isDirty,
    field: (name) => ({
      value: get(values, name) ?? '',
      onChangeText: (text) => set(name, text),
      error: errorOf(name),
      ref: (input) => void inputs.current.set(name, input),
    }),
  };
}
