import { useFormat } from '../../../hooks';
import { useTranslation } from '../../../localization/useTranslation';
import { JobBill } from '../../payment/JobBill';
import { Card, Divider, Row, Section, Stack, Text, ValueRow } from '../../ui';

/** The bill as it stands, and each payment. */
export function JobMoney({ job }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { paidCents, balanceCents, payments } = job;
  return (
    <Section title={t('dispatch.money.title')}>
      <Card>
        <JobBill job={job} />
        <ValueRow label={t('dispatch.money.paid')} value={money(paidCents)} />
        {balanceCents !== 0 && (
          <ValueRow
            strong
            color="warning"
            label={t(balanceCents > 0 ? 'paymentState.balance_due' : 'paymentState.refund_due')}
            value={money(Math.abs(balanceCents))}
          />
        )}
        {payments.length > 0 && <Divider />}
        {payments.map((payment) => (
          <PaymentLine key={payment.id} payment={payment} />
        ))}
      </Card>
    </Section>
  );
}

function PaymentLine({ payment: { kind, state, method, brand, last4, test, amountCents, paidDate, at } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const refund = kind === 'refund';
  const source = last4 ? `${brand} •••• ${last4}` : t(`dispatch.method.${method}`);
  // A payment that was refunded still reads as a payment, since its refund has a line of its own.
  const standing = state === 'refunded' && paidDate ? 'paid' : state;
  const what = t(`dispatch.money.${refund ? 'refund' : 'payment'}.${standing}`);
  return (
    <Row align="flex-start" gap="ms">
      <Stack flex gap={0}>
        <Text variant="label" color={state === 'failed' ? 'danger' : 'text'}>{`${what} · ${source}`}</Text>
        <Text variant="small" color="quiet">
          {[format.dateTime(at), test && t('dispatch.money.test')].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Text variant="label" color={standing === 'paid' ? 'text' : 'quiet'} style={state === 'void' && STRUCK}>
        {format.money(refund ? -amountCents : amountCents)}
      </Text>
    </Row>
  );
}

const STRUCK = { textDecorationLine: 'line-through' };
