import { SessionSync } from '@/components/sessions/SessionSync';
import { useRealtime } from '@/hooks/friends/useRealtime';
import { useOfflineParkSync } from '@/hooks/offline/useOfflineParkSync';
import { useEntitlementSync } from '@/hooks/pro/useEntitlementSync';

/** Runs the work that keeps a signed-in rider's data current, whichever screen is open. */
export function BackgroundSync() {
  useRealtime();
  useOfflineParkSync();
  useEntitlementSync();
  return <SessionSync />;
}
