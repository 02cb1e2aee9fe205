import { useEffect, useState } from 'react';
import { useFormat } from '../../hooks';
import { stepOfField } from '../../hooks/booking/steps';
import { useTranslation } from '../../localization/useTranslation';
import { Button, Notice, Row, Stack, Text } from '../ui';
import { paysByCard } from './PayStep';

const DOUBLE_TAP_MS = 400;

/** The running price and the way on, under any refusal that belongs to no field. */
export function StepFooter({ flow, checkout }) {
  const { t } = useTranslation();
  const { step, steps, refusal, totalCents, quoteQuery } = flow;
  const placed = stepOfField(steps, refusal?.field);
  return (
    <>
      {!placed && <Notice tone="danger" message={refusal?.message} />}
      {step.name === 'pay' ? (
        <PayButton checkout={checkout} cents={totalCents} />
      ) : (
        <Row gap="md">
          {totalCents !== undefined && step.name !== 'customer' && (
            <RunningPrice cents={totalCents} isFinal={flow.isFinalPrice} />
          )}
          <Button
            flex
            title={step.name === 'pin' ? t('booking.pin.confirm') : t('common.continue')}
            busy={flow.busy}
            disabled={step.name === 'quote' && (!quoteQuery.currentData || quoteQuery.isError)}
            onPress={flow.next}
          />
        </Row>
      )}
    </>
  );
}

function PayButton({ checkout, cents }) {
  const { t } = useTranslation();
  const byCard = paysByCard(checkout);
  // It appears where Continue was, so the second half of a double tap must not pay.
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      icon={byCard ? 'lock' : 'check'}
      title={t(byCard ? 'booking.pay.byCard' : 'booking.pay.book', { cents })}
      busy={checkout.busy || checkout.card.loading || !armed}
      disabled={!checkout.configQuery.data}
      onPress={checkout.book}
    />
  );
}

function RunningPrice({ cents, isFinal }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Stack accessible aria-live="polite" testID="running-price" gap={0} style={{ minWidth: '38%' }}>
      <Text variant="title" maxFontSizeMultiplier={1.3}>
        {money(cents)}
      </Text>
      <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.3}>
        {t(isFinal ? 'booking.price.total' : 'booking.price.soFar')}
      </Text>
    </Stack>
  );
}
