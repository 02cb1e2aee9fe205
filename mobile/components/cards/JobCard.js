import { memo } from 'react';
import { stopKind } from '#domain/route.js';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { space } from '../../styles';
import { actionLabel, nextStaffAction, STAFF_ACTIONS } from '../../utils/staffActions';
import { StatusPill } from '../common';
import { JobButton } from '../dispatch/JobButton';
import { Card, Icon, Row, Stack, Text, Touchable } from '../ui';

/**
 * A job summary for staff, with its next action. `onAction(name, job)` also gets `open`, for a tap on the card.
 * @param collecting puts taking payment before anything else that the job waits for
 */
export const JobCard = memo(function JobCard({ job, today, collecting, onAction }) {
  const { t } = useTranslation();
  const format = useFormat();
  const action = collecting && job.balanceCents > 0 ? 'payment' : nextStaffAction(job);
  const button = (name, variant) => (
    <JobButton
      flex
      variant={variant}
      icon={STAFF_ACTIONS[name].icon}
      title={actionLabel(t, job, name)}
      number={job.number}
      onPress={() => onAction(name, job)}
    />
  );

  return (
    <Card testID="job-card">
      <Touchable haptic="select" onPress={() => onAction('open', job)}>
        <Stack gap={6}>
          <Row justify="space-between">
            <Text variant="caption" color="quiet" numberOfLines={3}>
              {`#${job.number} · ${job.sizeLabel} · ${job.wasteTypeName}`}
            </Text>
            <StatusPill status={job.status} />
          </Row>
          <Row wrap align="flex-start" gap={0}>
            <Text variant="heading" numberOfLines={2} style={NAME}>
              {job.customerName}
            </Text>
            <Text variant="heading">{format.money(job.totalCents)}</Text>
          </Row>
          <Fact icon="map-pin" text={job.address} />
          <Fact icon="calendar" {...whenFact(job, today, t, format)} />
          {job.state === 'open' && Boolean(job.driverName) && <Fact icon="truck" text={job.driverName} />}
          {job.paymentState !== 'paid' && <Fact icon="credit-card" {...moneyFact(job, t, format)} />}
        </Stack>
      </Touchable>
      {action && (
        <Row>
          {action === 'accept' && button('decline', 'outline')}
          {button(action, action === 'accept' ? 'primary' : 'secondary')}
        </Row>
      )}
    </Card>
  );
});

function whenFact(job, today, t, format) {
  const stop = stopKind(job);
  const range = format.stay(job);
  if (job.status === 'requested' && job.swapOfId)
    return { icon: 'repeat', text: t('dispatch.card.swapAsked', { range }), color: 'primary' };
  if (!stop || job.status === 'requested') return { text: range };
  const date = job.nextStopDate;
  if (date < today) return { text: t(`dispatch.card.${stop}Late`, { date }), color: 'danger' };
  if (date === today) return { text: t(`dispatch.card.${stop}Today`), color: 'primary' };
  return { text: t(`dispatch.card.${stop}On`, { date }) };
}

function moneyFact({ balanceCents, balanceSince, paymentState }, t, format) {
  if (balanceCents > 0) {
    return {
      text: t('dispatch.money.owesSince', { cents: balanceCents, date: format.date(balanceSince) }),
      color: 'warning',
    };
  }
  if (balanceCents < 0)
    return { text: t('dispatch.money.owedBack', { cents: -balanceCents }), color: 'warning' };
  return { text: t(`paymentState.${paymentState}`), color: paymentState === 'failed' ? 'danger' : undefined };
}

function Fact({ icon, text, color }) {
  return (
    <Row>
      <Icon name={icon} size={15} color={color ?? 'quiet'} />
      <Text variant={color ? 'label' : 'small'} color={color ?? 'quiet'} numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}

// A total that would leave the name less than this goes on the next line.
const NAME = { flexGrow: 1, flexBasis: '65%', paddingRight: space.ms };
