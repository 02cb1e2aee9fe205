import { startTransition, useEffect, useState } from 'react';

/** Mounts its children once what is around them has been drawn, so that a tap is answered before the heavy part. */
export function AfterPaint({ children }) {
  const [painted, setPainted] = useState(false);
  useEffect(() => startTransition(() => setPainted(true)), []);
  return painted ? children : null;
}
