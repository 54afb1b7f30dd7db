import type { ParkCondition } from '@/lib/api/conditions';

export const CONDITION_RANGE_METERS = 1000;
const CONDITION_LIFETIME_MS = 6 * 60 * 60 * 1000;

export const CROWD_LEVELS = ['empty', 'quiet', 'busy', 'packed'] as const;
export const VIBES = ['chill', 'mixed', 'tense'] as const;
export const SURFACE_CONDITIONS = ['dry', 'damp', 'wet', 'debris', 'damaged'] as const;

type ConditionValue = ParkCondition['crowd' | 'vibe' | 'surface'];

const ADVERSE_VALUES: readonly ConditionValue[] = [
  'packed',
  'tense',
  'damp',
  'wet',
  'debris',
  'damaged',
];

/** The server drops old reports too, but a cached response keeps them. */
export function isConditionCurrent({ createdAt }: { createdAt: string }, nowMs: number): boolean {
  return nowMs - Date.parse(createdAt) < CONDITION_LIFETIME_MS;
}

export function getConditionColor(value: ConditionValue): 'streak' | 'success' {
  return ADVERSE_VALUES.includes(value) ? 'streak' : 'success';
}
