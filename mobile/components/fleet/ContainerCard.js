import { memo } from 'react';
import { useTranslation } from '../../localization/useTranslation';
import { Card, Pill, Row, Stack, Text } from '../ui';

const STATE_LOOK = {
  available: { tone: 'success', icon: 'check-circle' },
  reserved: { tone: 'info', icon: 'calendar' },
  on_site: { tone: 'info', icon: 'map-pin' },
  maintenance: { tone: 'warning', icon: 'tool' },
  retired: { tone: 'neutral', icon: 'archive' },
};

export const whereText = (t, { state, currentJobNumber, dropDate, address }) =>
  t(`reports.fleet.where.${state}`, { currentJobNumber, dropDate, address });

export const ContainerCard = memo(function ContainerCard({ container, onOpen }) {
  const { t } = useTranslation();
  const { code, sizeLabel, state } = container;
  const stateLabel = t(`reports.fleet.state.${state}`);
  const where = whereText(t, container);
  return (
    <Card aria-label={[code, sizeLabel, stateLabel, where].join(', ')} onPress={() => onOpen(container.id)}>
      <Stack gap="xs">
        <Row wrap gap="xs" justify="space-between" align="flex-start">
          <Text variant="heading">
            {code}
            <Text color="quiet">{`  ·  ${sizeLabel}`}</Text>
          </Text>
          <Pill label={stateLabel} {...STATE_LOOK[state]} />
        </Row>
        <Text variant="small" color="quiet" numberOfLines={2}>
          {where}
        </Text>
      </Stack>
    </Card>
  );
});
