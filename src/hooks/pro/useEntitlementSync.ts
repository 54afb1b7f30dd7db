import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useInvalidateMe, useMe } from '@/hooks/account/useMe';
import { hasErrorCode } from '@/lib/api/ApiError';
import { useDependencies } from '@/lib/dependencies';
import { useStoreEntitlement } from './useBilling';

const MIN_CHECK_INTERVAL_MS = 10_000;
const MAX_CHECK_INTERVAL_MS = 60 * 60 * 1000;

/** Keeps `isPro` current, and reloads every query when it changes. Mount it once. */
export function useEntitlementSync(): void {
  const { billing } = useDependencies();
  const queryClient = useQueryClient();
  const invalidateMe = useInvalidateMe();
  const storeEntitlement = useStoreEntitlement();
  const { isPro, proUntil } = useMe();

  // Asks again as the period ends, when the store has either renewed it or let it lapse.
  useQuery({
    queryKey: ['billing', 'entitlement'],
    async queryFn() {
      const entitlement = await billing.getEntitlement();
      storeEntitlement(entitlement);
      return entitlement;
    },
    enabled: isPro,
    initialData: { isPro, proUntil },
    refetchInterval() {
      const remainingMs = proUntil ? Date.parse(proUntil) - Date.now() : MAX_CHECK_INTERVAL_MS;
      return Math.min(Math.max(remainingMs, MIN_CHECK_INTERVAL_MS), MAX_CHECK_INTERVAL_MS);
    },
    meta: { persist: false },
  });

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        const hasFailed = event.type === 'updated' && event.action.type === 'error';
        if (hasFailed && hasErrorCode(event.query.state.error, 'pro_required')) void invalidateMe();
      }),
    [queryClient, invalidateMe],
  );

  const wasPro = useRef(isPro);
  useEffect(() => {
    if (wasPro.current !== isPro) void queryClient.invalidateQueries();
    wasPro.current = isPro;
  }, [queryClient, isPro]);
}
