/** Fetches lazy code while there may still be a signal, unless the service worker has stored it all. */
export function prefetch(...loaders) {
  if (!navigator.serviceWorker?.controller) Promise.allSettled(loaders.map((load) => load()));
}
