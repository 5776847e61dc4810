import { useEffect, useState } from 'react';

/** Longer than Android's double-tap timeout of 300 ms. */
export const TAP_GUARD_MS = 400;

/** True just after mounting, when the second tap of a double tap would hit the new button. */
export function useTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}
