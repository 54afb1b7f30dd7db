import { useAtomValue } from 'jotai';
import { useMe } from '@/hooks/account/useMe';
import { useClockValue } from '@/hooks/useClockValue';
import { getStreakStatus, type StreakStatus } from '@/lib/sessions/streak';
import { getLocalDate, getToday } from '@/lib/sessions/time';
import { queuedSessionsAtom } from '@/lib/stores/outbox';

/** The local dates of the sessions that are waiting to sync. */
export function useQueuedDates(): string[] {
  return useAtomValue(queuedSessionsAtom)
    .filter(({ refusal }) => !refusal)
    .map(({ startedAt, park }) => getLocalDate(startedAt, park.timeZone));
}

/** The signed-in rider's streak as of today, including the sessions that are waiting to sync. */
export function useStreak(): StreakStatus {
  return getStreakStatus(useMe(), useQueuedDates(), useClockValue(getToday));
}
