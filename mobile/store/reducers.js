import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistReducer } from 'redux-persist';
import { api } from './api';
import { bookingDraftsReducer } from './slices/bookingDrafts';
import { outboxReducer } from './outbox/slice';
import { outboxPersistence } from './outbox/storage';
import { connectivityReducer } from './slices/connectivity';
import { preferencesReducer } from './slices/preferences';
import { routesReducer } from './slices/routes';
import { sessionReducer } from './slices/session';

/**
 * Keeps a slice across restarts. `options` are redux-persist's: whitelist, blacklist, version, migrate.
 * There is no timeout, because giving up on a slow read would overwrite what was saved.
 */
const persisted = (key, reducer, options) =>
  persistReducer({ key, storage: AsyncStorage, timeout: 0, ...options }, reducer);

export const createReducers = () => ({
  [api.reducerPath]: api.reducer,
  bookingDrafts: persisted('bookingDrafts', bookingDraftsReducer),
  connectivity: connectivityReducer,
  outbox: persisted('outbox', outboxReducer, outboxPersistence()),
  preferences: persisted('preferences', preferencesReducer),
  routes: persisted('routes', routesReducer),
  // The token is kept apart, in the secure store.
  session: persisted('session', sessionReducer, { blacklist: ['token', 'expired'] }),
});
