import { hasErrorCode, isNetworkError } from '@/lib/api/ApiError';
import { parksApi } from '@/lib/api/parks';
import type { QueryOf } from '@/lib/api/types';
import { isOfflineAtom } from '@/lib/connection';
import { isStoreCursor, type ParkStore } from '@/lib/offline/parkStore';
import { deviceStore } from '@/lib/stores/deviceStore';

/** While the server is already unreachable, a read waits only this long before it falls back. */
const OFFLINE_TIMEOUT_MS = 3000;

/** `isStored` marks a result that came from the device. */
type Result<Data> = Data & { isStored?: boolean };

type ServerRead<Query, Data> = (
  query: Query,
  signal?: AbortSignal,
  timeoutMs?: number,
) => Promise<Data>;

/** Waits for a cache `write`. Its failure, on a full disk for example, does not fail the read. */
async function settleWrite(write: Promise<void>): Promise<void> {
  await Promise.allSettled([write]);
}

async function readWithFallback<Data extends object>(
  readServer: (timeoutMs?: number) => Promise<Data>,
  readStore: () => Promise<NoInfer<Data> | null>,
): Promise<Result<Data>> {
  try {
    return await readServer(deviceStore.get(isOfflineAtom) ? OFFLINE_TIMEOUT_MS : undefined);
  } catch (error) {
    const storedData = isNetworkError(error) ? await readStore() : null;
    if (!storedData) throw error;
    return { ...storedData, isStored: true };
  }
}

function withFallback<Query, Data extends object>(
  readServer: ServerRead<Query, Data>,
  readStore: (query: Query) => Promise<NoInfer<Data> | null>,
) {
  return (query: Query, signal?: AbortSignal): Promise<Result<Data>> =>
    readWithFallback(
      (timeoutMs) => readServer(query, signal, timeoutMs),
      () => readStore(query),
    );
}

/** As `withFallback`, but a later page comes only from the source that issued its cursor. */
function withPagedFallback<Query extends { cursor?: string | null }, Data extends object>(
  readServer: ServerRead<Query, Data>,
  readStore: (query: Query) => Promise<NoInfer<Data>>,
) {
  const readFirstPage = withFallback(readServer, readStore);
  return (query: Query, signal?: AbortSignal): Promise<Result<Data>> => {
    if (!query.cursor) return readFirstPage(query, signal);
    return isStoreCursor(query.cursor) ? readStore(query) : readServer(query, signal);
  };
}

/** Reads parks from the server and caches them in `store`, which answers when there is no signal. */
export function createParkDirectory(store: ParkStore) {
  async function fetchParks(
    query: QueryOf<'/parks', 'get'>,
    signal?: AbortSignal,
    timeoutMs?: number,
  ) {
    const page = await parksApi.listParks(query, signal, timeoutMs);
    await settleWrite(store.cacheParks(page.items));
    return page;
  }

  async function fetchPark(parkId: string, signal?: AbortSignal, timeoutMs?: number) {
    try {
      const park = await parksApi.getPark(parkId, signal, timeoutMs);
      if (park.id !== parkId) await settleWrite(store.forgetPark(parkId));
      await settleWrite(store.cacheViewedPark(park));
      return park;
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) await settleWrite(store.forgetPark(parkId));
      throw error;
    }
  }

  return {
    /** Part of the query keys, so that results from packs are dropped when Pro lapses. */
    canOpenPacks: store.canOpenPacks,
    getPark: withFallback(fetchPark, store.getPark),
    listParks: withPagedFallback(fetchParks, store.listParks),
    countParks: withFallback(parksApi.countParks, store.countParks),
    listPins: withFallback(parksApi.listPins, store.listPins),
    listCountryFacets: (signal?: AbortSignal) =>
      readWithFallback(
        (timeoutMs) => parksApi.listCountryFacets(signal, timeoutMs),
        store.listCountryFacets,
      ),
    listStateFacets: withFallback(parksApi.listStateFacets, store.listStateFacets),
    listCityFacets: withPagedFallback(parksApi.listCityFacets, store.listCityFacets),
    async listSavedParks(cursor: string | undefined, signal?: AbortSignal) {
      const page = await parksApi.listSavedParks(cursor, signal);
      await settleWrite(store.cacheParks(page.items));
      return page;
    },
  };
}
