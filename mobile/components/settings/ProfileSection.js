import { useState } from 'react';
import { newName } from '#domain/schemas/auth.js';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetConfigQuery, useUpdateMeMutation } from '../../store/endpoints/session';
import { breakEmails } from '../common/breakEmails';
import { FormSheet } from '../common/FormSheet';
import { Field, Menu, MenuRow, Section } from '../ui';
import { ContactSheet } from './ContactSheet';

const ICONS = { email: 'mail', phone: 'smartphone' };

export function ProfileSection() {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useSession();
  const provable = useGetConfigQuery().data?.signInMethods ?? [];
  const [editing, setEditing] = useState(null);
  const close = () => setEditing(null);

  return (
    <Section title={t('settings.profile.title')}>
      <Menu>
        <MenuRow icon="user" title={t('auth.name')} subtitle={user.name} onPress={() => setEditing('name')} />
        {Object.keys(ICONS)
          .filter((method) => user[method] || provable.includes(method))
          .map((method) => (
            <MenuRow
              key={method}
              icon={ICONS[method]}
              title={t(`auth.contact.${method}`)}
              subtitle={
                user[method] ? breakEmails(format.phone(user[method])) : t('settings.profile.notAdded')
              }
              onPress={provable.includes(method) ? () => setEditing(method) : undefined}
            />
          ))}
      </Menu>
      {editing === 'name' && <NameSheet name={user.name} onClose={close} />}
      {ICONS[editing] && <ContactSheet method={editing} onClose={close} />}
    </Section>
  );
}

function NameSheet({ name, onClose }) {
  const { t } = useTranslation();
  const [save] = useUpdateMeMutation();
  return (
    <FormSheet
      title={t('settings.profile.rename')}
      schema={newName}
      initial={{ name }}
      save={save}
      onClose={onClose}
    >
      {(form) => (
        <Field
          label={t('auth.name')}
          kind="name"
          autoFocus
          onSubmitEditing={form.submit}
          {...form.field('name')}
        />
      )}
    </FormSheet>
  );
}
