import { useQuery } from '@tanstack/react-query';
import { statsApi } from '@/lib/api/stats';

export const statsQueryKey = ['stats'] as const;

export function useBasicStats() {
  return useQuery({
    queryKey: [...statsQueryKey, 'basic'],
    queryFn: ({ signal }) => statsApi.getBasicStats(signal),
  });
}

export function useAdvancedStats() {
  return useQuery({
    queryKey: [...statsQueryKey, 'advanced'],
    queryFn: ({ signal }) => statsApi.getAdvancedStats(signal),
  });
}

export function useFreezeStatus() {
  return useQuery({
    queryKey: [...statsQueryKey, 'freezes'],
    queryFn: ({ signal }) => statsApi.getFreezeStatus(signal),
  });
}

/** A country's outlines with the rider's completion of each state. HTTP caches the outlines. */
export function useStateCompletion(country: string) {
  return useQuery({
    queryKey: [...statsQueryKey, 'country', country],
    async queryFn({ signal }) {
      const [map, { items }] = await Promise.all([
        statsApi.getStateMap(country, signal),
        statsApi.getCountryCompletion(country, signal),
      ]);
      return { map, states: items };
    },
  });
}

/** Without `year`, the server picks the newest review. */
export function useYearInReview(year: number | undefined) {
  return useQuery({
    queryKey: [...statsQueryKey, 'year', year],
    queryFn: ({ signal }) => statsApi.getYearInReview(year, signal),
  });
}
