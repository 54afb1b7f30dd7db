import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMe } from '@/hooks/account/useMe';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { isNetworkError } from '@/lib/api/ApiError';
import { type ActionRequest, moderationApi } from '@/lib/api/moderation';
import { communityQueryKeys } from './communityQueryKeys';
import { useInvalidateContributions } from './useContribution';

/** Other moderators change the queues, and reported content should not stay on the phone. */
const QUEUE_OPTIONS = { staleTime: 0, meta: { persist: false } };

export function useQueueCounts() {
  return useQuery({
    queryKey: communityQueryKeys.moderation('counts'),
    queryFn: ({ signal }) => moderationApi.countQueues(signal),
    enabled: useMe().isModerator,
    ...QUEUE_OPTIONS,
  });
}

export function usePendingParks() {
  return usePagedQuery({
    queryKey: communityQueryKeys.moderation('parks'),
    fetchPage: moderationApi.listPendingParks,
    ...QUEUE_OPTIONS,
  });
}

export function usePendingEdits() {
  return usePagedQuery({
    queryKey: communityQueryKeys.moderation('edits'),
    fetchPage: moderationApi.listPendingEdits,
    ...QUEUE_OPTIONS,
  });
}

export function useFlaggedTargets() {
  return usePagedQuery({
    queryKey: communityQueryKeys.moderation('flags'),
    fetchPage: moderationApi.listFlaggedTargets,
    ...QUEUE_OPTIONS,
  });
}

export function useActionRecords() {
  return usePagedQuery({
    queryKey: communityQueryKeys.moderation('actions'),
    fetchPage: moderationApi.listActions,
    ...QUEUE_OPTIONS,
  });
}

/** Stays pending until the queues have reloaded, so that a decided item cannot be pressed again. */
export function usePerformAction() {
  const invalidateContributions = useInvalidateContributions();
  return useMutation({
    mutationFn: (request: ActionRequest) => moderationApi.performAction(randomUUID(), request),
    onSettled: (_, error) => (isNetworkError(error) ? undefined : invalidateContributions()),
  });
}
