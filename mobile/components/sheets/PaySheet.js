import { useState } from 'react';
import { amountDue } from '#domain/job-actions.js';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { isUnsettled } from '../../services/api/idempotency';
import { haptics } from '../../services/haptics';
import { toast } from '../../services/toast';
import { useJobActionMutation } from '../../store/endpoints/jobs';
import { paymentOutcome } from '../../utils/orders';
import { CardChooser, NEW_CARD, useCardChoice } from '../payment';
import { Button, Notice, Sheet } from '../ui';

/** Pays by card: a balance, or a request whose card failed. */
export function PaySheet({ job, onClose }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const [cardFailed] = useState(job.payments.at(-1)?.state === 'failed');
  const choice = useCardChoice({
    customerId: isStaff ? job.customerId : undefined,
    preferred: cardFailed ? NEW_CARD : job.card,
  });
  const [send] = useJobActionMutation();
  const [attempt, setAttempt] = useState({});

  // While a payment may have gone through, its figures stay put. Trying again is then the same request.
  const shown = attempt.busy || isUnsettled(attempt.error) ? attempt.job : job;
  const cents = amountDue(shown);

  async function pay() {
    const cardToken = await choice.token();
    if (!cardToken) return;
    setAttempt({ job: shown, busy: true });
    const query = { expectedTotalCents: shown.totalCents };
    const { data, error } = await send({ id: job.id, action: 'pay', body: { cardToken }, query });
    const outcome = data && paymentOutcome(data);
    if (outcome && outcome !== 'declined') {
      toast.success(t(`sheets.pay.${outcome}`, { cents }));
      return onClose();
    }
    haptics.error();
    if (outcome) choice.startOver();
    setAttempt({ job: shown, error: error ?? { message: t('sheets.pay.declined') } });
  }

  const footer = (
    <>
      <Notice tone="danger" message={attempt.error?.message} />
      <Button
        icon="lock"
        title={t('sheets.pay.confirm', { cents })}
        busy={attempt.busy || choice.busy}
        disabled={choice.loading || cents === 0}
        onPress={pay}
      />
    </>
  );

  return (
    <Sheet
      title={t('sheets.pay.title')}
      subtitle={t(shown.status === 'requested' ? 'sheets.pay.holdHint' : 'sheets.pay.balanceHint', {
        number: job.number,
      })}
      dirty={choice.form.dirty}
      footer={footer}
      onClose={onClose}
    >
      <CardChooser choice={choice} />
    </Sheet>
  );
}
