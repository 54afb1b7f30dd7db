import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useClockValue } from '@/hooks/useClockValue';
import { sessionsApi } from '@/lib/api/sessions';
import { getLocalDate, getToday } from '@/lib/sessions/time';
import { queuedSessionsAtom } from '@/lib/stores/outbox';
import { sessionQueryKeys } from './sessionQueryKeys';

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
  const queuedDates = useAtomValue(queuedSessionsAtom)
    .filter(({ refusal }) => !refusal)
    .map(({ startedAt, park }) => getLocalDate(startedAt, park.timeZone));
  return {
    // A cached response's `today` may be days old.
    today: useClockValue(getToday),
    riddenDates: data?.riddenDates ?? [],
    frozenDates: data?.frozenDates ?? [],
    queuedDates,
  };
}
