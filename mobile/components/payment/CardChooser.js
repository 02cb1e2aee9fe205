import { useTranslation } from 'react-i18next';
import { useGetConfigQuery } from '../../store/endpoints/session';
import { Icon, Menu, MenuRow, Notice, Skeleton, Stack } from '../ui';
import { CardFields } from './CardFields';
import { NEW_CARD, NO_CARD } from './useCardChoice';

/** Saved cards, and the form for a new one. `choice` comes from useCardChoice. */
export function CardChooser({ choice }) {
  const { t } = useTranslation();
  const { cards, optional, chosen, pick, form, loading } = choice;
  const testPayments = useGetConfigQuery().data?.testPayments;
  if (loading) return <Skeleton height={120} />;

  const options = [
    ...cards.map(({ cardToken, brand, last4, expMonth, expYear }) => ({
      value: cardToken,
      icon: 'credit-card',
      title: t('payment.savedCard', { brand, last4 }),
      subtitle: t('payment.expires', { expiry: `${String(expMonth).padStart(2, '0')}/${expYear % 100}` }),
    })),
    ...(optional
      ? [
          {
            value: NO_CARD,
            icon: 'dollar-sign',
            title: t('payment.noCard'),
            subtitle: t('payment.noCardHint'),
          },
        ]
      : []),
    { value: NEW_CARD, icon: 'plus', title: t('payment.newCard') },
  ];

  return (
    <Stack gap="md">
      {options.length > 1 && (
        <Stack role="radiogroup" aria-label={t('payment.method')}>
          <Menu>
            {options.map(({ value, ...row }) => (
              <MenuRow
                key={value}
                {...row}
                role="radio"
                aria-label={row.title}
                aria-checked={value === chosen}
                right={
                  <Icon
                    name={value === chosen ? 'check-circle' : 'circle'}
                    color={value === chosen ? 'primary' : 'outline'}
                  />
                }
                onPress={() => pick(value)}
              />
            ))}
          </Menu>
        </Stack>
      )}
      {chosen === NEW_CARD && <CardFields form={form} />}
      {testPayments && chosen !== NO_CARD && (
        <Notice tone="warning" icon="info" title={t('payment.test')} message={t('payment.testHint')} />
      )}
    </Stack>
  );
}
