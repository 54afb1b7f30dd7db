import type { LeaderboardItem } from '@/lib/api/leaderboards';

const PODIUM_SIZE = 3;

export function getItemKey(item: LeaderboardItem): string {
  return item.rider?.id ?? `rank-${item.rank}`;
}

/** A rider who drops in a recompute can be on two pages; the first row is kept. */
export function removeRepeatedRiders(items: readonly LeaderboardItem[]): LeaderboardItem[] {
  const seenKeys = new Set<string>();
  return items.filter((item) => {
    const key = getItemKey(item);
    const isRepeated = seenKeys.has(key);
    seenKeys.add(key);
    return !isRepeated;
  });
}

/** Splits by rank, not by index, because ranks have gaps after a rider leaves. */
export function splitPodium(items: readonly LeaderboardItem[]) {
  return {
    podiumItems: items.filter((item) => item.rank <= PODIUM_SIZE),
    rowItems: items.filter((item) => item.rank > PODIUM_SIZE),
  };
}
