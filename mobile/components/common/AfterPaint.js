import { useDeferredValue } from 'react';

/** Mounts its children once what is around them has been drawn, so that a tap is answered before the heavy part. */
export function AfterPaint({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
