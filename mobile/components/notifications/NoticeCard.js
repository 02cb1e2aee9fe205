import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { noticeLook } from '../../utils/notices';
import { Card, IconTile, Pill, Row, Stack, Text } from '../ui';

export function NoticeCard({ notice, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone } = noticeLook(notice);
  return (
    <Card onPress={onPress}>
      <Row gap="ms" align="flex-start">
        <IconTile name={icon} tone={notice.read ? 'neutral' : tone} />
        <Stack flex gap="xs">
          <Text variant={notice.read ? 'body' : 'strong'}>{notice.text}</Text>
          <Row justify="space-between">
            <Text variant="small" color="quiet">
              {format.dateTime(notice.at)}
            </Text>
            {!notice.read && <Pill tone="success" label={t('notifications.new')} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
