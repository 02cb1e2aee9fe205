import { bookingRulesForm, termsForm } from '#domain/schemas/setup-forms.js';
import { useTranslation } from '../../localization/useTranslation';
import { useSaveRulesMutation } from '../../store/endpoints/catalog';
import { dollarsText } from '../../utils/format';
import { FormSheet } from '../common/FormSheet';
import { Field } from '../ui';

const UNITS = {
  minLeadHours: 'hours',
  maxRentalDays: 'days',
  bookingWindowDays: 'days',
  cancelFreeHours: 'hours',
};

// Room to read a clause, yet all of it above a small phone's keyboard.
const LONG_TEXT = { height: 180 };

const ruleField = (t, form, name) => ({
  label: t(`setup.rules.${name}.label`),
  hint: t(`setup.rules.${name}.hint`),
  ...form.field(name),
});

export function BookingRulesSheet({ rules, onClose }) {
  const { t } = useTranslation();
  const [save] = useSaveRulesMutation();
  const initial = {
    ...Object.fromEntries(Object.keys(UNITS).map((name) => [name, String(rules[name])])),
    lateCancelFeeCents: dollarsText(rules.lateCancelFeeCents),
  };
  return (
    <FormSheet title={t('setup.rules.booking')} schema={bookingRulesForm} {...{ initial, save, onClose }}>
      {(form) => (
        <>
          {Object.entries(UNITS).map(([name, unit]) => (
            <Field
              key={name}
              kind="integer"
              suffix={t(`setup.rules.${unit}`)}
              {...ruleField(t, form, name)}
            />
          ))}
          <Field kind="money" placeholder="0" {...ruleField(t, form, 'lateCancelFeeCents')} />
        </>
      )}
    </FormSheet>
  );
}

export function TermsSheet({ rules: { terms, bannedItems }, onClose }) {
  const { t } = useTranslation();
  const [save] = useSaveRulesMutation();
  const initial = { terms, bannedItems };
  return (
    <FormSheet title={t('setup.rules.termsTitle')} schema={termsForm} {...{ initial, save, onClose }}>
      {(form) => (
        <>
          <Field multiline inputStyle={LONG_TEXT} {...ruleField(t, form, 'terms')} />
          <Field multiline {...ruleField(t, form, 'bannedItems')} />
        </>
      )}
    </FormSheet>
  );
}
