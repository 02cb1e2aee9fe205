import { poundsToTons } from '#domain/weight.js';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { PinMap } from '../map';
import { JobBill } from '../payment';
import { Card, Divider, MenuRow, Pill, Section, Stack, Text, ValueRow } from '../ui';

export function OrderPlace({ job }) {
  const { t } = useTranslation();
  const { includedPounds, overagePerTonCents } = job.prices;
  const allowance = t('orders.allowance', { count: poundsToTons(includedPounds), cents: overagePerTonCents });
  return (
    <Section title={t('orders.details')}>
      <Card flush>
        <PinMap pin={job} height={140} style={SQUARE} />
        <MenuRow icon="map-pin" title={job.address} subtitle={job.instructions} />
        <Divider />
        <MenuRow icon="dumpster" title={`${job.sizeLabel} · ${job.wasteTypeName}`} subtitle={allowance} />
        {job.pounds > 0 && (
          <>
            <Divider />
            <MenuRow icon="weight" title={t('orders.weighed', { count: poundsToTons(job.pounds) })} />
          </>
        )}
      </Card>
    </Section>
  );
}

export function OrderPrice({ job }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { totalCents, paidCents, balanceCents, card, payments } = job;
  const allByCard = payments.every(({ method, state }) => method === 'card' || state === 'void');
  return (
    <Section title={t('orders.price')}>
      <Card>
        <JobBill job={job} />
        <Divider />
        <ValueRow
          wordy
          label={t(`paymentState.${job.paymentState}`)}
          value={card && allByCard ? t('payment.savedCard', card) : ''}
        />
        {paidCents > 0 && paidCents !== totalCents && (
          <ValueRow label={t('orders.paid')} value={money(paidCents)} />
        )}
        {balanceCents > 0 && (
          <ValueRow label={t('sheets.money.owed')} value={money(balanceCents)} color="warning" />
        )}
        {payments.some(({ test }) => test) && <Pill tone="warning" icon="info" label={t('payment.test')} />}
      </Card>
    </Section>
  );
}

/** The terms as they stood when the customer agreed to them. */
export function AgreedTerms({ terms: { text, bannedItems, agreedAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('orders.terms')} hint={t('orders.agreedAt', { at: format.dateTime(agreedAt) })}>
      <Card>
        {Boolean(text) && <Text variant="small">{text}</Text>}
        {Boolean(bannedItems) && (
          <Stack gap={2}>
            <Text variant="label">{t('orders.banned')}</Text>
            <Text variant="small">{bannedItems}</Text>
          </Stack>
        )}
      </Card>
    </Section>
  );
}

const SQUARE = { borderRadius: 0 };
