import { useState } from 'react';
import { useDebounced } from './useDebounced';

export const JOB_TABS = ['open', 'completed', 'cancelled', 'unpaid'];

function openingFilters({ state = 'open', view, driverId, zoneId } = {}) {
  return view === 'unpaid' ? { tab: view, typed: '' } : { tab: state, view, driverId, zoneId, typed: '' };
}

/** The jobs list's filters, and the `query` for them. They start again whenever a link brings new `params`. */
export function useJobFilters(params) {
  const [saved, setSaved] = useState({ params, filters: openingFilters(params) });
  const filtersIn = (state) => (state.params === params ? state.filters : openingFilters(params));
  const filters = filtersIn(saved);
  const change = (changes) => setSaved((last) => ({ params, filters: { ...filtersIn(last), ...changes } }));

  const { tab, view, typed, ...narrowing } = filters;
  const settled = useDebounced(typed.trim());
  const q = (typed && settled) || undefined;
  const place = tab === 'unpaid' ? { view: tab } : { state: tab, view };
  return { filters, change, query: { ...place, ...narrowing, q } };
}
