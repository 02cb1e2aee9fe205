import { useCallback } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { sendRequest } from '../store/request';
import { businessEntered, selectSession } from '../store/slices/session';

/** Gives `join(code)`, which enters that business and rejects with the server's refusal. */
export function useJoin() {
  const dispatch = useDispatch();
  const store = useStore();

  return useCallback(
    async (code) => {
      const known = selectSession(store.getState()).memberships.map(({ business }) => business.id);
      // Not a mutation: if the account reloads first and shows the new business, the cache's reset would abort one.
      const { data, error } = await dispatch(
        sendRequest({ url: '/join', method: 'POST', body: { code }, businessId: null }),
      );
      if (error) throw error;
      const { business, role } = data;
      // Someone who has just found a hauler came to book.
      const path = role === 'customer' && !known.includes(business.id) ? 'book' : '/';
      dispatch(businessEntered({ business, role, path }));
    },
    [dispatch, store],
  );
}
