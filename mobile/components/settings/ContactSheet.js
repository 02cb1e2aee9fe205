import { useState } from 'react';
import { codeRequest, contactProof } from '#domain/schemas/auth.js';
import { useForm, useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { useAddContactMutation } from '../../store/endpoints/account';
import { useSendCodeMutation } from '../../store/endpoints/session';
import { breakEmails } from '../common/breakEmails';
import { Button, Field, Notice, Sheet, Text } from '../ui';

/** Adds or replaces the account's `method`, email or phone, once a code sent there proves it. */
export function ContactSheet({ method, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role, user } = useSession();
  const [sendCode] = useSendCodeMutation();
  const [addContact] = useAddContactMutation();
  const [sentTo, setSentTo] = useState(null);

  const asking = useForm({
    schema: codeRequest,
    initial: { contact: '' },
    async onSubmit(body) {
      await sendCode(body).unwrap();
      setSentTo(body.contact);
    },
  });
  const proving = useForm({
    schema: contactProof,
    initial: { code: '' },
    toInput: ({ code }) => ({ contact: sentTo, code }),
    async onSubmit(body) {
      await addContact(body).unwrap();
      onClose();
      toast.success(t('common.saved'));
    },
  });
  const form = sentTo ? proving : asking;
  const hints = [
    t('settings.profile.contactHint'),
    role === 'customer' && t('settings.profile.contactLinks'),
    user[method] && t('settings.profile.contactReplaces', { contact: format.phone(user[method]) }),
  ];

  function startOver() {
    proving.reset();
    setSentTo(null);
  }

  return (
    <Sheet
      title={t(`settings.profile.${method}`)}
      dirty={asking.dirty}
      onClose={onClose}
      footer={
        <Button
          title={t(sentTo ? 'settings.profile.confirm' : 'auth.sendCode')}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Text color="quiet">
        {breakEmails(
          sentTo ? t('auth.codeSent', { contact: format.phone(sentTo) }) : hints.filter(Boolean).join(' '),
        )}
      </Text>
      {sentTo ? (
        <Field
          key="code"
          label={t('auth.code')}
          kind="integer"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={form.submit}
          {...form.field('code')}
        />
      ) : (
        <Field
          label={t(`auth.contact.${method}`)}
          kind={method}
          autoFocus
          onSubmitEditing={form.submit}
          {...form.field('contact')}
        />
      )}
      <Notice tone="danger" message={form.error} />
      {sentTo && (
        <Button variant="ghost" size="small" title={t('settings.profile.startOver')} onPress={startOver} />
      )}
    </Sheet>
  );
}
