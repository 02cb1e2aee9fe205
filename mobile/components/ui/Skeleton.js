import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { IN_BACKGROUND } from '../../hooks/useSpring';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';
import { Card } from './Card';

function Pulse({ style, ...rest }) {
  const reduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reduced) return undefined;
    const fade = (toValue) => Animated.timing(opacity, { toValue, duration: 700, ...IN_BACKGROUND });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reduced]);

  return <Animated.View style={[style, { opacity }]} {...rest} />;
}

/** A pulsing block where content is about to be. */
export function Skeleton({ width = '100%', height = 16, style }) {
  return <Pulse style={[useStyles().block, { width, height }, style]} />;
}

export function SkeletonCards({ count = 3 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pulse accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          {[styles.title, styles.long, styles.short].map((line, place) => (
            <View key={place} style={[styles.block, line]} />
          ))}
        </Card>
      ))}
    </Pulse>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  block: { borderRadius: radius.sm, backgroundColor: colors.sunken },
  cards: { gap: space.ms },
  title: { width: '45%', height: 20 },
  long: { width: '80%', height: 16 },
  short: { width: '60%', height: 16 },
}));
