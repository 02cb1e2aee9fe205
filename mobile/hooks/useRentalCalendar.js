import { useMemo } from 'react';
import { addDays, earlier } from '#domain/dates.js';
import { useGetAvailabilityQuery, useGetOfferQuery } from '../store/endpoints/booking';

const MOST_DAYS_AHEAD = 1400;

/**
 * Loads the `calendar` that domain/booking-dates.js judges dates by. Gives it as `data`, for a QueryState.
 * @param jobId leaves out that job's own hold and stops
 * @param swapOfId leaves out that job's stops
 * @param waived staff have set their own rules aside
 */
export function useRentalCalendar({ sizeId, sizeLabel, jobId, swapOfId, waived = false }) {
  const offerQuery = useGetOfferQuery();
  const offer = offerQuery.data;
  const to =
    offer &&
    earlier(addDays(offer.lastDropDate, offer.rules.maxRentalDays), addDays(offer.today, MOST_DAYS_AHEAD));
  const freeQuery = useGetAvailabilityQuery(
    { sizeId, jobId, swapOfId, from: offer?.today, to },
    { skip: !offer || !sizeId },
  );
  const { free, busyDays } = freeQuery.currentData ?? {};

  const data = useMemo(
    // Past the days that were loaded, the server is the judge.
    () => free && { ...offer, ...busyDays, sizeLabel, waived, lastDay: to, freeOn: (day) => free[day] ?? 1 },
    [busyDays, free, offer, sizeLabel, to, waived],
  );
  const { error, isFetching, refetch } = offer ? freeQuery : offerQuery;
  return { data, currentData: data, error, isFetching, refetch };
}
