import { useEffect, useState } from 'react';

const HOUR_SECONDS = 3600;

/** Whole `seconds` until an instant, down to zero, and through the last hour a `clock` like 29:05. */
export function useCountdown(until) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.max(0, Math.floor((Date.parse(until) - now) / 1000));
  const clock = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return { seconds, clock: seconds < HOUR_SECONDS ? clock : null };
}
