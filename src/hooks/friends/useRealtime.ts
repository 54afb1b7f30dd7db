import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useToast } from '@/components/ui';
import { meQueryKey } from '@/hooks/account/useMe';
import { reloadQueries } from '@/hooks/reloadQueries';
import { useDependencies } from '@/lib/dependencies';
import { i18n } from '@/lib/i18n';
import type { RealtimeListeners } from '@/lib/realtime/realtime';
import { friendQueryKeys } from './friendQueryKeys';

function createListeners(
  queryClient: QueryClient,
  showToast: (message: string) => void,
): RealtimeListeners {
  return {
    onConnect: () => void reloadQueries(queryClient, friendQueryKeys.all),
    // The request gets 401, which ends the session.
    onRevoked: () => void reloadQueries(queryClient, meQueryKey),
    events: {
      'activity:new': () => void reloadQueries(queryClient, friendQueryKeys.feed),
      'cheer:new': ({ activityId, handle }) => {
        void reloadQueries(queryClient, friendQueryKeys.feed);
        void reloadQueries(queryClient, friendQueryKeys.cheerers(activityId));
        showToast(i18n.t('friends:live.cheer', { handle }));
      },
      'friend:request': ({ handle, isAccepted }) => {
        void reloadQueries(queryClient, friendQueryKeys.all);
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
