import { getCalendars } from 'expo-localization';
import { newBusinessForm } from '#domain/schemas/setup-forms.js';
import { Screen } from '../../components/common';
import { BusinessBasics } from '../../components/setup/BusinessBasics';
import { BLANK_ZONE, filledZones, FirstZones } from '../../components/setup/FirstZones';
import { LeaveQuestion } from '../../components/setup/LeaveQuestion';
import { Button, Card, Field, Notice, ValueRow } from '../../components/ui';
import { useForm } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useCreateBusinessMutation } from '../../store/endpoints/account';

const phoneTimeZone = () => getCalendars()[0].timeZone ?? 'America/Chicago';

export default function BusinessSetupScreen() {
  const { t } = useTranslation();
  const [create] = useCreateBusinessMutation();
  const form = useForm({
    schema: newBusinessForm,
    initial: { name: '', timezone: phoneTimeZone(), taxRatePct: '', phone: '', zones: [BLANK_ZONE] },
    toInput: (typed) => ({ ...typed, zones: filledZones(typed.zones) }),
    onSubmit: (body) => create(body).unwrap(),
  });
  const footer = (
    <>
      <Notice tone="danger" message={form.error} />
      <Button title={t('setup.business.create')} busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <Screen title={t('setup.business.title')} subtitle={t('setup.business.subtitle')} footer={footer}>
      <Card>
        <BusinessBasics form={form} />
        <Field
          label={t('setup.business.phone')}
          hint={t('setup.business.phoneHint')}
          kind="phone"
          {...form.field('phone')}
        />
        <ValueRow wordy label={t('setup.business.currency')} value={t('setup.business.dollars')} />
      </Card>
      <FirstZones form={form} />
      <LeaveQuestion when={form.dirty} />
    </Screen>
  );
}
