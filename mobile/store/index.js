import { configureStore } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';
import { setLanguage } from '../localization';
import { createKeyring } from '../services/api/idempotency';
import { watchNetwork } from '../services/network';
import { tokenStore } from '../services/tokenStore';
import { api } from './api';
import { createEffects } from './effects';
import { createReducers } from './reducers';
import { connectionChanged } from './slices/connectivity';
import { tokenRestored } from './slices/session';

/** Resolves to `{store, close}` once everything that was saved on the phone has been read back. */
export async function openStore() {
  const extra = { keyring: createKeyring() };
  const effects = createEffects(extra);
  const store = configureStore({
    reducer: createReducers(),
    middleware: (defaults) =>
      // Both checks walk every cached job on every action, and redux-persist's actions carry functions.
      defaults({ thunk: { extraArgument: extra }, serializableCheck: false, immutableCheck: false })
        .prepend(effects.middleware)
        .concat(api.middleware),
    // By default the start of a request redraws its screen just before the paint that answers the tap.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'timer', timeout: 0 } }),
  });

  const [token] = await Promise.all([
    tokenStore.read(),
    new Promise((done) => (extra.persistor = persistStore(store, null, done))),
  ]);
  store.dispatch(tokenRestored(token));
  const applyLanguage = () => setLanguage(store.getState().preferences.language);
  applyLanguage();

  const stopWatching = watchNetwork((connected) => store.dispatch(connectionChanged(connected)));
  const foreground = AppState.addEventListener('change', (state) => {
    // Android keeps an app running while its user changes the phone's language.
    applyLanguage();
    store.dispatch(state === 'active' ? api.internalActions.onFocus() : api.internalActions.onFocusLost());
  });

  function close() {
    stopWatching();
    foreground?.remove();
    effects.clearListeners();
    store.dispatch(api.util.resetApiState());
  }
  return { store, close };
}
