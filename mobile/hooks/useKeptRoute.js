import { CREW } from '#domain/roles.js';
import { useGetRouteQuery } from '../store/endpoints/route';
import { useSession } from './useSession';

/** Keeps this person's own stops on the phone, so that they are there when the signal goes. */
export function useKeptRoute() {
  const { user, role } = useSession();
  useGetRouteQuery(user?.id, { skip: !CREW.includes(role) });
}
