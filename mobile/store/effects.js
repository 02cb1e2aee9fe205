import { createListenerMiddleware } from '@reduxjs/toolkit';
import { i18n, setLanguage } from '../localization';
import { toast } from '../services/toast';
import { tokenStore } from '../services/tokenStore';
import { api } from './api';
import { outboxSender } from './outbox/sender';
import { sendRequest } from './request';
import { selectOnline } from './slices/connectivity';
import { accountLoaded, selectLostBusiness, selectScope, signedIn, signedOut } from './slices/session';

const PROBE_EVERY_MS = 3000;

const changeOf = (select) => (_action, state, before) => select(state) !== select(before);

/** What has to follow a change of state. */
export function createEffects(extra) {
  const effects = createListenerMiddleware({ extra });
  const on = effects.startListening;

  on({ actionCreator: signedIn, effect: ({ payload }) => tokenStore.write(payload.token) });
  on({ actionCreator: signedOut, effect: () => tokenStore.erase() });

  on({
    predicate: changeOf(selectScope),
    effect(_action, { dispatch }) {
      extra.keyring.clear();
      dispatch(api.util.resetApiState());
    },
  });

  on({
    predicate: changeOf((state) => state.preferences.language),
    effect(_action, { dispatch, getState }) {
      setLanguage(getState().preferences.language);
      // These hold sentences that the server wrote in the old language.
      dispatch(api.util.invalidateTags(['Analytics', 'Document', 'Home', 'Job', 'Notification']));
    },
  });

  on({
    predicate: changeOf(selectOnline),
    async effect(_action, { dispatch, getState, delay, cancelActiveListeners }) {
      cancelActiveListeners();
      if (selectOnline(getState())) return dispatch(api.internalActions.onOnline());
      // The phone reports no change when a weak signal or a stopped server comes back.
      for (;;) {
        await delay(PROBE_EVERY_MS);
        await dispatch(sendRequest('/health'));
      }
    },
  });

  on({
    actionCreator: accountLoaded,
    effect(_action, { getState, getOriginalState }) {
      const lost = selectLostBusiness(getState());
      // With no other business to land in, the welcome page says it.
      if (!lost || lost === selectLostBusiness(getOriginalState()) || !getState().session.businessId) return;
      toast.show({ tone: 'warning', message: i18n.t('auth.lost.title', lost) });
    },
  });

  on(outboxSender());

  return effects;
}
