import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BUSINESS_CODE_LENGTH, parseJoinCode } from '#domain/join-code.js';
import { codeRequest } from '#domain/schemas/auth.js';
import { useForm } from '../../hooks';
import { useGetConfigQuery, useGetHaulerQuery, useSendCodeMutation } from '../../store/endpoints/session';
import { useTranslation } from '../../localization/useTranslation';
import { languageChosen } from '../../store/slices/preferences';
import { Screen } from '../common';
import { Button, Field, Notice, Section, Segmented } from '../ui';
import { DemoPeople } from './DemoPeople';
import { Hero } from './Hero';

const selectLinkedCode = ({ session: { nextPath } }) =>
  nextPath?.startsWith('join/') ? parseJoinCode(`/${nextPath}`) : null;

/** Someone who followed a booking link came for that hauler, and may never have heard of this app. */
function Greeting({ code }) {
  const { t } = useTranslation();
  const { currentData: hauler } = useGetHaulerQuery(code, { skip: code?.length !== BUSINESS_CODE_LENGTH });
  if (hauler) return <Hero title={hauler.name} message={t('auth.bookingTagline')} />;
  return <Hero title={t('common.appName')} message={t('auth.tagline')} />;
}

export function ContactStep({ initial, onSent }) {
  const { t, language } = useTranslation();
  const dispatch = useDispatch();
  const { data: config } = useGetConfigQuery();
  const expired = useSelector((state) => state.session.expired);
  const linkedCode = useSelector(selectLinkedCode);
  const [sendCode] = useSendCodeMutation();
  const [wanted, setWanted] = useState(initial && !initial.includes('@') ? 'phone' : 'email');

  const methods = config?.signInMethods ?? [wanted];
  const method = methods.includes(wanted) ? wanted : methods[0];
  const form = useForm({
    schema: codeRequest,
    initial: { contact: initial },
    onSubmit: async (body) => {
      await sendCode(body).unwrap();
      onSent(body.contact);
    },
  });

  return (
    <Screen header={<Greeting code={linkedCode} />}>
      {expired && <Notice tone="warning" message={t('auth.expired')} />}
      {config?.demo && <DemoPeople people={config.demo} />}
      <Section title={t('auth.signIn')} hint={t(linkedCode ? 'auth.invitedHint' : 'auth.signInHint')}>
        {methods.length > 1 && (
          <Segmented
            label={t('auth.method')}
            options={methods.map((value) => ({ value, label: t(`auth.methods.${value}`) }))}
            value={method}
            onChange={setWanted}
          />
        )}
      </Section>
      <Field
        label={t(`auth.contact.${method}`)}
        kind={method}
        icon={method === 'email' ? 'mail' : 'smartphone'}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...form.field('contact')}
      />
      <Notice tone="danger" message={form.error} />
      <Button title={t('auth.sendCode')} busy={form.busy} onPress={form.submit} />
      <Button
        variant="ghost"
        size="small"
        icon="globe"
        title={t('auth.otherLanguage')}
        onPress={() => dispatch(languageChosen(language === 'en' ? 'es' : 'en'))}
      />
    </Screen>
  );
}
