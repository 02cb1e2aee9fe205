import { StyleSheet, View } from 'react-native';
import { fillOf, space, stylesBy, useTheme } from '../../styles';

/** Children one under another. `gap` is a name from the theme's spacing, or a number. */
export function Stack({ gap = 'ms', align, flex, style, ...rest }) {
  return <View style={[spaced(gap), aligned(align), flex && styles.fill, style]} {...rest} />;
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', justify, wrap, flex, style, ...rest }) {
  const row = [styles.row, spaced(gap), aligned(align), justified(justify), wrap && styles.wrap];
  return <View style={[row, flex && styles.fill, style]} {...rest} />;
}

export function Divider({ style }) {
  return <View style={[styles.line, fillOf(useTheme().colors.border), style]} />;
}

const spaced = stylesBy((gap) => ({ gap: space[gap] ?? gap }), [...Object.keys(space), 0, 1, 2, 5, 6, 10]);
const aligned = stylesBy((alignItems) => ({ alignItems }), ['center', 'flex-start', 'stretch']);
const justified = stylesBy((justifyContent) => ({ justifyContent }), ['space-between']);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
  line: { height: 1 },
});
