import { useCallback, useMemo } from 'react';
import { EmptyState, Screen } from '../../components/common';
import { List } from '../../components/common/List';
import { Bell } from '../../components/notifications/Bell';
import { OrderCard } from '../../components/orders/OrderCard';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useListJobsInfiniteQuery } from '../../store/endpoints/jobs';
import { currentFirst } from '../../utils/orders';

export default function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const query = useListJobsInfiniteQuery({});
  const pages = query.data?.pages;
  const orders = useMemo(() => currentFirst(pages?.flatMap(({ items }) => items) ?? []), [pages]);

  const open = useCallback(
    ({ id }, sheet) => navigation.navigate('OrderTracking', { id, sheet }),
    [navigation],
  );
  const bookAgain = useCallback(({ id }) => navigation.navigate('Booking', { fromJobId: id }), [navigation]);
  const renderItem = useCallback(
    ({ item }) => <OrderCard job={item} onOpen={open} onBookAgain={bookAgain} />,
    [bookAgain, open],
  );
  const book = { title: t('orders.book'), icon: 'plus', onPress: () => navigation.navigate('Booking') };

  return (
    <Screen title={t('orders.title')} subtitle={business.name} right={<Bell />} scroll={false}>
      <List
        query={query}
        items={orders}
        empty={
          <EmptyState
            icon="dumpster"
            title={t('orders.empty')}
            message={t('orders.emptyHint')}
            action={book}
          />
        }
        renderItem={renderItem}
      />
    </Screen>
  );
}
