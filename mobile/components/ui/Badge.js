import { View } from 'react-native';
import { makeStyles } from '../../styles';
import { Text } from './Text';

/** A count on the corner of an icon. It shows nothing at zero. */
export function Badge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        color="onAccent"
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        style={styles.count}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 18,
    height: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  count: { fontSize: 11, fontWeight: '800' },
}));
