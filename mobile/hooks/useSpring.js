import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useTheme } from '../styles';
import { useReducedMotion } from './useReducedMotion';

// Lists draw no more rows while an "interaction" runs.
export const IN_BACKGROUND = { useNativeDriver: Platform.OS !== 'web', isInteraction: false };

/** An Animated value that springs to `target`, or jumps there for someone who asked for less motion. */
export function useSpring(target, from = target) {
  const { spring } = useTheme();
  const reduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(reduced ? target : from));

  useEffect(() => {
    if (reduced) return value.setValue(target);
    const motion = Animated.spring(value, { ...spring, ...IN_BACKGROUND, toValue: target });
    motion.start();
    return () => motion.stop();
  }, [reduced, spring, target, value]);

  return value;
}
