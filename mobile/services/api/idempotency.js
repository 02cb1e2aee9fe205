import { nanoid } from '@reduxjs/toolkit';

export const newIdempotencyKey = () => nanoid(32);

/** True when the server may or may not have acted, so the same request is worth sending again. */
export const isUnsettled = (error) => Boolean(error) && (error.status === 0 || error.status >= 500);

/**
 * Remembers the last write to each address until the server answers it. The same write again, from a double
 * tap or after a lost reply, gets the same key, so it happens once.
 */
export function createKeyring() {
  const unanswered = new Map();
  return {
    keyFor({ method, url, params, body }) {
      const content = JSON.stringify([method, params, body]);
      if (unanswered.get(url)?.content !== content)
        unanswered.set(url, { content, key: newIdempotencyKey() });
      return unanswered.get(url).key;
    },
    settle({ url }, key) {
      if (unanswered.get(url)?.key === key) unanswered.delete(url);
    },
    clear: () => unanswered.clear(),
  };
}
