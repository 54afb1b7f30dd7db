import { useQueryClient } from '@tanstack/react-query';
import { atom, useStore } from 'jotai';
import { useMemo } from 'react';
import { useInvalidateParks } from '@/hooks/explore/parkQueryKeys';
import { triggerHaptic } from '@/lib/haptics';
import {
  deleteAllPacks,
  deletePack,
  discardDownload,
  downloadPack,
} from '@/lib/offline/packs/downloads';
import type { AbortMode, DownloadState } from '@/lib/offline/packs/packRows';
import { packQueryKeys, usePackStorage } from './usePacks';

/** By country. It outlives the Offline Maps screen, so a download continues behind other screens. */
export const packDownloadsAtom = atom<Record<string, DownloadState | undefined>>({});

export function usePackDownloads() {
  const atoms = useStore();
  const storage = usePackStorage();
  const queryClient = useQueryClient();
  const invalidateParks = useInvalidateParks();

  return useMemo(() => {
    const getState = (country: string) => atoms.get(packDownloadsAtom)[country];
    const setState = (country: string, state?: DownloadState) =>
      atoms.set(packDownloadsAtom, (states) => ({ ...states, [country]: state }));

    /** Publishes `state` once the stored packs are read again, so that no stale row shows. */
    async function publishState(country: string, state?: DownloadState): Promise<void> {
      await queryClient.invalidateQueries({ queryKey: packQueryKeys.stored });
      setState(country, state);
    }

    function reloadDependentQueries(): void {
      void queryClient.invalidateQueries({ queryKey: packQueryKeys.all });
      void invalidateParks();
    }

    /** Resolves to whether this call installed the pack. */
    async function start(country: string): Promise<boolean> {
      if (getState(country)?.status === 'running') return false;
      const controller = new AbortController();
      let abortMode: AbortMode | undefined;
      function abort(mode: AbortMode): void {
        abortMode ??= mode;
        controller.abort();
      }
      const onProgress = (progress: number) =>
        setState(country, { status: 'running', progress, abort });

      onProgress(0);
      try {
        await downloadPack(storage, country, { signal: controller.signal, onProgress });
        await publishState(country);
        triggerHaptic('success');
        reloadDependentQueries();
        return true;
      } catch (error) {
        if (abortMode === 'cancel') await discard(country);
        else if (abortMode === 'pause') await publishState(country);
        else await publishState(country, { status: 'failed', error });
        return false;
      }
    }

    async function discard(country: string): Promise<void> {
      await discardDownload(storage, country);
      await publishState(country);
    }

    async function cancel(country: string): Promise<void> {
      const state = getState(country);
      if (state?.status === 'running') state.abort('cancel');
      else await discard(country);
    }

    async function remove(country: string): Promise<void> {
      await deletePack(storage, country);
      await publishState(country);
      reloadDependentQueries();
    }

    function abortAll(mode: AbortMode): void {
      for (const state of Object.values(atoms.get(packDownloadsAtom))) {
        if (state?.status === 'running') state.abort(mode);
      }
    }

    /** A cancelled download deletes the part that it was writing. */
    async function removeAll(): Promise<void> {
      abortAll('cancel');
      await deleteAllPacks(storage);
    }

    return { start, cancel, abortAll, remove, removeAll, getState };
  }, [atoms, storage, queryClient, invalidateParks]);
}
