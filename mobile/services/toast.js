import { haptics } from './haptics';

const READING_MS = 4500;
const listeners = new Set();
let current = null;
let timer;

function set(next) {
  clearTimeout(timer);
  current = next;
  if (next) timer = setTimeout(() => set(null), READING_MS);
  listeners.forEach((listener) => listener());
}

/** One passing message at a time, which any layer of the app can raise. */
export const toast = {
  /** @param message `{tone, title?, message, icon?, onPress?}` */
  show: (message) => set({ tone: 'info', ...message }),
  success(message) {
    haptics.success();
    set({ tone: 'success', message });
  },
  error(message) {
    haptics.error();
    set({ tone: 'danger', message });
  },
  hide: () => set(null),
  current: () => current,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
