import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { NATIVE_DRIVER } from '../../hooks/useSpring';
import { useTranslation } from '../../localization/useTranslation';
import { radius, useTheme } from '../../styles';
import { Card } from './Card';
import { Row, Stack } from './Layout';

/** A pulsing block where content is about to be. */
export function Skeleton({ width = '100%', height = 16, style }) {
  const { colors } = useTheme();
  const reduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reduced) return undefined;
    const fade = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: NATIVE_DRIVER });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reduced]);

  const block = { width, height, opacity, borderRadius: radius.sm, backgroundColor: colors.sunken };
  return <Animated.View style={[block, style]} />;
}

export function SkeletonCards({ count = 3 }) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row justify="space-between">
            <Skeleton width="45%" height={20} />
            <Skeleton width={76} height={20} />
          </Row>
          <Skeleton width="80%" />
          <Skeleton width="60%" />
        </Card>
      ))}
    </Stack>
  );
}
