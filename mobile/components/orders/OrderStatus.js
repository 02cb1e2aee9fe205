import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { orderHeadline } from '../../utils/orders';
import { StatusPill } from '../common';
import { Photo } from '../photos';
import { Card, Divider, Row, Stack, Text } from '../ui';
import { Progress } from './Progress';

/** Where the order stands, with the photo that proves it. */
export function OrderStatus({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { business } = useSession();
  const { title, detail } = orderHeadline(t, job, business);
  const proof = job.events.find((event) => event.toStatus === 'on_site' && event.photoId);

  const date = (label, day) => (
    <Stack flex gap={2}>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      <Text variant="strong">{format.shortDay(day)}</Text>
    </Stack>
  );

  return (
    <Card testID="order-status">
      <Row gap="ms" align="flex-start">
        <Stack flex gap={6} aria-live="polite">
          <StatusPill status={job.status} />
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          <Text color="quiet">{detail}</Text>
        </Stack>
        {proof && <Photo id={proof.photoId} label={t('orders.proofPhoto')} size={88} />}
      </Row>
      <Progress status={job.status} labelled />
      {job.state !== 'cancelled' && (
        <>
          <Divider />
          <Row align="flex-start">
            {date(t('calendar.dropDate'), job.deliveredDate ?? job.dropDate)}
            {date(t('calendar.pickupDate'), job.pickedUpDate ?? pickupDay(job))}
          </Row>
        </>
      )}
    </Card>
  );
}

const pickupDay = (job) => job.swapDate ?? job.pickupRequestedDate ?? job.pickupDate;
