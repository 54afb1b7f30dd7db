import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMe } from '@/hooks/account/useMe';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { isNetworkError } from '@/lib/api/ApiError';
import { type ActionRequest, moderationApi } from '@/lib/api/moderation';
import type { Page } from '@/lib/api/types';
import { communityQueryKeys } from './communityQueryKeys';
import { useInvalidateContributions } from './useContribution';

/** Other moderators change the queues, and reported content should not stay on the phone. */
const QUERY_OPTIONS = { staleTime: 0, meta: { persist: false } };
const COUNTS_QUERY_KEY = communityQueryKeys.moderation('counts');

export function useQueueCounts() {
  return useQuery({
    queryKey: COUNTS_QUERY_KEY,
    queryFn: ({ signal }) => moderationApi.countQueues(signal),
    enabled: useMe().isModerator,
    ...QUERY_OPTIONS,
  });
}

/** A list whose `refresh` also reloads the queue counts. */
function useModerationList<P extends Page<unknown>>(
  name: 'parks' | 'edits' | 'flags' | 'actions',
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<P>,
) {
  const queryClient = useQueryClient();
  const queryKey = communityQueryKeys.moderation(name);
  const list = usePagedQuery({ queryKey, fetchPage, ...QUERY_OPTIONS });
  const refresh = () =>
    Promise.all([list.refresh(), queryClient.invalidateQueries({ queryKey: COUNTS_QUERY_KEY })]);
  return { ...list, refresh };
}

export const usePendingParks = () => useModerationList('parks', moderationApi.listPendingParks);
export const usePendingEdits = () => useModerationList('edits', moderationApi.listPendingEdits);
export const useFlaggedTargets = () => useModerationList('flags', moderationApi.listFlaggedTargets);
export const useActionRecords = () => useModerationList('actions', moderationApi.listActions);

/** Stays pending until the queues have reloaded, so that a decided item cannot be pressed again. */
export function usePerformAction() {
  const queryClient = useQueryClient();
  const invalidateContributions = useInvalidateContributions();
  return useMutation({
    mutationFn: (request: ActionRequest) => moderationApi.performAction(randomUUID(), request),
    async onSettled(_, error) {
      if (isNetworkError(error)) return;
      void invalidateContributions();
      // Joins the requests that the invalidation started, without waiting for the other screens'.
      await queryClient.refetchQueries(
        { queryKey: communityQueryKeys.allModeration, type: 'active' },
        { cancelRefetch: false },
      );
    },
  });
}
