import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { friendsApi, type RiderSummary } from '@/lib/api/friends';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

// A block changes reviews, photos, leaderboards and the feed, so both hooks invalidate every query.

export function useBlockRider({ id, handle }: RiderSummary) {
  const { t } = useTranslation('friends');
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => friendsApi.blockRider(id),
    onSuccess() {
      showToast(t('block.done', { handle }));
      void queryClient.invalidateQueries();
    },
  });
}

export function useUnblockRider({ id, handle }: RiderSummary) {
  const { t } = useTranslation('friends');
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => friendsApi.unblockRider(id),
    onSuccess() {
      showToast(t('blocked.done', { handle }));
      return queryClient.invalidateQueries();
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
