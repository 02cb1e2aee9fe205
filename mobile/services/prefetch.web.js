/** Fetches lazy code while there may still be a signal, unless the service worker has stored it all. */
export function prefetch(...loaders) {
  if (!navigator.serviceWorker?.controller) Promise.allSettled(loaders.map((load) => load()));
}

const PAUSE_MS = 60;

/** Loads lazy components one by one, with pauses for taps, so that none waits for its code. Gives its stop. */
export function warmUp(components) {
  let timer;
  function loadFrom(index) {
    if (timer === null || index === components.length) return;
    // One that fails is tried again when it is shown.
    const load = () =>
      components[index].preload().then(
        () => loadFrom(index + 1),
        () => {},
      );
    timer = setTimeout(load, PAUSE_MS);
  }
  loadFrom(0);
  return () => {
    clearTimeout(timer);
    timer = null;
  };
}
