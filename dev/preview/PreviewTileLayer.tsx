import { useEffect, useState } from 'react';
import { projectLatitude } from './mercator';
import type { TileLayerProps } from './PreviewMapView';
import { readPreviewTile } from './previewTileStore';

const TILE_SIZE = 256;

interface TileProps {
  directory: string;
  path: string;
  box: { left: number; top: number; width: number; height: number };
}

function Tile({ directory, path, box }: TileProps) {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const objectUrl = readPreviewTile(directory, path).then(
      (blob) => blob && URL.createObjectURL(blob),
    );
    void objectUrl.then(setUrl);
    return () => void objectUrl.then((loadedUrl) => loadedUrl && URL.revokeObjectURL(loadedUrl));
  }, [directory, path]);
  const style = { position: 'absolute', pointerEvents: 'none', ...box } as const;
  return url ? <img alt="" data-testid="offline-tile" src={url} style={style} /> : null;
}

/** The indexes of the tiles of width `tileSize` that cover `length` pixels from `start`. */
function listIndexes(start: number, length: number, tileSize: number): number[] {
  const first = Math.floor(start / tileSize);
  const count = Math.floor((start + length) / tileSize) - first + 1;
  return Array.from({ length: count }, (_, index) => first + index);
}

/** Draws downloaded tiles, scaled up beyond their highest zoom as the native map does. */
export function PreviewTileLayer({ tiles, camera, size }: TileLayerProps) {
  const idealZoom = Math.round(Math.log2(camera.worldSize / TILE_SIZE));
  const zoom = Math.min(Math.max(idealZoom, 0), tiles.maxZoom);
  const tileCount = 2 ** zoom;
  const tileSize = camera.worldSize / tileCount;
  const left = (camera.lng / 360 + 0.5) * camera.worldSize - size.width / 2;
  const top = projectLatitude(camera.lat) * camera.worldSize - size.height / 2;

  return listIndexes(left, size.width, tileSize).flatMap((x) =>
    listIndexes(top, size.height, tileSize).map((y) => (
      <Tile
        key={`${zoom}/${x}/${y}`}
        directory={tiles.directory}
        path={`/${zoom}/${(x + tileCount) % tileCount}/${y}`}
        box={{
          left: Math.floor(x * tileSize - left),
          top: Math.floor(y * tileSize - top),
          width: Math.ceil(tileSize) + 1,
          height: Math.ceil(tileSize) + 1,
        }}
      />
    )),
  );
}
