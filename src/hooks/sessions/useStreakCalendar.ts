import { useQuery } from '@tanstack/react-query';
import { useClockValue } from '@/hooks/useClockValue';
import { sessionsApi } from '@/lib/api/sessions';
import { getToday } from '@/lib/sessions/time';
import { sessionQueryKeys } from './sessionQueryKeys';
import { useQueuedDates } from './useStreak';

export interface StreakCalendar {
  today: string;
  riddenDates: readonly string[];
  frozenDates: readonly string[];
  /** The dates of sessions that are waiting to sync. */
  queuedDates: readonly string[];
}

export function useStreakCalendar(): StreakCalendar {
  const { data } = useQuery({
    queryKey: sessionQueryKeys.calendar,
    queryFn: ({ signal }) => sessionsApi.getCalendar(signal),
  });
  return {
    // A cached response's `today` may be days old.
    today: useClockValue(getToday),
    riddenDates: data?.riddenDates ?? [],
    frozenDates: data?.frozenDates ?? [],
    queuedDates: useQueuedDates(),
  };
}
