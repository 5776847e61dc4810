import { useEffect, useState } from 'react';

const COUNTDOWN_INTERVAL_MS = 200;

export function useRemainingMs(deadline: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return Math.max(0, deadline - now);
}
