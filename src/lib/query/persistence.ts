import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { appVersion } from '@/lib/buildConfig';

// Android cannot read an AsyncStorage value over 2 MB, and a UTF-16 unit takes up to 3 bytes.
const MAX_CACHE_LENGTH = 600_000;
const MAX_PAGE_COUNT = 2;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function getStorageKey(userId: string): string {
  return `rollcall.queries.${userId}`;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages only, and drops the error of a failed refetch. */
function compactQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const compactData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: compactData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** The profile comes first, because it gates every screen; then the most recently fetched. */
function getPriority({ queryKey, state }: StoredQuery): number {
  if (queryKey[0] === 'me') return Number.MAX_SAFE_INTEGER;
  return Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
}

function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(compactQuery);
  candidates.sort((first, second) => getPriority(second) - getPriority(first));
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Writes are throttled, so one can come late; it is dropped unless `isCacheInUse()` is true. */
export function createPersistOptions(
  userId: string,
  isCacheInUse: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    setItem: async (key: string, value: string) => {
      if (isCacheInUse()) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: getStorageKey(userId),
      serialize: serializeCache,
    }),
    buster: appVersion,
    maxAge: Number.POSITIVE_INFINITY,
    dehydrateOptions: {
      // The default keeps successful queries only, so a refetch with no signal would lose the data.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  };
}

export function deletePersistedQueries(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
