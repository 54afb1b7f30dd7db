import { useEffect, useState } from 'react';
import { useMe } from '@/hooks/account/useMe';
import { subscribeToResume } from '@/lib/connection';

/** Android warns about long timers, and none runs while the app is suspended. */
const CHECK_INTERVAL_MS = 60_000;

/** Uses the cached end of the rider's Pro period, so packs lock on time without a connection. */
export function useCanOpenPacks(): boolean {
  const { proUntil } = useMe();
  const [lapsedEnd, setLapsedEnd] = useState<string | null>(null);

  useEffect(() => {
    if (proUntil === null) {
      return;
    }
    const detectLapse = () => setLapsedEnd(hasPassed(proUntil) ? proUntil : null);
    const timer = setInterval(detectLapse, CHECK_INTERVAL_MS);
    const unsubscribe = subscribeToResume(detectLapse);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [proUntil]);

  return proUntil !== null && proUntil !== lapsedEnd && !hasPassed(proUntil);
}

function hasPassed(instant: string): boolean {
  return Date.parse(instant) <= Date.now();
}
