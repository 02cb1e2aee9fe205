import { useState } from 'react';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { haptics } from '../../services/haptics';
import { useActOnPayLinkMutation } from '../../store/endpoints/payLinks';
import { RentalCard } from '../booking/RentalCard';
import { FreeCancellation, RentalTerms } from '../booking/RentalTerms';
import { TimeLeft } from '../booking/TimeLeft';
import { Screen } from '../common';
import { CardChooser, PriceLines, useCardChoice } from '../payment';
import { Button, Notice, Section, Text, ValueRow } from '../ui';
import { LinkReceipts } from './LinkReceipts';

export function LinkPayment({ token, link, onBack, onLapse, onOpenReceipt }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const card = useCardChoice({ saved: false, url: `/pay-links/${token}/cards` });
  const [send, { isLoading }] = useActOnPayLinkMutation();
  const [problem, setProblem] = useState(null);
  const { dueCents, prices, terms } = link;

  async function pay() {
    setProblem(null);
    const cardToken = await card.token();
    if (!cardToken) return;
    const { data, error } = await send({
      token,
      action: 'pay',
      body: { cardToken, expectedDueCents: dueCents },
    });
    if (data?.dueCents === 0 || data?.paymentState === 'processing') return haptics.success();
    haptics.error();
    if (data || error.code === 'card_unknown') card.startOver();
    setProblem(error?.message ?? t('booking.link.declined'));
  }

  const footer = (
    <>
      <Notice tone="danger" message={problem} />
      <Button
        icon="lock"
        title={t('booking.pay.byCard', { cents: dueCents })}
        busy={isLoading || card.busy}
        onPress={pay}
      />
    </>
  );
  return (
    <Screen title={t('booking.pay.title')} subtitle={link.business.name} onBack={onBack} footer={footer}>
      {link.payBy && <TimeLeft payBy={link.payBy} onLapse={onLapse} />}
      <RentalCard rental={link}>
        <PriceLines quote={link.bill} prices={prices} />
        {link.paidCents > 0 && (
          <>
            <ValueRow label={t('booking.link.paidSoFar')} value={money(link.paidCents)} />
            <ValueRow strong label={t('booking.link.due')} value={money(dueCents)} />
          </>
        )}
      </RentalCard>
      <LinkReceipts receipts={link.receipts} onOpen={onOpenReceipt} />
      <FreeCancellation until={link.freeCancelUntil} feeCents={prices.lateCancelFeeCents} />
      {link.state === 'open' && (
        <RentalTerms prices={prices} terms={terms?.text} bannedItems={terms?.bannedItems} />
      )}
      <Section title={t('booking.link.card')}>
        <CardChooser choice={card} />
      </Section>
      <Text variant="small" color="quiet">
        {link.status === 'requested' &&
          `${t('booking.pay.hold.customer', { cents: dueCents, business: link.business.name })} `}
        {t('booking.pay.extras')}
      </Text>
    </Screen>
  );
}
