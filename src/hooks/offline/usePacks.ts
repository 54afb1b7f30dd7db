import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useConnection } from '@/hooks/useConnection';
import { packsApi } from '@/lib/api/packs';
import { useDependencies } from '@/lib/dependencies';
import type { OfflineTiles } from '@/lib/device/mapView';
import type { Coordinates } from '@/lib/geo/distance';
import { useDatabases } from '@/lib/offline/databases';
import { findPack, type PackStorage } from '@/lib/offline/packs/downloads';
import { getUsedBytes, type StoredPacks } from '@/lib/offline/packs/packRows';
import {
  findNearestPackCountry,
  listInstalledPacks,
  listPartialPacks,
} from '@/lib/offline/packs/packTables';
import { useCanOpenPacks } from './useCanOpenPacks';

export const packQueryKeys = {
  all: ['packs'],
  offered: ['packs', 'offered'],
  stored: ['packs', 'stored'],
  nearest: (position: Coordinates) => ['packs', 'nearest', position],
} as const;

const NO_PACKS: StoredPacks = { installed: [], partial: [] };

export function usePackStorage(): PackStorage {
  const { parks: database } = useDatabases();
  const { tileStore } = useDependencies();
  return useMemo(() => ({ database, tileStore }), [database, tileStore]);
}

export function useOfferedPacks() {
  return useQuery({
    queryKey: packQueryKeys.offered,
    queryFn: async ({ signal }) => (await packsApi.listPacks(signal)).items,
    enabled: useCanOpenPacks(),
  });
}

export function useStoredPacks(): StoredPacks & { isPending: boolean } {
  const { parks: database } = useDatabases();
  const { data = NO_PACKS, isPending } = useQuery({
    queryKey: packQueryKeys.stored,
    queryFn: async () => ({
      installed: await listInstalledPacks(database),
      partial: await listPartialPacks(database),
    }),
    meta: { persist: false },
  });
  return { ...data, isPending };
}

export function usePackStorageBytes(): number {
  return getUsedBytes(useStoredPacks());
}

/** Whether the park store reads any downloaded country. */
export function useHasOpenPacks(): boolean {
  const { installed } = useStoredPacks();
  return useCanOpenPacks() && installed.length > 0;
}

/** The tiles of the pack nearest to `center`, while there is no connection for the phone's map. */
export function useOfflineTiles(center: Coordinates): OfflineTiles | null {
  const { database, tileStore } = usePackStorage();
  const { installed } = useStoredPacks();
  const { isOffline } = useConnection();
  const isEnabled = useHasOpenPacks() && isOffline;
  // Packs overlap by a tile at their borders, so whole degrees are precise enough.
  const position = { lat: Math.round(center.lat), lng: Math.round(center.lng) };
  const { data: country } = useQuery({
    queryKey: packQueryKeys.nearest(position),
    queryFn: () => findNearestPackCountry(database, position),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
  const pack = isEnabled ? findPack(installed, country) : undefined;
  return useMemo(
    () => (pack ? { directory: tileStore.getDirectory(pack), maxZoom: pack.maxZoom } : null),
    [pack, tileStore],
  );
}
