// What only the web build does at start.

/**
 * Expo gathers all that its lazy chunks share into one file. The build takes that file out of the page, to
 * keep a booking link light, so every chunk has to bring it along.
 */
export function loadSharedCodeLazily() {
  const shared = document.querySelector('meta[name="shared-code"]')?.content;
  const loadChunk = globalThis.__loadBundleAsync;
  if (shared) globalThis.__loadBundleAsync = (chunk) => loadChunk(shared).then(() => loadChunk(chunk));
}

/** Has the browser store the whole app. Browsers offer this only over HTTPS and on localhost. */
export function keepForOffline() {
  if (__DEV__) return;
  window.addEventListener('load', () =>
    navigator.serviceWorker?.register('/app/service-worker.js').catch(console.warn),
  );
}
