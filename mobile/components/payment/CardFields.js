import { useRef } from 'react';
import { isCardNumber } from '#domain/card.js';
import { useTranslation } from '../../localization/useTranslation';
import { Field, FieldPair, Notice, Stack } from '../ui';
import { brandOf, formatCardNumber, formatCvc, formatExpiry } from '../../utils/cardText';

const EXPIRY_FIELDS = ['expMonth', 'expYear'];

export function CardFields({ form }) {
  const { t } = useTranslation();
  const expiryInput = useRef(null);
  const cvcInput = useRef(null);
  const brand = brandOf(form.values.number);
  const expiryError = EXPIRY_FIELDS.map(form.errorOf).find(Boolean);

  function typeNumber(typed) {
    const number = formatCardNumber(typed);
    const digits = number.replaceAll(' ', '');
    form.set('number', number);
    if (digits.length === (brandOf(number) === 'Amex' ? 15 : 16) && isCardNumber(digits))
      expiryInput.current?.focus();
  }

  function typeExpiry(typed) {
    const expiry = formatExpiry(typed);
    form.set('expiry', expiry);
    if (/^\d\d\/(?!20)\d\d$/.test(expiry)) cvcInput.current?.focus();
  }

  return (
    <Stack>
      <Field
        {...form.field('number')}
        label={t('payment.number')}
        kind="integer"
        icon="credit-card"
        autoComplete="cc-number"
        placeholder="1234 1234 1234 1234"
        suffix={brand === 'Card' ? undefined : brand}
        // Any larger, and a small phone hides the last digits.
        maxFontSizeMultiplier={1.2}
        onChangeText={typeNumber}
      />
      <FieldPair>
        <Field
          ref={expiryInput}
          label={t('payment.expiry')}
          kind="integer"
          autoComplete="cc-exp"
          placeholder={t('payment.expiryExample')}
          value={form.values.expiry}
          error={expiryError}
          onChangeText={typeExpiry}
        />
        <Field
          ref={cvcInput}
          label={t('payment.cvc')}
          kind="integer"
          autoComplete="cc-csc"
          placeholder={brand === 'Amex' ? '1234' : '123'}
          value={form.values.cvc}
          error={form.errorOf('cvc')}
          onChangeText={(typed) => form.set('cvc', formatCvc(typed))}
        />
      </FieldPair>
      {!expiryError && <Notice tone="danger" message={form.error} />}
    </Stack>
  );
}
