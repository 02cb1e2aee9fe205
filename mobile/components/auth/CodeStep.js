import { useEffect, useRef, useState } from 'react';
import { codeCheck } from '#domain/schemas/auth.js';
import { useForm, useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { useGetConfigQuery, useSendCodeMutation, useVerifyCodeMutation } from '../../store/endpoints/session';
import { Screen } from '../common';
import { breakEmails } from '../common/breakEmails';
import { Button, Field, Notice, Text } from '../ui';

const CODE_LENGTH = 6;
const RESEND_AFTER_SECONDS = 30;
const CODE_STYLE = { minHeight: 64, fontSize: 28, fontWeight: '700', letterSpacing: 8, textAlign: 'center' };

export function CodeStep({ contact, onVerified, onBack }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [verifyCode] = useVerifyCodeMutation();
  const { data: config } = useGetConfigQuery();
  const printed = config?.printedMethods?.includes(contact.includes('@') ? 'email' : 'phone');
  // A code works once, so a retry after a later step failed must not send it again.
  const verified = useRef(null);
  const form = useForm({
    schema: codeCheck,
    initial: { code: '' },
    toInput: ({ code }) => ({ contact, code }),
    onSubmit: async (body) => {
      verified.current ??= await verifyCode(body).unwrap();
      await onVerified(verified.current);
    },
  });

  function type(text) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === form.values.code) return;
    form.set('code', code);
    if (code.length === CODE_LENGTH) form.submit();
  }

  return (
    <Screen title={t('auth.enterCode')} onBack={onBack}>
      <Text color="quiet">
        {breakEmails(t(printed ? 'auth.codePrinted' : 'auth.codeSent', { contact: format.phone(contact) }))}
      </Text>
      <Field
        {...form.field('code')}
        label={t('auth.code')}
        kind="integer"
        autoFocus
        autoComplete="one-time-code"
        inputStyle={CODE_STYLE}
        onChangeText={type}
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.error} />
      <Button title={t('auth.verify')} busy={form.busy} onPress={form.submit} />
      <ResendButton contact={contact} onSent={() => form.reset()} />
    </Screen>
  );
}

function ResendButton({ contact, onSent }) {
  const { t } = useTranslation();
  const [sendCode, { isLoading }] = useSendCodeMutation();
  const [seconds, setSeconds] = useState(RESEND_AFTER_SECONDS);
  const waiting = seconds > 0;

  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setInterval(() => setSeconds((left) => left - 1), 1000);
    return () => clearInterval(timer);
  }, [waiting]);

  async function resend() {
    const { error } = await sendCode({ contact });
    if (error) return toast.error(error.message);
    setSeconds(RESEND_AFTER_SECONDS);
    onSent();
    toast.success(t('auth.resent'));
  }

  const title = waiting ? t('auth.resendIn', { seconds }) : t('auth.resend');
  return <Button variant="ghost" title={title} disabled={waiting} busy={isLoading} onPress={resend} />;
}
