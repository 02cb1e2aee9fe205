import { Text as NativeText } from 'react-native';
import { inkOf, makeStyles, stylesBy, useTheme } from '../../styles';

/**
 * @param variant hero, title, heading, strong, body, label, small or caption
 * @param color a name from the theme's colours, or a colour
 */
export function Text({ variant = 'body', color = 'text', align, style, ...rest }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      style={[styles.base, styles[variant], inkOf(colors[color] ?? color), aligned(align), style]}
      {...rest}
    />
  );
}

const aligned = stylesBy((textAlign) => ({ textAlign }), ['center', 'right']);

// Without minWidth, a browser keeps a text as wide as its longest word, over whatever is beside it.
const useStyles = makeStyles(({ type }) => ({ ...type, base: { flexShrink: 1, minWidth: 0 } }));
