import { View } from 'react-native';
import { stopKind } from '#domain/route.js';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';
import { Icon, Row, Stack, Text } from '../ui';
import { STOP_ICONS, stopTitle } from './stopText';

/** A stop's place in the day, what to do there, and where it is. */
export function StopHeading({ job, place, current, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="ms" align="flex-start">
      <View style={[styles.place, current && styles.current]}>
        <Text variant="strong" color={current ? 'onPrimary' : 'primary'} maxFontSizeMultiplier={1.2}>
          {place}
        </Text>
      </View>
      <Stack flex gap={2}>
        <Row gap={6}>
          <Text variant="heading">{stopTitle(t, job)}</Text>
          <Icon name={STOP_ICONS[stopKind(job)]} size={18} color="primary" />
        </Row>
        <Text>{job.address}</Text>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  place: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primarySoft,
  },
  current: { backgroundColor: colors.primary },
}));
