import { useCallback } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useTranslation } from '../../localization/useTranslation';
import { haptics } from '../../services/haptics';
import { size, space } from '../../styles';
import { Card, Icon, IconButton, Row, Stack } from '../ui';
import { StopHeading } from './StopHeading';

const idOf = ({ id }) => id;

/** Stops that are dragged by their handles or moved by buttons. `onChange` gets the ids in their new order. */
export function SortableStops({ stops, scrollRef, onChange }) {
  const { t } = useTranslation();

  const renderStop = useCallback(
    ({ item: job, index }) => {
      const mover = (icon, label, to) => (
        <IconButton
          variant="soft"
          icon={icon}
          label={label}
          disabled={!stops[to]}
          onPress={() => {
            const ids = stops.map(idOf);
            [ids[index], ids[to]] = [ids[to], ids[index]];
            onChange(ids);
          }}
        />
      );
      return (
        <Card flush>
          <Row gap={0} align="stretch">
            <Stack flex style={WORDS}>
              <StopHeading job={job} place={index + 1} />
            </Stack>
            <Stack gap="xs" style={BUTTONS}>
              {mover('chevron-up', t('driver.order.up', { address: job.address }), index - 1)}
              {mover('chevron-down', t('driver.order.down', { address: job.address }), index + 1)}
            </Stack>
            <Sortable.Handle style={HANDLE}>
              <View aria-hidden testID={`drag-${job.number}`}>
                <Icon name="menu" size={24} color="quiet" />
              </View>
            </Sortable.Handle>
          </Row>
        </Card>
      );
    },
    [onChange, stops, t],
  );

  return (
    <Sortable.Grid
      customHandle
      data={stops}
      keyExtractor={idOf}
      renderItem={renderStop}
      rowGap={space.sm}
      scrollableRef={scrollRef}
      overDrag="vertical"
      activeItemScale={1.02}
      inactiveItemOpacity={0.8}
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      itemEntering={null}
      onDragStart={haptics.select}
      onDragEnd={({ data }) => onChange(data.map(idOf))}
    />
  );
}

const WORDS = { padding: space.ms, paddingRight: space.xs, justifyContent: 'center' };
const BUTTONS = { paddingVertical: space.sm, justifyContent: 'center' };
const HANDLE = { width: size.control, alignItems: 'center', justifyContent: 'center' };
