import { useEffect, useReducer } from 'react';

const REFRESH_INTERVAL_MS = 15_000;

/** The current time; the component renders again often enough to keep an age in minutes right. */
export function useCurrentTimeMs(): number {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return Date.now();
}
