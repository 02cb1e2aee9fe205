import { View } from 'react-native';
import { space, useTheme } from '../../styles';

/** Children one under another. `gap` is a name from the theme's spacing, or a number. */
export function Stack({ gap = 'ms', align, flex, style, ...rest }) {
  return <View style={[{ gap: space[gap] ?? gap, alignItems: align }, flex && FILL, style]} {...rest} />;
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...rest }) {
  const row = { flexDirection: 'row', justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[row, style]} {...rest} />;
}

export function Divider({ style }) {
  const { colors } = useTheme();
  return <View style={[{ height: 1, backgroundColor: colors.border }, style]} />;
}

const FILL = { flex: 1, minWidth: 0 };
