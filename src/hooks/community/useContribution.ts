import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { triggerHaptic } from '@/lib/haptics';

/** The first key segments of the queries that a contribution or a decision on one can change. */
const AFFECTED_QUERY_ROOTS: readonly unknown[] = ['community', 'moderation', 'parks', 'friends'];

export function useInvalidateContributions(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => AFFECTED_QUERY_ROOTS.includes(queryKey[0]),
    });
}

/**
 * A write by the rider. `send` gets the same `id` on every attempt of one mounted form, so
 * sending again after a lost response stores nothing twice.
 */
export function useContribution<Values = void>(
  send: (values: Values, id: string) => Promise<unknown>,
) {
  const invalidateContributions = useInvalidateContributions();
  const [id] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (values: Values) => send(values, id),
    onSuccess() {
      triggerHaptic('success');
      void invalidateContributions();
    },
  });
}
