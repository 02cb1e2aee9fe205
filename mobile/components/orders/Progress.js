import { View } from 'react-native';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';
import { Row, Stack, Text } from '../ui';

const STEPS = ['booked', 'confirmed', 'delivered', 'pickedUp'];

// A truck on its way is half a step.
const REACHED = {
  requested: 1,
  accepted: 2,
  scheduled: 2,
  en_route_drop: 2.5,
  on_site: 3,
  en_route_pick: 3.5,
  completed: 4,
};

/** How far along an order is. A declined or cancelled one has no bar. */
export function Progress({ status, labelled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reached = REACHED[status];
  if (!reached) return null;
  return (
    <Row aria-hidden gap="xs" align="flex-start" style={styles.bar}>
      {STEPS.map((step, index) => (
        <Stack key={step} flex gap={6}>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${100 * Math.max(0, Math.min(1, reached - index))}%` }]} />
          </View>
          {labelled && (
            <Text
              variant="caption"
              color={reached >= index + 1 ? 'primary' : 'quiet'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`orders.steps.${step}`)}
            </Text>
          )}
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bar: { marginTop: space.xs },
  track: { height: 6, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: radius.round, backgroundColor: colors.primary },
}));
