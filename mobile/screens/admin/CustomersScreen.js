import { useState } from 'react';
import { EmptyState, Screen } from '../../components/common';
import { List } from '../../components/common/List';
import { breakEmails } from '../../components/common/breakEmails';
import { Card, MenuRow, Pill, SearchField } from '../../components/ui';
import { useDebounced, useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useListCustomersInfiniteQuery } from '../../store/endpoints/customers';

export default function CustomersScreen({ navigation }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const customers = useListCustomersInfiniteQuery({ q });

  return (
    <Screen
      scroll={false}
      title={t('dispatch.customers.title')}
      header={<SearchField label={t('dispatch.customers.search')} value={typed} onChangeText={setTyped} />}
    >
      <List
        query={customers}
        renderItem={({ item }) => (
          <CustomerRow
            customer={item}
            onPress={() => navigation.navigate('CustomerDetail', { id: item.id })}
          />
        )}
        empty={
          q ? (
            <EmptyState
              icon="search"
              title={t('dispatch.customers.noMatch')}
              message={t('dispatch.customers.noMatchHint')}
            />
          ) : (
            <EmptyState
              icon="users"
              title={t('dispatch.customers.empty')}
              message={t('dispatch.customers.emptyHint')}
              action={{
                title: t('dispatch.jobs.new'),
                icon: 'plus',
                onPress: () => navigation.navigate('Booking'),
              }}
            />
          )
        }
      />
    </Screen>
  );
}

function CustomerRow({ customer: { name, phone, email, balanceCents }, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const owes = <Pill tone="warning" label={t('dispatch.money.owes', { cents: balanceCents })} />;
  return (
    <Card flush>
      <MenuRow
        title={name}
        subtitle={phone ? format.phone(phone) : breakEmails(email)}
        value={balanceCents > 0 ? owes : undefined}
        onPress={onPress}
      />
    </Card>
  );
}
