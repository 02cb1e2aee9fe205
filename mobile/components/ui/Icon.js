import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, useTheme } from '../../styles';

// What Feather lacks, drawn on its 24-unit grid.
const OWN_ICONS = {
  dumpster: 'M1 6.5h22M2.5 6.5v4L6 18h15.5V6.5M10 10.5V14M14 10.5V14M18 10.5V14',
  weight: 'M6.5 9h11l3 12h-17zM12 9a3 3 0 1 0 0-6 3 3 0 0 0 0 6z',
};

export const iconFont = Feather.font;

/** Decoration only: whatever holds an icon carries the words. `name` is Feather's, "dumpster" or "weight". */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  const ink = colors[color] ?? color;
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      {OWN_ICONS[name] ? (
        <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
          <Path
            d={OWN_ICONS[name]}
            stroke={ink}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={ink} />
      )}
    </View>
  );
}

/** An icon on a tinted tile. */
export function IconTile({ name, tone = 'success', size = 40 }) {
  const { ink, fill } = useTheme().tones[tone];
  const tile = {
    width: size,
    height: size,
    borderRadius: Math.max(radius.md, size * 0.3),
    backgroundColor: fill,
  };
  return (
    <View style={[tile, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={Math.round(size / 2)} color={ink} />
    </View>
  );
}
