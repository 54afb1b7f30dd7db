import { skipToken, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { geoApi } from '@/lib/api/geo';
import type { QueryOf } from '@/lib/api/types';
import type { Coordinates } from '@/lib/geo/distance';

const meta = { persist: false };

/** Every state of `country`, with or without parks. */
export function useStates(country: string) {
  return useQuery({
    queryKey: ['geo', 'states', country],
    queryFn: ({ signal }) => geoApi.listStates(country, signal),
    meta,
  });
}

/** Every matching city, with or without parks. */
export function useCities(query: QueryOf<'/geo/cities', 'get'>) {
  return usePagedQuery({
    queryKey: ['geo', 'cities', query],
    fetchPage: (cursor, signal) => geoApi.listCities({ ...query, cursor }, signal),
    keepPrevious: true,
    meta,
  });
}

/** The country, state and city at `point`. */
export function useAddress(point: Coordinates | undefined) {
  return useQuery({
    queryKey: ['geo', 'address', point?.lat, point?.lng],
    queryFn: point ? ({ signal }) => geoApi.reverseGeocode(point, signal) : skipToken,
    meta,
  });
}
