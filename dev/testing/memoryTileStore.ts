import type { TileStore } from '@/lib/device/tileStore';

export interface MemoryTileStore extends TileStore {
  files: Map<string, Uint8Array>;
  availableBytes: number;
}

export function createMemoryTileStore(): MemoryTileStore {
  const store: MemoryTileStore = {
    files: new Map(),
    availableBytes: 1e10,
    getAvailableBytes: async () => store.availableBytes,
    getDirectory: ({ country, tileVersion }) => `/${country}/${tileVersion}`,
    async writeTiles(tileSet, tiles) {
      for (const { zoom, x, y, bytes } of tiles) {
        store.files.set(`${store.getDirectory(tileSet)}/${zoom}/${x}/${y}`, bytes);
      }
    },
    async deleteTiles(country, keptVersion) {
      for (const path of store.files.keys()) {
        const [, pathCountry, version] = path.split('/');
        if (pathCountry === country && version !== keptVersion) store.files.delete(path);
      }
    },
  };
  return store;
}
