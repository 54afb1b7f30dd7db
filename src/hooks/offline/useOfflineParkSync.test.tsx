import { createMemoryApi } from '@dev/memory-api/core';
import { createPack, mountPacks } from '@dev/memory-api/packs';
import { createPark } from '@dev/memory-api/parks';
import { createMemoryTileStore } from '@dev/testing/memoryTileStore';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, waitFor } from '@testing-library/react-native';
import { Provider as JotaiProvider } from 'jotai';
import { useReducer } from 'react';
import { listInstalledPacks, savePartialPack } from '@/lib/offline/packs/packTables';
import { useOfflineParkSync } from './useOfflineParkSync';

const PACK = createPack({ parks: [createPark()] });

let remountScope: () => void;

function Sync() {
  useOfflineParkSync();
  return null;
}

/** A recreated Android activity mounts a new scope in the same JavaScript runtime. */
function Scope() {
  const [mountCount, remount] = useReducer((count: number) => count + 1, 0);
  remountScope = remount;
  return (
    <JotaiProvider key={mountCount}>
      <Sync />
    </JotaiProvider>
  );
}

test('a download that is running when the scope remounts saves its tiles once', async () => {
  const api = createMemoryApi();
  const releaseCallbacks: (() => void)[] = [];
  const server = mountPacks(api, [PACK]);
  server.beforePart = () => new Promise<void>((resolve) => releaseCallbacks.push(resolve));
  const tileStore = createMemoryTileStore();
  const writeTiles = jest.spyOn(tileStore, 'writeTiles');
  const { databases } = await renderScreen(Scope, {
    api,
    me: { isPro: true, proUntil: '2999-01-01T00:00:00Z' },
    dependencies: { tileStore },
    prepareDatabases: ({ parks }) => savePartialPack(parks, PACK.manifest),
  });
  await waitFor(() => expect(releaseCallbacks).toHaveLength(1));

  act(remountScope);
  await waitFor(() => expect(releaseCallbacks).toHaveLength(2));
  server.beforePart = undefined;
  for (const release of releaseCallbacks) release();

  await waitFor(async () => expect(await listInstalledPacks(databases.parks)).toHaveLength(1));
  const tileParts = PACK.manifest.parts.filter(({ kind }) => kind === 'tiles');
  expect(writeTiles).toHaveBeenCalledTimes(tileParts.length);
});
