import { useContext } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../localization/useTranslation';
import { size, space } from '../../styles';
import { PageBottomInset } from '../common';
import { Card, Icon, IconButton, Row, Stack } from '../ui';
import { DragList } from './DragList';
import { StopHeading } from './StopHeading';

/**
 * A page of stops that are dragged by their handles or moved by buttons, under `children`.
 * `onChange` gets the ids in their new order.
 */
export function SortableStops({ stops, onChange, children }) {
  const { t } = useTranslation();
  const paddingBottom = useContext(PageBottomInset);

  function renderStop(job, index, asHandle) {
    const mover = (icon, label, to) => (
      <IconButton
        variant="soft"
        icon={icon}
        label={label}
        disabled={!stops[to]}
        onPress={() => {
          const ids = stops.map(({ id }) => id);
          [ids[index], ids[to]] = [ids[to], ids[index]];
          onChange(ids);
        }}
      />
    );
    return (
      <Card flush style={APART}>
        <Row gap={0} align="stretch">
          <Stack flex style={WORDS}>
            <StopHeading job={job} place={index + 1} />
          </Stack>
          <Stack gap="xs" style={BUTTONS}>
            {mover('chevron-up', t('driver.order.up', { address: job.address }), index - 1)}
            {mover('chevron-down', t('driver.order.down', { address: job.address }), index + 1)}
          </Stack>
          {asHandle(
            <View aria-hidden testID={`drag-${job.number}`} style={HANDLE}>
              <Icon name="menu" size={24} color="quiet" />
            </View>,
          )}
        </Row>
      </Card>
    );
  }

  return (
    <DragList
      items={stops}
      renderItem={renderStop}
      onChange={onChange}
      contentContainerStyle={{ padding: space.md, paddingBottom }}
    >
      <Stack gap="ms" style={ABOVE}>
        {children}
      </Stack>
    </DragList>
  );
}

const ABOVE = { paddingBottom: space.ms };
const APART = { marginBottom: space.sm };
const WORDS = { padding: space.ms, paddingRight: space.sm, justifyContent: 'center' };
const BUTTONS = { paddingVertical: space.sm, justifyContent: 'center' };
const HANDLE = { width: size.control, alignItems: 'center', justifyContent: 'center' };
