import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import { stepOfField } from '../../hooks/booking/steps';
import { Button, Notice, Row, Stack, Text } from '../ui';
import { paysByCard } from './PayStep';

/** The running price and the way on, under any refusal that belongs to no field. */
export function StepFooter({ flow, checkout }) {
  const { t } = useTranslation();
  const { step, steps, refusal, totalCents, quoteQuery } = flow;
  const placed = stepOfField(steps, refusal?.field);
  return (
    <>
      {!placed && <Notice tone="danger" message={refusal?.message} />}
      {step.name === 'pay' ? (
        <Button
          icon={paysByCard(checkout) ? 'lock' : 'check'}
          title={t(paysByCard(checkout) ? 'booking.pay.byCard' : 'booking.pay.book', { cents: totalCents })}
          busy={checkout.busy}
          disabled={!checkout.configQuery.data || checkout.card.loading}
          onPress={checkout.book}
        />
      ) : (
        <Row gap="md">
          {totalCents !== undefined && <RunningPrice cents={totalCents} isFinal={flow.isFinalPrice} />}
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
