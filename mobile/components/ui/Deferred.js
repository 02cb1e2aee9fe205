// Both let a tap be answered before the heavy part is drawn, which React then does in slices that taps can interrupt.
import { useDeferredValue } from 'react';

/** Mounts its children once what is around them has been drawn. */
export function AfterPaint({ children }) {
  return useDeferredValue(true, false) ? children : null;
}

/** Redraws its children after what is around them. Not for text fields, which must follow each key at once. */
export function Unhurried({ children }) {
  return useDeferredValue(children);
}
