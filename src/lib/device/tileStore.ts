export interface TileImage {
  zoom: number;
  x: number;
  y: number;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Each version of a country's tiles has its own directory, so an update never mixes two. */
interface TileSetId {
  country: string;
  tileVersion: string;
}

/** The files of downloaded map tiles. */
export interface TileStore {
  getAvailableBytes(): Promise<number>;
  /** The `directory` of `OfflineTiles`. */
  getDirectory(tileSet: TileSetId): string;
  writeTiles(tileSet: TileSetId, tiles: TileImage[]): Promise<void>;
  /** Deletes every version of the country's tiles except `keptVersion`. */
  deleteTiles(country: string, keptVersion?: string): Promise<void>;
}
