import { openURL } from 'expo-linking';
import { stopKind } from '#domain/route.js';
import { poundsToTons } from '#domain/weight.js';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { space } from '../../styles';
import { PinMap } from '../map';
import { Photo } from '../photos';
import { Button, Card, Row, Section, Stack, Text, ValueRow } from '../ui';
import { NavigateButton } from './StopButtons';
import { StopPills } from './StopPills';

export function StopPlace({ job, today }) {
  const { t } = useTranslation();
  const { phone } = useFormat();
  const call = () =>
    openURL(`tel:${job.contactPhone}`).catch(() =>
      toast.error(t('driver.stop.cantCall', { phone: phone(job.contactPhone) })),
    );
  return (
    <Card>
      <StopPills job={job} today={today} />
      <Text selectable variant="title">
        {job.address}
      </Text>
      {Boolean(job.instructions) && (
        <Stack gap={2}>
          <Text variant="label" color="quiet">
            {t('driver.stop.instructions')}
          </Text>
          <Text selectable variant="strong">
            {job.instructions}
          </Text>
        </Stack>
      )}
      <Row wrap>
        <NavigateButton job={job} style={SHARED} />
        <Button
          size="large"
          variant="secondary"
          icon="phone"
          title={t('driver.stop.call')}
          style={SHARED}
          onPress={call}
        />
      </Row>
      <PinMap pin={job} />
    </Card>
  );
}

export function StopLoad({ job }) {
  const { t } = useTranslation();
  const { phone, dayRange } = useFormat();
  const isSwap = stopKind(job) === 'swap';
  const rows = [
    [isSwap ? 'bring' : 'container', [job.containerCode, job.sizeLabel].filter(Boolean).join(' · ')],
    ['takeAway', isSwap && job.swapOf?.containerCode],
    ['waste', job.wasteTypeName],
    [
      'weight',
      job.pounds != null && t('driver.weight.both', { pounds: job.pounds, count: poundsToTons(job.pounds) }),
    ],
    ['dates', dayRange(job.dropDate, job.pickupDate)],
    ['customer', job.customerName],
    ['phone', phone(job.contactPhone)],
  ];
  return (
    <Card>
      {rows.map(
        ([name, value]) =>
          Boolean(value) && <ValueRow key={name} wordy label={t(`driver.fact.${name}`)} value={value} />,
      )}
    </Card>
  );
}

/** The job's photos that the server has. At a pickup, the delivery's shows where the container stands. */
export function StopPhotos({ job }) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const events = job.events?.filter(({ photoId }) => photoId) ?? [];
  if (events.length === 0) return null;
  return (
    <Section title={t('driver.stop.photos')}>
      {events.map(({ id, photoId, text, note, at }) => (
        <Row key={id} gap={space.ms}>
          <Photo id={photoId} label={text} size={72} />
          <Stack flex gap={2}>
            <Text variant="strong">{text}</Text>
            <Text variant="small" color="quiet">
              {[dateTime(at), note].filter(Boolean).join('\n')}
            </Text>
          </Stack>
        </Row>
      ))}
    </Section>
  );
}

const SHARED = { flexGrow: 1 };
