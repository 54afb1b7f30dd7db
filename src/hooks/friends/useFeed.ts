import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { type FeedItem, type FeedPage, feedApi } from '@/lib/api/feed';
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

/** Changes one cached item. The others keep their identity, so their rows do not render again. */
export function updateFeedItem(
  queryClient: QueryClient,
  activityId: string,
  getChanges: (item: FeedItem) => Partial<FeedItem>,
): void {
  const queryKey = friendQueryKeys.feed;
  const updateItem = (item: FeedItem) =>
    item.id === activityId ? { ...item, ...getChanges(item) } : item;
  queryClient.setQueryData<InfiniteData<FeedPage>>(
    queryKey,
    (feed) =>
      feed && {
        ...feed,
        pages: feed.pages.map((page) => ({ ...page, items: page.items.map(updateItem) })),
      },
  );
  // A fetch in flight started before the change and would undo it, so it is restarted.
  if (queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
}
