import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { useJobActionMutation } from '../../store/endpoints/jobs';
import { awaitsReadyAnswer } from '../../utils/orders';
import { Button, Menu, MenuRow, Notice, Row } from '../ui';
import { Countdown } from './Countdown';

/** What the order needs from its customer now. */
export function OrderPrompts({ job, takesCards, onSheet }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const { balanceCents, payBy, lateDays } = job;
  const hauler = { business: business.name };

  return (
    <>
      {Boolean(payBy) && job.paymentState === 'failed' && (
        <Notice tone="danger" title={t('orders.cardFailed')} message={t('orders.cardFailedHint')}>
          <Countdown until={payBy} />
        </Notice>
      )}
      {balanceCents > 0 && (
        <Notice
          tone="warning"
          icon="credit-card"
          title={t('orders.balanceDue', { cents: balanceCents })}
          message={t(takesCards ? 'orders.balanceHint' : 'orders.balanceDirect', hauler)}
        />
      )}
      {balanceCents < 0 && <Notice message={t('orders.owedBack', { ...hauler, cents: -balanceCents })} />}
      {lateDays > 0 && job.state === 'open' && (
        <Notice
          tone="warning"
          message={t('orders.lateDays', { count: lateDays, cents: job.prices.extraDayCents })}
        />
      )}
      {awaitsReadyAnswer(job, business.today) && <ReadyQuestion job={job} onKeep={() => onSheet('extend')} />}
    </>
  );
}

function ReadyQuestion({ job, onKeep }) {
  const { t } = useTranslation();
  const [send, { isLoading }] = useJobActionMutation();
  const date = job.pickupDate;

  async function confirm() {
    const { error } = await send({ id: job.id, action: 'pickup-request', body: { date } });
    if (error) toast.error(error.message);
    else toast.success(t('sheets.pickup.done', { date }));
  }

  return (
    <Notice
      tone="warning"
      icon="clock"
      title={t('orders.ready.title')}
      message={t('orders.ready.hint', { date })}
    >
      <Row align="stretch">
        <Button flex size="small" variant="outline" title={t('orders.ready.keep')} onPress={onKeep} />
        <Button flex size="small" title={t('orders.ready.yes')} busy={isLoading} onPress={confirm} />
      </Row>
    </Notice>
  );
}

/** The order that this one replaces, and the one that replaces it. */
export function LinkedOrders({ job: { swap, swapOf } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!swap && !swapOf) return null;
  const row = (linked, title) => (
    <MenuRow
      icon="repeat"
      tone="info"
      title={title}
      subtitle={t(`status.${linked.status}`)}
      onPress={() => navigation.push('OrderTracking', { id: linked.id })}
    />
  );
  return (
    <Menu>
      {swap && row(swap, t('orders.swappedFor', { number: swap.number }))}
      {swapOf && row(swapOf, t('orders.replaces', { number: swapOf.number }))}
    </Menu>
  );
}
