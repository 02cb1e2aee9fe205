import { useState } from 'react';
import { isApproximate } from '#domain/pin.js';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { LinkOutcome } from '../../components/pay-link/LinkOutcome';
import { LinkPayment } from '../../components/pay-link/LinkPayment';
import { LinkPin } from '../../components/pay-link/LinkPin';
import { LinkReceipt } from '../../components/pay-link/LinkReceipts';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetPayLinkQuery } from '../../store/endpoints/payLinks';
import { useGetConfigQuery } from '../../store/endpoints/session';

/** One job, for a phone customer with no account: confirm the pin, pay, and see the receipt. */
export default function PayLinkScreen({ route }) {
  const { t } = useTranslation();
  const { token } = route.params;
  const linkQuery = useGetPayLinkQuery(token);
  const configQuery = useGetConfigQuery();
  // Under this screen a visitor has only sign-in, which they don't need.
  const onBack = useSession().token ? undefined : null;
  const ended = linkQuery.error?.status === 404;
  const link = linkQuery.currentData;

  if (link && configQuery.data && !ended) {
    return (
      <OpenLink
        key={token}
        token={token}
        link={link}
        config={configQuery.data}
        onBack={onBack}
        onRefresh={linkQuery.refetch}
      />
    );
  }
  return (
    <Screen title={t('booking.link.title')} onBack={onBack}>
      {ended ? (
        <EmptyState
          icon="link"
          tone="warning"
          title={t('booking.link.ended')}
          message={linkQuery.error.message}
        />
      ) : (
        <QueryState query={link ? configQuery : linkQuery}>{() => null}</QueryState>
      )}
    </Screen>
  );
}

function OpenLink({ token, link, config, onBack, onRefresh }) {
  const payable = config.cards && link.dueCents > 0 && link.paymentState !== 'processing';
  // Whoever has paid here has already been asked for the pin.
  const asksForPin = link.receipts.length === 0 && link.pin && (link.dueCents > 0 || isApproximate(link.pin));
  const [placing, setPlacing] = useState(Boolean(asksForPin));
  const [receiptNumber, openReceipt] = useState(null);
  const receipt = link.receipts.find(({ number }) => number === receiptNumber);
  const movePin = link.pin ? () => setPlacing(true) : undefined;

  if (receipt) return <LinkReceipt receipt={receipt} onBack={() => openReceipt(null)} />;
  if (placing) return <LinkPin token={token} link={link} onBack={onBack} onDone={() => setPlacing(false)} />;
  if (payable)
    return (
      <LinkPayment
        token={token}
        link={link}
        onBack={movePin ?? onBack}
        onLapse={onRefresh}
        onOpenReceipt={openReceipt}
      />
    );
  return (
    <LinkOutcome
      link={link}
      testPayments={config.testPayments}
      onBack={onBack}
      onMovePin={movePin}
      onOpenReceipt={openReceipt}
      onRefresh={onRefresh}
    />
  );
}
