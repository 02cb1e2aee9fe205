import { useTranslation } from '../../localization/useTranslation';
import { useGetConfigQuery } from '../../store/endpoints/session';
import { Choices, Notice, Skeleton, Stack } from '../ui';
import { CardFields } from './CardFields';
import { NEW_CARD, NO_CARD } from '../../hooks/useCardChoice';

/** Saved cards, and the form for a new one. `choice` comes from useCardChoice. */
export function CardChooser({ choice }) {
  const { t } = useTranslation();
  const { cards, optional, chosen, pick, form, loading } = choice;
  const testPayments = useGetConfigQuery().data?.testPayments;
  if (loading) return <Skeleton height={120} />;

  const options = [
    ...cards.map(({ cardToken, brand, last4, expMonth, expYear }) => ({
      id: cardToken,
      icon: 'credit-card',
      title: t('payment.savedCard', { brand, last4 }),
      subtitle: t('payment.expires', { expiry: `${String(expMonth).padStart(2, '0')}/${expYear % 100}` }),
    })),
    ...(optional
      ? [
          {
            id: NO_CARD,
            icon: 'dollar-sign',
            title: t('payment.noCard'),
            subtitle: t('payment.noCardHint'),
          },
        ]
      : []),
    { id: NEW_CARD, icon: 'plus', title: t('payment.newCard') },
  ];

  return (
    <Stack gap="md">
      {options.length > 1 && (
        <Choices label={t('payment.method')} options={options} chosen={chosen} onChoose={pick} />
      )}
      {chosen === NEW_CARD && <CardFields form={form} />}
      {testPayments && chosen !== NO_CARD && (
        <Notice tone="warning" icon="info" title={t('payment.test')} message={t('payment.testHint')} />
      )}
    </Stack>
  );
}
