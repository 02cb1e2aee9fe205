import { Text as NativeText } from 'react-native';
import { makeStyles, useTheme } from '../../styles';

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
      style={[styles.base, styles[variant], { color: colors[color] ?? color, textAlign: align }, style]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ type }) => ({ ...type, base: { flexShrink: 1 } }));
