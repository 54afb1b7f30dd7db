import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { type LeaderboardSelection, leaderboardsApi } from '@/lib/api/leaderboards';
import { removeRepeatedRiders } from '@/lib/ranks/leaderboardItems';

export const LEADERBOARD_PAGE_SIZE = 50;

const STALE_LEADERBOARDS = { queryKey: ['leaderboards'], stale: true };

export function useStanding(selection: LeaderboardSelection) {
  return useQuery({
    queryKey: ['leaderboards', 'standing', selection],
    queryFn: ({ signal }) => leaderboardsApi.getStanding(selection, signal),
  });
}

/** The rows from `fromRank` on. Its `refresh` also reloads the rider's standing. */
export function useLeaderboard(selection: LeaderboardSelection, fromRank: number) {
  const standing = useStanding(selection);
  const pages = usePagedQuery({
    queryKey: ['leaderboards', 'items', selection, fromRank],
    fetchPage: (cursor, signal) =>
      leaderboardsApi.listItems(
        { ...selection, fromRank, cursor, limit: LEADERBOARD_PAGE_SIZE },
        signal,
      ),
    meta: { persist: fromRank === 1 },
  });
  useRefetchOnFocus(STALE_LEADERBOARDS);

  return {
    ...pages,
    items: useMemo(() => removeRepeatedRiders(pages.items), [pages.items]),
    standing: standing.data,
    refresh: () => Promise.all([pages.refresh(), standing.refetch()]),
  };
}
