import { useCallback } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useJoinMutation } from '../store/endpoints/session';
import { businessEntered, selectSession } from '../store/slices/session';

/** Gives `join(code)`, which enters that business and rejects with the server's refusal. */
export function useJoin() {
  const dispatch = useDispatch();
  const store = useStore();
  const [send] = useJoinMutation();

  return useCallback(
    async (code) => {
      const known = selectSession(store.getState()).memberships.map(({ business }) => business.id);
      const { business, role } = await send({ code }).unwrap();
      // Someone who has just found a hauler came to book.
      const path = role === 'customer' && !known.includes(business.id) ? 'book' : '/';
      dispatch(businessEntered({ business, role, path }));
    },
    [dispatch, send, store],
  );
}
