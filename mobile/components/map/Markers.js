import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { makeStyles, useTheme } from '../../styles';
import { Text } from '../ui';

export const PIN_SIZE = { width: 48, height: 56 };

/** The spot is the middle of the bottom edge. */
export function PinMarker({ lifted }) {
  const { colors } = useTheme();
  return (
    <Svg {...PIN_SIZE} viewBox="0 0 48 56">
      <Ellipse cx={24} cy={53.5} rx={lifted ? 9 : 6} ry={2.5} fill={colors.scrim} opacity={0.5} />
      <Path
        d="M24 4a17 17 0 0 1 17 17c0 12-12 24-17 33C19 45 7 33 7 21A17 17 0 0 1 24 4z"
        fill={lifted ? colors.accent : colors.primary}
        stroke={colors.card}
        strokeWidth={2.5}
      />
      <Circle cx={24} cy={21} r={6.5} fill={colors.card} />
    </Svg>
  );
}

export function StopMarker({ number }) {
  const styles = useStyles();
  return (
    <View style={styles.stop}>
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  stop: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));
