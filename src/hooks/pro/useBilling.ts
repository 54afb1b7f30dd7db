import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { meQueryKey } from '@/hooks/account/useMe';
import type { User } from '@/lib/api/account';
import { BillingError, type Entitlement } from '@/lib/billing/billing';
import { useDependencies } from '@/lib/dependencies';

export function useStoreEntitlement(): (entitlement: Entitlement) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (entitlement) =>
      queryClient.setQueryData<User>(meQueryKey, (user) => user && { ...user, ...entitlement }),
    [queryClient],
  );
}

export function usePlans() {
  const { billing } = useDependencies();
  return useQuery({
    queryKey: ['billing', 'plans'],
    queryFn: () => billing.getPlans(),
    meta: { persist: false },
  });
}

type BillingCallbacks = {
  onMutate?: () => void;
  onSuccess: () => void;
  onError: (error: Error) => void;
};

export function usePurchase(callbacks: BillingCallbacks) {
  const { billing } = useDependencies();
  const storeEntitlement = useStoreEntitlement();
  return useMutation({
    mutationFn: async (planId: string) => storeEntitlement(await billing.purchase(planId)),
    ...callbacks,
  });
}

/** Fails with `nothing_to_restore` when the store finds no current subscription. */
export function useRestore(callbacks: BillingCallbacks) {
  const { billing } = useDependencies();
  const storeEntitlement = useStoreEntitlement();
  return useMutation({
    async mutationFn() {
      const entitlement = await billing.restore();
      storeEntitlement(entitlement);
      if (!entitlement.isPro) throw new BillingError('nothing_to_restore');
    },
    ...callbacks,
  });
}
