import { usePagedQuery } from '@/hooks/usePagedQuery';
import { feedApi } from '@/lib/api/feed';
import { friendQueryKeys } from './friendQueryKeys';

export function useFeed() {
  return usePagedQuery({ queryKey: friendQueryKeys.feed, fetchPage: feedApi.listItems });
}

export function useCheerers(activityId: string) {
  return usePagedQuery({
    queryKey: friendQueryKeys.cheerers(activityId),
    fetchPage: (cursor, signal) => feedApi.listCheerers(activityId, cursor, signal),
    staleTime: 0,
    meta: { persist: false },
  });
}
