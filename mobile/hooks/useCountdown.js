import { useEffect, useState } from 'react';

/** Whole seconds until an instant, down to zero. */
export function useCountdown(until) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.floor((Date.parse(until) - now) / 1000));
}
