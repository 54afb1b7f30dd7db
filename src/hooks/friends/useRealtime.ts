import { type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useToast } from '@/components/ui';
import { meQueryKey } from '@/hooks/account/useMe';
import { useDependencies } from '@/lib/dependencies';
import { i18n } from '@/lib/i18n';
import type { RealtimeListeners } from '@/lib/realtime/realtime';
import { friendQueryKeys } from './friendQueryKeys';

function createListeners(
  queryClient: QueryClient,
  showToast: (message: string) => void,
): RealtimeListeners {
  // Invalidation alone would join a query's first fetch, which may predate the event.
  async function reloadQueries(queryKey: QueryKey) {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  return {
    onConnect: () => void reloadQueries(friendQueryKeys.all),
    // The request gets 401, which ends the session.
    onRevoked: () => void reloadQueries(meQueryKey),
    events: {
      'activity:new': () => void reloadQueries(friendQueryKeys.feed),
      'cheer:new': ({ activityId, handle }) => {
        void reloadQueries(friendQueryKeys.feed);
        void reloadQueries(friendQueryKeys.cheerers(activityId));
        showToast(i18n.t('friends:live.cheer', { handle }));
      },
      'friend:request': ({ handle, isAccepted }) => {
        void reloadQueries(friendQueryKeys.all);
        // A friendship also changes the leaderboards and the park filters.
        if (isAccepted) void queryClient.invalidateQueries();
        showToast(
          i18n.t(isAccepted ? 'friends:live.accepted' : 'friends:live.request', { handle }),
        );
      },
    },
  };
}

/** iOS also reports `inactive`, for a system prompt; the app is still on screen then. */
function useIsInBackground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState === 'background';
}

/** Applies the server's events to the query cache while the app is in the foreground. */
export function useRealtime(): void {
  const { api, connectRealtime } = useDependencies();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isInBackground = useIsInBackground();

  useEffect(() => {
    if (isInBackground) return;
    return connectRealtime(api.baseUrl, createListeners(queryClient, showToast));
  }, [isInBackground, api.baseUrl, connectRealtime, queryClient, showToast]);
}
