import { skipToken } from '@reduxjs/toolkit/query';
import { hasWords, zipOf } from '#domain/address.js';
import { useGeocodeQuery } from '../../store/endpoints/booking';
import { useDebounced } from '../useDebounced';

/** Asks about the address as soon as it holds a ZIP. Gives the `place`, or the sentence that says it is `unserved`. */
export function usePlace({ address: typed, customer }) {
  const address = useDebounced(typed);
  const zip = hasWords(address) ? zipOf(address) : null;
  const { data, error, isFetching } = useGeocodeQuery(zip ? { address, customerId: customer.id } : skipToken);
  if (!zip || zipOf(typed) !== zip) return {};
  return {
    place: data?.zip === zip ? data : undefined,
    unserved: !isFetching && error?.field ? error.message : undefined,
  };
}
