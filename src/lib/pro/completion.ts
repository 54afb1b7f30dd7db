import type { StateCompletion } from '@/lib/api/stats';

/** The percentages of map levels 1 to 3. Level 0 is a state with no park ridden. */
export const COMPLETION_RANGES = [
  { from: 1, to: 9 },
  { from: 10, to: 49 },
  { from: 50, to: 100 },
] as const;

/** 0 only when no park is ridden, and 100 only when all are. */
export function getCompletionPercent({ visitedCount, parkCount }: StateCompletion): number {
  return visitedCount > 0 ? Math.max(1, Math.floor((100 * visitedCount) / parkCount)) : 0;
}

export function getCompletionLevel(state: StateCompletion | undefined): number {
  const percent = state ? getCompletionPercent(state) : 0;
  return COMPLETION_RANGES.filter(({ from }) => percent >= from).length;
}
