import type { LeaderboardItem, Standing } from '@/lib/api/leaderboards';
import { createPage, type MemoryApi } from './core';

export function createLeaderboardItem(rank: number, handle = `rider_${rank}`): LeaderboardItem {
  return {
    rank,
    value: 1000 - rank,
    rider: { id: `id-${handle}`, handle, discipline: 'bmx', country: 'SE', isPro: false },
  };
}

/** Items of ranks 1 to `count`. */
export function createLeaderboardItems(count: number): LeaderboardItem[] {
  return Array.from({ length: count }, (_, index) => createLeaderboardItem(index + 1));
}

export interface LeaderboardRecords {
  items?: LeaderboardItem[];
  isLimited?: boolean;
  standing?: Partial<Standing>;
}

/** Serves the same records for every category and scope. */
export function mountLeaderboards(api: MemoryApi, records: LeaderboardRecords = {}): void {
  const { items = [], isLimited = false, standing } = records;
  api.on('get', '/leaderboards', ({ query }) => {
    const itemsFromRank = items.filter((item) => item.rank >= (query.fromRank ?? 1));
    return { ...createPage(itemsFromRank, query), isLimited };
  });
  api.on('get', '/leaderboards/me', () => ({
    computedAt: null,
    riderCount: items.length,
    currentValue: 0,
    position: null,
    topPercent: null,
    nextPosition: null,
    ...standing,
  }));
}
