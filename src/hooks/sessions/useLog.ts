import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { type LogQuery, sessionsApi } from '@/lib/api/sessions';
import { sessionQueryKeys } from './sessionQueryKeys';

const PARK_VISIT_COUNT = 3;

/** Completed sessions, newest first, each with the totals of its month. */
export function useLog(filters: LogQuery = {}, { keepPrevious = false } = {}) {
  return usePagedQuery({
    queryKey: sessionQueryKeys.log(filters),
    async fetchPage(cursor, signal) {
      const { months, ...page } = await sessionsApi.listSessions({ ...filters, cursor }, signal);
      const items = page.items.map((session) => ({
        session,
        monthTotal: months.find(({ month }) => session.localDate.startsWith(month)),
      }));
      return { ...page, items };
    },
    keepPrevious,
    meta: { persist: !filters.query },
  });
}

/** The rider's few latest sessions at a park. */
export function useParkVisits(parkId: string) {
  return useLog({ parkId, limit: PARK_VISIT_COUNT });
}

export function useLoggedParks({ enabled = true } = {}) {
  return useQuery({
    queryKey: sessionQueryKeys.parks,
    queryFn: ({ signal }) => sessionsApi.listParks(signal),
    enabled,
  });
}

/** The rider's tricks, most practised first. */
export function useTrickHistories() {
  return useQuery({
    queryKey: sessionQueryKeys.tricks,
    queryFn: ({ signal }) => sessionsApi.listTricks(signal),
  });
}
