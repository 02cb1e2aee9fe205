import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useTranslation } from '../../localization/useTranslation';
import { isUnsettled, newIdempotencyKey } from '../../services/api/idempotency';
import { haptics } from '../../services/haptics';
import { api } from '../../store/api';
import { receiveJob, useGetJobQuery } from '../../store/endpoints/jobs';
import { useGetConfigQuery } from '../../store/endpoints/session';
import { sendRequest } from '../../store/request';
import { useCardChoice } from '../useCardChoice';
import { useOnline, useSession } from '../useSession';
import { bookingRequestOf } from './steps';
import { useBookingDraft } from './useBookingDraft';

const CHANGED_SINCE_QUOTE = ['quote_changed', 'terms_changed'];

// These come before the server looks at the key, so they say nothing about an earlier try.
const leavesOpen = (error) =>
  isUnsettled(error) || error.status === 401 || error.code === 'too_many_requests';

const awaitsCard = (job) => job.status === 'requested' && job.paymentState === 'failed';

/**
 * From the pay button to a booked job. The request and its key are saved before it is sent, so after a lost
 * reply or a restart the very same request goes again, and makes one job.
 */
export function useCheckout(flow, onBooked) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useOnline();
  const { isStaff } = useSession();
  const { form } = flow;
  const { save, clear } = useBookingDraft();
  const configQuery = useGetConfigQuery();
  const takesCards = configQuery.data?.cards;
  const card = useCardChoice({
    customerId: form.customer.id,
    saved: Boolean(takesCards) && (!isStaff || Boolean(form.customer.id)),
    optional: isStaff && !form.declinedJobId,
    preferred: form.again?.card,
  });
  const [running, setRunning] = useState(null);
  const busy = Boolean(running);
  const underWay = useRef(false);
  const [error, setError] = useState(null);
  const declinedQuery = useGetJobQuery(form.declinedJobId ?? skipToken);
  const declined = declinedQuery.currentData;

  // The job may have been paid for on another screen or phone.
  const paidElsewhere = !busy && Boolean(declined) && declined.state !== 'cancelled' && !awaitsCard(declined);
  const gone = declinedQuery.error?.status === 404;
  useEffect(() => {
    if (paidElsewhere || gone) clear();
  }, [paidElsewhere, gone, clear]);

  function receive(job) {
    dispatch(receiveJob(job));
    if (awaitsCard(job) || job.state === 'cancelled') {
      haptics.error();
      card.startOver();
      return save({ attempt: null, declinedJobId: job.id });
    }
    haptics.success();
    clear();
    onBooked(job);
  }

  async function send(attempt) {
    save({ attempt });
    const request = { url: '/jobs', method: 'POST', body: attempt.body, idempotencyKey: attempt.key };
    const { data: job, error: refusal } = await dispatch(sendRequest(request));
    if (job) return receive(job);
    if (leavesOpen(refusal)) return setError(refusal);

    dispatch(api.util.invalidateTags(['Availability', 'Offer']));
    const stale = CHANGED_SINCE_QUOTE.includes(refusal.code);
    save({ attempt: null, ...(stale && { agreed: null }) });
    flow.refuse(refusal);
  }

  async function book() {
    if (!online) return flow.refuse({ code: 'offline', message: t('booking.pay.offline') });
    const cardToken = takesCards ? await card.token() : null;
    if (cardToken === undefined) return;
    await send({ key: newIdempotencyKey(), body: { ...bookingRequestOf(form, isStaff), cardToken } });
  }

  async function retryCard() {
    const cardToken = await card.token();
    if (!cardToken) return;
    const request = { url: `/jobs/${declined.id}/pay`, method: 'POST', body: { cardToken } };
    const { data: job, error: refusal } = await dispatch(sendRequest(request));
    if (refusal?.details?.job) dispatch(receiveJob(refusal.details.job));
    if (refusal) return setError(refusal);
    if (awaitsCard(job)) setError({ message: t('booking.declined.again') });
    receive(job);
  }

  const working = (name, action) => async () => {
    if (underWay.current) return;
    underWay.current = true;
    setRunning(name);
    setError(null);
    flow.dismiss();
    await action().finally(() => {
      underWay.current = false;
      setRunning(null);
    });
  };

  return {
    configQuery,
    takesCards,
    card,
    busy,
    sending: running === 'book',
    error,
    declinedQuery,
    book: working('book', book),
    resend: working('resend', () => send(form.attempt)),
    retryCard: working('retryCard', retryCard),
  };
}
