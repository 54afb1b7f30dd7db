import { Directory, File, Paths } from 'expo-file-system';
import type { TileStore } from './tileStore';

/** Files are written synchronously, so input is handled between batches. */
const TILES_PER_BATCH = 8;

const getCountryDirectory = (country: string) =>
  new Directory(Paths.document, 'offline-tiles', country);

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

export const nativeTileStore: TileStore = {
  getAvailableBytes: async () => Paths.availableDiskSpace,

  getDirectory({ country, tileVersion }) {
    const { uri } = new Directory(getCountryDirectory(country), tileVersion);
    return decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''));
  },

  async writeTiles({ country, tileVersion }, tiles) {
    for (const [index, { zoom, x, y, bytes }] of tiles.entries()) {
      if (index % TILES_PER_BATCH === 0) await yieldToEventLoop();
      const file = new File(getCountryDirectory(country), tileVersion, `${zoom}`, `${x}`, `${y}`);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    }
  },

  async deleteTiles(country, keptVersion) {
    const directory = getCountryDirectory(country);
    for (const version of directory.exists ? directory.list() : []) {
      if (version.name !== keptVersion) version.delete();
    }
  },
};
