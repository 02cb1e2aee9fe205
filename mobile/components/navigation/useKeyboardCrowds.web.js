import { useSyncExternalStore } from 'react';

const shortWindow = matchMedia('(max-height: 560px)');

function subscribe(listener) {
  const watching = new AbortController();
  const options = { capture: true, signal: watching.signal };
  shortWindow.addEventListener('change', listener, options);
  // Focus moves in mid-tap, when a returning bar would take the tap from what is under it.
  document.addEventListener('click', listener, options);
  document.addEventListener('keyup', listener, options);
  return () => watching.abort();
}

const isCrowded = () => shortWindow.matches && Boolean(document.activeElement?.matches('input, textarea'));

/** True while someone types in a window that the keyboard has shrunk, which lifts the tab bar over the page. */
export const useKeyboardCrowds = () => useSyncExternalStore(subscribe, isCrowded);
