import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect } from 'react';
import { formatPhone } from '#domain/contact.js';
import { daysBetween } from '#domain/dates.js';
import { pinOf } from '#domain/pin.js';
import { useGetCustomerQuery } from '../../store/endpoints/customers';
import { useGetJobQuery } from '../../store/endpoints/jobs';
import { BLANK_DRAFT } from '../../store/slices/bookingDrafts';
import { useSession } from '../useSession';
import { useBookingDraft } from './useBookingDraft';

export const knownCustomer = ({ id, name, phone, taxExempt }) => ({ id, name, phone, taxExempt });

/** Everything of a past job but its dates. */
const repeatOf = (job) => ({
  step: 'dates',
  sizeId: job.sizeId,
  wasteTypeId: job.wasteTypeId,
  address: job.address,
  pinnedAddress: job.address,
  pin: pinOf(job),
  pinConfirmed: true,
  instructions: job.instructions,
  contactPhone: formatPhone(job.contactPhone),
  reviewed: true,
  again: { jobId: job.id, days: daysBetween(job.dropDate, job.pickupDate), card: job.card },
});

/**
 * Starts the draft from the screen's `fromJobId` or `customerId`. Gives the `query` to wait for, or a `question`
 * when that would replace another draft, or neither once the booking is under way.
 */
export function useBookingStart({ route, navigation }) {
  const { isStaff } = useSession();
  const { draft, save } = useBookingDraft();
  const { fromJobId, customerId } = route.params ?? {};
  const jobQuery = useGetJobQuery(fromJobId ?? skipToken);
  const job = jobQuery.currentData;
  const personId = isStaff ? (job?.customerId ?? customerId) : undefined;
  const personQuery = useGetCustomerQuery(personId ?? skipToken);
  const person = personQuery.currentData;

  const asked = Boolean(fromJobId || (isStaff && customerId));
  const query = fromJobId && !job ? jobQuery : personId && !person ? personQuery : null;
  const isSame = fromJobId ? draft.again?.jobId === fromJobId : draft.customer.id === customerId;
  const underWay = draft.attempt || (isSame && !draft.declinedJobId);
  const replaces = Boolean(draft.sizeId || draft.customer.name) && !draft.declinedJobId;

  const keep = useCallback(
    () => navigation.setParams({ fromJobId: undefined, customerId: undefined }),
    [navigation],
  );
  const start = useCallback(() => {
    save({
      ...BLANK_DRAFT,
      step: 'size',
      ...(job && repeatOf(job)),
      ...(person && { customer: knownCustomer(person) }),
    });
    keep();
  }, [job, keep, person, save]);

  useEffect(() => {
    if (asked && underWay) keep();
    else if (asked && !query && !replaces) start();
  }, [asked, keep, query, replaces, start, underWay]);

  if (!asked || underWay) return {};
  return query || !replaces ? { query: query ?? {} } : { question: { start, keep } };
}
