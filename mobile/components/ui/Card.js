import { View } from 'react-native';
import { makeStyles } from '../../styles';
import { Touchable } from './Touchable';

/**
 * A bordered surface that spaces its children. With `onPress` the whole card is one button, so a card that
 * holds buttons puts a Touchable around its text instead.
 * @param flush no padding, for rows and pictures that reach the edges
 */
export function Card({ onPress, selected, flush, style, ...rest }) {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, selected && styles.selected, style];
  if (!onPress) return <View style={look} {...rest} />;
  return <Touchable haptic="select" onPress={onPress} style={look} {...rest} />;
}

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
  padded: { padding: space.md, gap: space.ms },
  flush: { overflow: 'hidden' },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1.5px ${colors.primary}` },
}));
