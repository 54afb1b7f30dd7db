import { useSyncExternalStore } from 'react';
import { subscribeToResume } from '@/lib/connection';

/**
 * Text that depends on the current time, read again on return to the app. A phone keeps the app
 * in memory for days, and a row whose data is unchanged does not render again by itself.
 */
export function useClockValue(readValue: () => string): string {
  return useSyncExternalStore(subscribeToResume, readValue);
}
