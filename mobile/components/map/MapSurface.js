import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, size as sizes, space } from '../../styles';
import { PlainMap } from './PlainMap';
import { viewAround } from './projection';

const NO_STOPS = [];

/**
 * Draws `google` (from useGoogleMap) or the plain map, opened around the points in `frame`. Either gets its `size`,
 * the `home` view, `pin`, `stops` and `onPressStop(stop)`, and lets the pin be moved if it has `onMove(point)`.
 */
export function MapSurface({ google, frame, height, stops = NO_STOPS, style, children, ...rest }) {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState(null);
  const size = measured ?? { width: Math.min(screen.width, sizes.readable) - 2 * space.md, height };
  const Canvas = google?.Canvas ?? PlainMap;
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setMeasured({ width: layout.width, height: layout.height });

  return (
    <View onLayout={measure} style={[styles.surface, { minHeight: height }, style]}>
      <Canvas size={size} home={viewAround(frame, size)} stops={stops} {...google?.props} {...rest} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  surface: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.sunken },
}));
