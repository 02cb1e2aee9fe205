import { Animated } from 'react-native';
import { useFormat, useSession, useSpring } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { Screen } from '../common';
import { Button, IconTile, Menu, MenuRow, Pill, Section, Stack, Text } from '../ui';
import { RentalCard } from './RentalCard';

export function Confirmation({ job, onTrack }) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { business } = useSession();
  const scale = useSpring(1, 0.4);
  const names = { business: business.name, ...job.card };
  const payment = job.card ? 'charge' : job.paymentState === 'processing' ? 'checking' : 'payDirect';
  const held = job.paymentState === 'authorized';

  return (
    <Screen
      title={t('booking.done.title')}
      subtitle={t('booking.done.number', { number: job.number })}
      footer={<Button title={t('booking.done.track')} onPress={onTrack} />}
    >
      <Stack align="center" gap="sm">
        <Animated.View style={{ transform: [{ scale }] }}>
          <IconTile name="check" size={72} />
        </Animated.View>
        <Text variant="heading" align="center">
          {t('booking.done.sent', names)}
        </Text>
        {job.payments.some(({ test }) => test) && (
          <Pill tone="warning" icon="info" label={t('payment.test')} style={{ alignSelf: 'center' }} />
        )}
      </Stack>
      <RentalCard rental={job} cents={job.totalCents} label={held ? t('booking.done.held') : undefined} />
      <Section title={t('booking.done.next')}>
        <Menu>
          <MenuRow
            icon="bell"
            title={t('booking.done.accept')}
            subtitle={t(`booking.done.${payment}`, names)}
          />
          <MenuRow
            icon="truck"
            title={t('booking.done.drop', { date: job.dropDate })}
            subtitle={t('booking.done.dropHint')}
          />
          <MenuRow
            icon="shield"
            title={t('booking.terms.freeCancel', { deadline: dateTime(job.freeCancelUntil) })}
          />
        </Menu>
      </Section>
    </Screen>
  );
}
