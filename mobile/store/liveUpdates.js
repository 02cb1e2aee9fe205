import { CLOSE } from '#domain/live.js';
import { api } from './api';
import { JOB_DEPENDENTS, storeJob } from './endpoints/jobs';
import { liveChanged } from './slices/connectivity';

const GATHER_MS = 150;
const CATALOG = [
  'Availability',
  'Business',
  'FeeType',
  'Home',
  'Offer',
  'Rules',
  'Size',
  'WasteType',
  'Zone',
];
const PEOPLE = ['Driver', 'Home', 'Invite', 'Member'];
const EVERYTHING = ['Job', 'Notification', ...JOB_DEPENDENTS, ...CATALOG, ...PEOPLE];

/** What each message makes stale. Whatever happened while the socket was down is unknown. */
const STALE_AFTER = {
  subscribed: EVERYTHING,
  'job.updated': JOB_DEPENDENTS,
  'container.updated': ['Availability', 'Container', 'Home', 'Offer'],
  'driver.status': PEOPLE,
  'catalog.updated': CATALOG,
  'notification.created': ['Notification'],
  'notification.read': ['Notification'],
};

/** Applies the socket's news to the cache. A job goes straight in; a burst of changes reloads the rest once. */
export function createLiveUpdates(dispatch) {
  const stale = new Set();
  let timer = null;

  function reload() {
    dispatch(api.util.invalidateTags([...stale]));
    stale.clear();
    timer = null;
  }

  function markStale(tags) {
    tags.forEach((tag) => stale.add(tag));
    if (stale.size > 0) timer ??= setTimeout(reload, GATHER_MS);
  }

  return {
    onMessage({ type, data }) {
      if (type === 'subscribed') dispatch(liveChanged(true));
      if (type === 'job.updated' && data.removed) markStale([{ type: 'Job', id: data.id }, 'Notification']);
      else if (type === 'job.updated') dispatch(storeJob(data));
      markStale(STALE_AFTER[type] ?? []);
    },
    onDown(code) {
      dispatch(liveChanged(false));
      // Reloading the account meets the 401 or the new role, after any write of our own that caused it.
      if (code === CLOSE.signedOut || code === CLOSE.accessChanged) markStale(['Me']);
    },
    stop() {
      clearTimeout(timer);
      dispatch(liveChanged(false));
    },
  };
}
