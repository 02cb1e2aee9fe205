import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles, useTheme } from '../../styles';
import { Icon, Row, Text } from '../ui';

/** Numbered steps, for the header's gradient. */
export const Progress = memo(function Progress({ current, count }) {
  const { t } = useTranslation();
  const [ink] = useTheme().gradient;
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('booking.progress', { current, total: count })}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={current}
      gap={3}
    >
      {Array.from({ length: count }, (_, index) => index + 1).map((number) => (
        <Fragment key={number}>
          {number > 1 && <View style={[styles.line, number <= current && styles.doneLine]} />}
          <View style={[styles.dot, number < current && styles.done, number === current && styles.current]}>
            {number < current ? (
              <Icon name="check" size={14} color={ink} />
            ) : (
              <Text
                variant="caption"
                color={number === current ? 'onAccent' : 'onHeader'}
                maxFontSizeMultiplier={1.2}
              >
                {number}
              </Text>
            )}
          </View>
        </Fragment>
      ))}
    </Row>
  );
});

const useStyles = makeStyles(({ colors, radius }) => ({
  dot: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.headerTile,
  },
  done: { backgroundColor: colors.onHeader },
  current: { backgroundColor: colors.accent },
  line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.headerTile },
  doneLine: { backgroundColor: colors.onHeader },
}));
