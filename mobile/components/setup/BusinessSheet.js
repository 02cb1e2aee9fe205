import { businessForm } from '#domain/schemas/setup-forms.js';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useSaveBusinessMutation } from '../../store/endpoints/account';
import { FormSheet } from '../common/FormSheet';
import { Field, Section } from '../ui';
import { BusinessBasics } from './BusinessBasics';

export function BusinessSheet({ onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, timezone, taxRatePct, phone, email, address } = useSession().business;
  const [save] = useSaveBusinessMutation();
  const initial = {
    name,
    timezone,
    taxRatePct: String(taxRatePct),
    phone: format.phone(phone ?? ''),
    email: email ?? '',
    address: address ?? '',
  };
  return (
    <FormSheet title={t('setup.business.details')} schema={businessForm} {...{ initial, save, onClose }}>
      {(form) => (
        <>
          <BusinessBasics form={form} />
          <Section title={t('setup.business.contact')} hint={t('setup.business.contactHint')}>
            <Field label={t('setup.business.phone')} kind="phone" {...form.field('phone')} />
            <Field label={t('setup.business.email')} kind="email" {...form.field('email')} />
            <Field
              label={t('setup.business.address')}
              autoComplete="street-address"
              {...form.field('address')}
            />
          </Section>
        </>
      )}
    </FormSheet>
  );
}
