import type { TileStore } from '@/lib/device/tileStore';

const getDirectory: TileStore['getDirectory'] = ({ country, tileVersion }) =>
  `/offline-tiles/${country}/${tileVersion}`;

/** Keeps each directory of tiles as a cache in the browser's Cache Storage. */
export const previewTileStore: TileStore = {
  async getAvailableBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  getDirectory,
  async writeTiles(tileSet, tiles) {
    const cache = await caches.open(getDirectory(tileSet));
    await Promise.all(
      tiles.map(({ zoom, x, y, bytes }) => cache.put(`/${zoom}/${x}/${y}`, new Response(bytes))),
    );
  },
  async deleteTiles(country, keptVersion) {
    const prefix = getDirectory({ country, tileVersion: '' });
    for (const name of await caches.keys()) {
      if (name.startsWith(prefix) && name !== prefix + keptVersion) await caches.delete(name);
    }
  },
};

export async function readPreviewTile(directory: string, path: string): Promise<Blob | undefined> {
  return (await caches.match(path, { cacheName: directory }))?.blob();
}
