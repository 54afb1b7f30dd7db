import {
  hashKey,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useLocation } from '@/hooks/useLocation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ParkFilterQuery } from '@/lib/api/parks';
import { parkQueryKeys } from './parkQueryKeys';
import { useParkDirectory } from './useParkDirectory';

/** About 11 m, so that most GPS jitter leaves the query key unchanged. */
const ORIGIN_DECIMAL_COUNT = 4;

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(ORIGIN_DECIMAL_COUNT));
}

/** The most recently fetched data among the queries whose key is `listKey` and an origin. */
function getLatestData<Data>(queryClient: QueryClient, listKey: QueryKey): Data | undefined {
  const [latestQuery] = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => hashKey(queryKey.slice(0, -1)) === hashKey(listKey) })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return latestQuery && queryClient.getQueryData<Data>(latestQuery.queryKey);
}

/** The parks that match `filterQuery`: nearest first, or by name without a position. */
export function useParkList(
  filterQuery: ParkFilterQuery & { unknownOnly?: boolean },
  { enabled = true, keepPrevious = false } = {},
) {
  const queryClient = useQueryClient();
  const directory = useParkDirectory();
  const { position, isLocating } = useLocation();
  const origin = position && { lat: roundDegrees(position.lat), lng: roundDegrees(position.lng) };
  const query = { ...filterQuery, ...origin };
  const listKey = parkQueryKeys.read('list', filterQuery, directory);
  return usePagedQuery<Awaited<ReturnType<typeof directory.listParks>>>({
    queryKey: [...listKey, origin],
    fetchPage: (cursor, signal) => directory.listParks({ ...query, cursor }, signal),
    enabled: enabled && !isLocating,
    keepPrevious,
    // At a start, the position is unknown at first and then rarely equals the stored one.
    getPlaceholder: () => getLatestData(queryClient, listKey),
    meta: { persist: !query.query },
  });
}

/** The nearest parks with no filter applied; empty without a position. */
export function useNearestParks() {
  const hasPosition = useLocation().position !== undefined;
  return useParkList({}, { enabled: hasPosition }).items;
}

export function useParkCount(filterQuery: ParkFilterQuery, { enabled = true } = {}) {
  const directory = useParkDirectory();
  return useQuery({
    queryKey: parkQueryKeys.read('count', filterQuery, directory),
    queryFn: ({ signal }) => directory.countParks(filterQuery, signal),
    enabled,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
