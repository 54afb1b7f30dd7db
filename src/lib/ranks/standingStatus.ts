import type { Standing } from '@/lib/api/leaderboards';

export type StandingStatus =
  | { kind: 'unranked' | 'awaitingRank' | 'leading' }
  | { kind: 'outdated'; rankedValue: number }
  | { kind: 'behind'; nextRank: number; targetValue: number };

/** What the rider's own row says besides its rank and value. */
export function getStandingStatus(standing: Standing): StandingStatus {
  const { position, nextPosition, currentValue } = standing;
  if (!position) return { kind: currentValue > 0 ? 'awaitingRank' : 'unranked' };
  if (position.value !== currentValue) return { kind: 'outdated', rankedValue: position.value };
  if (!nextPosition) return { kind: 'leading' };
  // A tie goes to the rider who reached the value first, so passing takes one more.
  return { kind: 'behind', nextRank: nextPosition.rank, targetValue: nextPosition.value + 1 };
}
