import { EmptyState, Screen } from '../../components/common';
import { List } from '../../components/common/List';
import { NoticeCard } from '../../components/notifications/NoticeCard';
import { Button, Row, Text } from '../../components/ui';
import { useOpenNotice } from '../../hooks/useOpenNotice';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import {
  useCountUnreadQuery,
  useListNoticesInfiniteQuery,
  useMarkNoticesReadMutation,
} from '../../store/endpoints/notifications';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const notices = useListNoticesInfiniteQuery();
  const count = useCountUnreadQuery().data?.count ?? 0;
  const open = useOpenNotice();
  const newest = notices.data?.pages[0].items[0];

  return (
    <Screen title={t('notifications.title')} scroll={false}>
      <List
        query={notices}
        header={count > 0 && newest && <UnreadBar count={count} upTo={newest.id} />}
        empty={
          <EmptyState icon="bell" title={t('notifications.empty')} message={t('notifications.emptyHint')} />
        }
        renderItem={({ item }) => <NoticeCard notice={item} onPress={() => open(item)} />}
      />
    </Screen>
  );
}

function UnreadBar({ count, upTo }) {
  const { t } = useTranslation();
  const [markRead, { isLoading }] = useMarkNoticesReadMutation();

  async function markAll() {
    const { error } = await markRead({ upTo });
    if (error) toast.error(error.message);
  }

  return (
    <Row justify="space-between">
      <Text variant="heading">{t('notifications.unread', { count })}</Text>
      <Button
        size="small"
        variant="secondary"
        icon="check"
        title={t('notifications.markAllRead')}
        busy={isLoading}
        onPress={markAll}
      />
    </Row>
  );
}
