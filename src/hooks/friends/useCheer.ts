import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useToast } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/ApiError';
import { type CheerState, type FeedItem, type FeedPage, feedApi } from '@/lib/api/feed';
import { triggerHaptic } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { friendQueryKeys } from './friendQueryKeys';

/** The other items keep their identity, so their rows do not render again. */
function storeCheerState(queryClient: QueryClient, activityId: string, cheerState: CheerState) {
  const queryKey = friendQueryKeys.feed;
  const updateItem = (item: FeedItem) =>
    item.id === activityId ? { ...item, ...cheerState } : item;
  queryClient.setQueryData<InfiniteData<FeedPage>>(
    queryKey,
    (feed) =>
      feed && {
        ...feed,
        pages: feed.pages.map((page) => ({ ...page, items: page.items.map(updateItem) })),
      },
  );
  // A fetch in flight started before the cheer and would undo it, so it is restarted.
  if (queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
}

/** The viewer's cheer on `item`. A toggle shows at once and reverts if it fails. */
export function useCheer(item: FeedItem) {
  const queryClient = useQueryClient();
  const showToast = useToast();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (shouldCheer: boolean) =>
      shouldCheer ? feedApi.addCheer(item.id) : feedApi.removeCheer(item.id),
    // Quick toggles reach the server in order.
    scope: { id: `cheer-${item.id}` },
    onSuccess: (cheerState) => storeCheerState(queryClient, item.id, cheerState),
    onError(error) {
      showToast(getErrorMessage(error), 'error');
      if (hasErrorCode(error, 'not_found')) {
        void queryClient.invalidateQueries({ queryKey: friendQueryKeys.feed });
      }
    },
  });

  const isCheered = isPending ? variables : item.isCheeredByViewer;
  const otherCheerCount = item.cheerCount - (item.isCheeredByViewer ? 1 : 0);

  function toggleCheer() {
    triggerHaptic(isCheered ? 'selection' : 'impact');
    mutate(!isCheered);
  }

  return { isCheered, cheerCount: otherCheerCount + (isCheered ? 1 : 0), toggleCheer };
}
