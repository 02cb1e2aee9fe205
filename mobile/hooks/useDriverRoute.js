import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { addDays, HOUR_MS, MINUTE_MS } from '#domain/dates.js';
import { useGetJobQuery } from '../store/endpoints/jobs';
import { useGetRouteQuery } from '../store/endpoints/route';
import { foresee } from '../store/outbox/foresee';
import { selectWaiting } from '../store/outbox/slice';
import { routeKey, selectRoutes } from '../store/slices/routes';
import { useSession } from './useSession';

/** The business's today, which turns over at its midnight with or without a signal. */
function useToday(route) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(ticking);
  }, []);
  return route && addDays(route.today, Math.max(0, Math.ceil((now - route.todayEndsAt) / (24 * HOUR_MS))));
}

function useStoredRoute(driverId) {
  const { businessId } = useSession();
  const query = useGetRouteQuery(driverId);
  const stored = useSelector(selectRoutes)[routeKey(businessId, driverId)];
  const today = useToday(stored);
  const isGone = query.error?.status === 404;
  const route = useMemo(
    () => (stored && !isGone ? { ...stored, today } : undefined),
    [isGone, stored, today],
  );
  return { query, route };
}

/** A query's result with other data, for QueryState. */
const showing = (query, data) => ({
  ...query,
  data,
  currentData: data,
  error: data ? undefined : query.error,
});

/**
 * A driver's route as it is on the phone, with the waiting changes in it. Gives a query's result that holds
 * `{driver, today, jobs, containers, feeTypes, receivedAt}`.
 */
export function useDriverRoute(driverId) {
  const { query, route } = useStoredRoute(driverId);
  const waiting = useSelector(selectWaiting);
  const foreseen = useMemo(
    () => route && { ...route, jobs: foresee(route.jobs, waiting, route) },
    [route, waiting],
  );
  return showing(query, foreseen);
}

/** One stop, from any route on the phone or else from the server. Gives a query's result that holds `{job, route}`. */
export function useStop(id) {
  const { user, businessId } = useSession();
  const own = useStoredRoute(user.id);
  const routes = useSelector(selectRoutes);
  const waiting = useSelector(selectWaiting);
  const query = useGetJobQuery(id);
  const { route } = own;
  const loaded = query.currentData;
  const isGone = query.error?.status === 404;

  const stop = useMemo(() => {
    if (!route) return undefined;
    const stored = Object.values(routes).flatMap((one) => (one.businessId === businessId ? one.jobs : []));
    const kept = stored.find((job) => job.id === id);
    const fresh = isGone ? undefined : loaded;
    const newest = kept?.version > fresh?.version ? { ...fresh, ...kept } : (fresh ?? kept);
    const jobs = foresee(newest ? [...stored, newest] : stored, waiting, route);
    const job = jobs.find((one) => one.id === id);
    return (
      job && { job, route: { ...route, jobs: jobs.filter(({ driverId }) => driverId === job.driverId) } }
    );
  }, [businessId, id, isGone, loaded, route, routes, waiting]);

  return showing(route ? query : own.query, stop);
}
