import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { QueryOf } from '@/lib/api/types';
import { parkQueryKeys } from './parkQueryKeys';
import { useParkDirectory } from './useParkDirectory';

const meta = { persist: false };

/** The countries that have parks, with their counts. */
export function useCountryFacets() {
  const directory = useParkDirectory();
  return useQuery({
    queryKey: parkQueryKeys.read('countries', {}, directory),
    queryFn: ({ signal }) => directory.listCountryFacets(signal),
    meta,
  });
}

export function useStateFacets(country: string | undefined) {
  const directory = useParkDirectory();
  const query = { country: country ?? '' };
  return useQuery({
    queryKey: parkQueryKeys.read('states', query, directory),
    queryFn: ({ signal }) => directory.listStateFacets(query, signal),
    enabled: country !== undefined,
    meta,
  });
}

/** The states of any country that have parks and whose name begins with `searchText`. */
export function useStateSearch(searchText: string) {
  const directory = useParkDirectory();
  const query = { query: searchText };
  return useQuery({
    queryKey: parkQueryKeys.read('states', query, directory),
    queryFn: ({ signal }) => directory.listStateFacets(query, signal),
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
    meta,
  });
}

export function useCityFacets(
  query: QueryOf<'/parks/facets/cities', 'get'>,
  { enabled = true } = {},
) {
  const directory = useParkDirectory();
  return usePagedQuery({
    queryKey: parkQueryKeys.read('cities', query, directory),
    fetchPage: (cursor, signal) => directory.listCityFacets({ ...query, cursor }, signal),
    enabled,
    keepPrevious: true,
    meta,
  });
}
