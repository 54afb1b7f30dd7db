import { useMutation, useQueryClient } from '@tanstack/react-query';
import { accountApi } from '@/lib/api/account';
import { meQueryKey } from './useMe';

export function useUpdatePreferences() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: accountApi.updatePreferences,
    // Quick toggles reach the server in order.
    scope: { id: 'preferences' },
    onSuccess(user) {
      queryClient.setQueryData(meQueryKey, user);
      // The time zone decides "today" for streaks and stats, and the opt-out changes leaderboards.
      void queryClient.invalidateQueries();
    },
  });
}
