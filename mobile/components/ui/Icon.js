import Feather from '@expo/vector-icons/Feather';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fillOf, inkOf, radius, stylesBy, useTheme } from '../../styles';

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
  if (OWN_ICONS[name]) {
    return (
      <View aria-hidden style={style}>
        <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
          <Path
            d={OWN_ICONS[name]}
            stroke={ink}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  }
  // Feather's own component is three deep, and a screen has dozens of icons.
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={[glyph(size), inkOf(ink), style]}>
      {String.fromCodePoint(Feather.glyphMap[name] ?? Feather.glyphMap.circle)}
    </Text>
  );
}

/** An icon on a tinted tile. */
export function IconTile({ name, tone = 'success', size = 40 }) {
  const { ink, fill } = useTheme().tones[tone];
  return (
    <View style={[tile(size), fillOf(fill)]}>
      <Icon name={name} size={Math.round(size / 2)} color={ink} />
    </View>
  );
}

const glyph = stylesBy(
  (size) => ({
    fontFamily: Feather.getFontFamily(),
    fontSize: size,
    width: size,
    height: size,
    includeFontPadding: false,
  }),
  [13, 14, 15, 16, 18, 20, 21, 22],
);

const tile = stylesBy(
  (size) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Math.max(radius.md, size * 0.3),
  }),
  [36, 40],
);
