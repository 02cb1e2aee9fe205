import { View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles, useTheme } from '../../styles';
import { Stack, Text } from '../ui';
import { scaleBarFor } from './projection';

const LONGEST_SCALE_BAR = 90;

function gridPath({ width, height }, through, spacing) {
  const lines = (length, at, draw) =>
    Array.from({ length: Math.ceil(length / spacing) + 2 }, (_, index) =>
      draw(((at % spacing) + (index - 1) * spacing).toFixed(1)),
    ).join('');
  return (
    lines(width, through.x, (x) => `M${x} 0V${height}`) + lines(height, through.y, (y) => `M0 ${y}H${width}`)
  );
}

/** A grid that is fixed to the ground at `anchor`, with squares as long as the scale bar, and a `trail` over it. */
export function PlainGround({ size, scale, anchor, trail, markAnchor }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const bar = scaleBarFor(scale, LONGEST_SCALE_BAR);
  return (
    <View aria-hidden style={styles.ground}>
      <Svg {...size}>
        <Path d={gridPath(size, anchor, bar.length / 5)} stroke={colors.primary} opacity={0.07} />
        <Path d={gridPath(size, anchor, bar.length)} stroke={colors.primary} opacity={0.18} />
        <Polyline
          points={trail.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeDasharray="2 7"
          strokeLinecap="round"
        />
        {markAnchor && (
          <Circle
            cx={anchor.x}
            cy={anchor.y}
            r={5}
            fill={colors.card}
            stroke={colors.outline}
            strokeWidth={2}
          />
        )}
      </Svg>
      <Stack gap={0} style={styles.scale}>
        <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.2}>
          {t(`map.distance.${bar.unit}`, bar)}
        </Text>
        <View testID="scale-bar" style={[styles.bar, { width: bar.length }]} />
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  ground: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  scale: { position: 'absolute', left: space.ms, bottom: space.ms },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.quiet },
}));
