// On the web, Animated redraws through React at every frame, and each redraw restarts what AfterPaint is drawing.
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { entrances } from '../../styles';

const DURATION = '300ms';
const LIKE_A_SPRING = 'cubic-bezier(0.2, 0.9, 0.3, 1)';

export function Entering({ as, style, ...rest }) {
  return <View style={[style, !useReducedMotion() && entering[as]]} {...rest} />;
}

export function Sliding({ x, style }) {
  return <View style={[style, !useReducedMotion() && styles.sliding, { transform: [{ translateX: x }] }]} />;
}

const animationOf = ({ opacity, rise }) => ({
  animationKeyframes: [{ from: { opacity, transform: `translateY(${rise}px)` } }],
  animationDuration: DURATION,
  animationTimingFunction: LIKE_A_SPRING,
});

const entering = StyleSheet.create(
  Object.fromEntries(Object.entries(entrances).map(([name, start]) => [name, animationOf(start)])),
);

const styles = StyleSheet.create({
  sliding: {
    transitionProperty: 'transform',
    transitionDuration: DURATION,
    transitionTimingFunction: LIKE_A_SPRING,
  },
});
