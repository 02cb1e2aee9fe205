import { memo } from 'react';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { awaitsReadyAnswer, orderHeadline } from '../../utils/orders';
import { StatusPill } from '../common';
import { Button, Card, Icon, Row, Stack, Text, Touchable } from '../ui';
import { Progress } from './Progress';

function nextAction(t, job, today) {
  if (job.status === 'requested' && job.paymentState === 'failed') {
    return { icon: 'credit-card', title: t('orders.retryCard'), sheet: 'pay' };
  }
  if (job.balanceCents > 0) {
    return { icon: 'credit-card', title: t('orders.balanceDue', { cents: job.balanceCents }), sheet: 'pay' };
  }
  if (awaitsReadyAnswer(job, today)) return { icon: 'clock', title: t('orders.ready.title') };
  return job.state === 'open' ? null : { icon: 'copy', title: t('orders.bookAgain'), again: true };
}

export const OrderCard = memo(function OrderCard({ job, onOpen, onBookAgain }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { business } = useSession();
  const { sheet, again, ...action } = nextAction(t, job, business.today) ?? {};
  const open = job.state === 'open';

  return (
    <Card testID="order-card">
      <Touchable haptic="select" onPress={() => onOpen(job)}>
        <Stack gap={6}>
          <Row justify="space-between">
            <Text variant="caption" color="quiet" numberOfLines={2}>
              {`#${job.number} · ${job.sizeLabel} · ${job.wasteTypeName}`}
            </Text>
            <StatusPill status={job.status} />
          </Row>
          <Text variant="heading" numberOfLines={2}>
            {open ? orderHeadline(t, job, business).title : job.address}
          </Text>
          {open && <Line icon="map-pin" text={job.address} />}
          <Row justify="space-between">
            <Line icon="calendar" text={format.stay(job)} />
            {job.totalCents > 0 && (
              <Text variant="label" style={WHOLE}>
                {format.money(job.totalCents)}
              </Text>
            )}
          </Row>
          {open && <Progress status={job.status} />}
        </Stack>
      </Touchable>
      {Boolean(action.title) && (
        <Button
          {...action}
          size="small"
          variant={again ? 'secondary' : 'primary'}
          aria-label={t('orders.actionOn', { action: action.title, number: job.number })}
          onPress={() => (again ? onBookAgain(job) : onOpen(job, sheet))}
        />
      )}
    </Card>
  );
});

function Line({ icon, text }) {
  return (
    <Row style={SHRINKS}>
      <Icon name={icon} size={15} color="quiet" />
      <Text variant="small" color="quiet" numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}

const WHOLE = { flexShrink: 0 };
const SHRINKS = { flexShrink: 1 };
