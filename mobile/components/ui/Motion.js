import { Animated } from 'react-native';
import { useSpring } from '../../hooks/useSpring';
import { entrances } from '../../styles';

/** A View that springs into place when it is mounted. `as` names one of the theme's entrances. */
export function Entering({ as, style, ...rest }) {
  const shown = useSpring(1, 0);
  const from = (start, end) =>
    shown.interpolate({ inputRange: [0, 1], outputRange: [start, end], extrapolate: 'clamp' });
  const { opacity, rise } = entrances[as];
  const motion = { opacity: from(opacity, 1), transform: [{ translateY: from(rise, 0) }] };
  return <Animated.View style={[style, motion]} {...rest} />;
}

/** A View that springs sideways to `x`. */
export function Sliding({ x, style }) {
  return <Animated.View style={[style, { transform: [{ translateX: useSpring(x) }] }]} />;
}
