import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useToast } from '@/components/ui';
import { meQueryKey } from '@/hooks/account/useMe';
import type { User } from '@/lib/api/account';
import { badgesApi } from '@/lib/api/badges';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

const collectionQueryKey = ['badges', 'collection'] as const;

export function useBadgeCollection() {
  return useQuery({
    queryKey: collectionQueryKey,
    queryFn: ({ signal }) => badgesApi.getCollection(signal),
  });
}

export function useBadgeComparison(handle: string) {
  return useQuery({
    queryKey: ['badges', 'comparison', handle],
    queryFn: ({ signal }) => badgesApi.getComparison(handle, signal),
  });
}

/** Replaces the pinned badges at once, and restores the previous ones if the write fails. */
export function useSetPinnedBadges() {
  const queryClient = useQueryClient();
  const showToast = useToast();

  function storePins(pinnedBadgeIds: string[]): void {
    queryClient.setQueryData<User>(meQueryKey, (user) => user && { ...user, pinnedBadgeIds });
  }

  return useMutation({
    // Writes of one scope run in order, so a retried one cannot overwrite a later one.
    scope: { id: 'pinnedBadges' },
    mutationFn: badgesApi.setPins,
    async onMutate(badgeIds) {
      await queryClient.cancelQueries({ queryKey: meQueryKey });
      const previousIds = queryClient.getQueryData<User>(meQueryKey)?.pinnedBadgeIds;
      storePins(badgeIds);
      return previousIds;
    },
    onError(error, _badgeIds, previousIds) {
      if (previousIds) storePins(previousIds);
      showToast(getErrorMessage(error), 'error');
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: collectionQueryKey }),
  });
}
