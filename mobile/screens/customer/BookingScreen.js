import { useState } from 'react';
import { Confirmation } from '../../components/booking/Confirmation';
import { Declined } from '../../components/booking/Declined';
import { Unanswered } from '../../components/booking/Unanswered';
import { Wizard } from '../../components/booking/Wizard';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { Button } from '../../components/ui';
import { useSession } from '../../hooks';
import { useBookingFlow } from '../../hooks/booking/useBookingFlow';
import { useBookingStart } from '../../hooks/booking/useBookingStart';
import { useCheckout } from '../../hooks/booking/useCheckout';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';

/** A customer's booking, or a phone booking by staff. It takes `{fromJobId}` to book again, or `{customerId}`. */
export default function BookingScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const [booked, setBooked] = useState(null);
  const flow = useBookingFlow();
  const checkout = useCheckout(flow, finish);
  // After the checkout, whose effect clears a draft that was paid for elsewhere, and must not clear the new one.
  const start = useBookingStart({ route, navigation });
  const { attempt, declinedJobId } = flow.form;

  function open({ id }) {
    navigation.replace(isStaff ? 'JobDetail' : 'OrderTracking', { id });
  }

  function finish(job) {
    if (!isStaff) return setBooked(job);
    toast.success(t('booking.done.staff', { number: job.number }));
    open(job);
  }

  if (booked) return <Confirmation job={booked} onTrack={() => open(booked)} />;
  if (start.question) return <ReplaceQuestion {...start.question} />;
  if (start.query) return <Waiting query={start.query} />;
  if (attempt && !checkout.sending) return <Unanswered checkout={checkout} />;
  if (declinedJobId) {
    const rebook = () => flow.change({ declinedJobId: null, step: 'quote' });
    return <Declined checkout={checkout} onOpen={open} onRebook={rebook} onStartAnother={flow.clear} />;
  }
  if (!flow.offer) return <Waiting query={flow.offerQuery} />;
  return <Wizard flow={flow} checkout={checkout} />;
}

function Waiting({ query }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('booking.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function ReplaceQuestion({ start, keep }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button title={t('booking.replace.start')} onPress={start} />
      <Button variant="secondary" title={t('booking.replace.keep')} onPress={keep} />
    </>
  );
  return (
    <Screen title={t('booking.title')} footer={footer}>
      <EmptyState icon="edit-3" title={t('booking.replace.title')} message={t('booking.replace.hint')} />
    </Screen>
  );
}
