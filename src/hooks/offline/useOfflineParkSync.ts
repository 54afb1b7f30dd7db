import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { parkQueryKeys } from '@/hooks/explore/parkQueryKeys';
import { useLocation } from '@/hooks/useLocation';
import { isNetworkError } from '@/lib/api/ApiError';
import { packsApi } from '@/lib/api/packs';
import { parksApi } from '@/lib/api/parks';
import { subscribeToResume } from '@/lib/connection';
import { listPartialPacks } from '@/lib/offline/packs/packTables';
import { cacheParks, replaceMarks } from '@/lib/offline/parks/cache';
import { useCanOpenPacks } from './useCanOpenPacks';
import { usePackDownloads } from './usePackDownloads';
import { useHasOpenPacks, usePackStorage } from './usePacks';

const NEARBY_PARK_COUNT = 50;
const NEARBY_STALE_TIME_MS = 6 * 60 * 60 * 1000;

/** Keeps the park store ready for a loss of signal. Mount it once for the signed-in rider. */
export function useOfflineParkSync(): void {
  useNearbyParkCache();
  useParkMarkSync();
  useDownloadResumption();
}

function useNearbyParkCache(): void {
  const { database } = usePackStorage();
  const { position } = useLocation();
  // A tenth of a degree is about 10 km, so a ride across town does not load the parks again.
  const area = position && { lat: roundToTenth(position.lat), lng: roundToTenth(position.lng) };
  useQuery({
    queryKey: ['nearbyParkCache', area],
    queryFn: async ({ signal }) => {
      const { items } = await parksApi.listParks({ ...area, limit: NEARBY_PARK_COUNT }, signal);
      await cacheParks(database, items);
      return items.length;
    },
    enabled: area !== undefined,
    staleTime: NEARBY_STALE_TIME_MS,
    meta: { persist: false },
  });
}

function useParkMarkSync(): void {
  const { database } = usePackStorage();
  useQuery({
    // Under the parks' key, so that a session or a save reloads the marks too.
    queryKey: [...parkQueryKeys.all, 'marks'],
    queryFn: async ({ signal }) => {
      const marks = await packsApi.getParkMarks(signal);
      await replaceMarks(database, {
        visited: marks.visitedParkIds,
        friends_visited: marks.friendsVisitedParkIds,
        saved: marks.savedParkIds,
      });
      return marks;
    },
    enabled: useHasOpenPacks(),
    meta: { persist: false },
  });
}

/** Continues the downloads that a restart or a lost connection interrupted. */
function useDownloadResumption(): void {
  const { database } = usePackStorage();
  const downloads = usePackDownloads();
  const canOpenPacks = useCanOpenPacks();

  useEffect(() => {
    if (!canOpenPacks) return;
    async function resumeDownloads(): Promise<void> {
      for (const { country } of await listPartialPacks(database)) {
        const state = downloads.getState(country);
        if (!state || (state.status === 'failed' && isNetworkError(state.error))) {
          void downloads.start(country);
        }
      }
    }
    void resumeDownloads();
    return subscribeToResume(resumeDownloads);
  }, [canOpenPacks, database, downloads]);

  // The next scope, such as that of a recreated Android activity, resumes them itself.
  useEffect(() => () => downloads.abortAll('pause'), [downloads]);
}

function roundToTenth(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}
