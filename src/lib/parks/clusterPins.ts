import Supercluster from 'supercluster';
import type { ParkPin } from '@/lib/api/parks';

/** In points, on tiles of `TILE_EXTENT`: one marker's width. */
const CLUSTER_RADIUS = 44;
const TILE_EXTENT = 256;
const MAX_CLUSTER_ZOOM = 18;

/** Merges the `pins` whose markers would overlap at `zoom`, and sums their park counts. */
export function clusterPins(pins: readonly ParkPin[], zoom: number): ParkPin[] {
  const index = new Supercluster<ParkPin, Pick<ParkPin, 'parkCount'>>({
    radius: CLUSTER_RADIUS,
    extent: TILE_EXTENT,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ parkCount }) => ({ parkCount }),
    reduce: (total, { parkCount }) => {
      total.parkCount += parkCount;
    },
  });
  index.load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      properties: pin,
    })),
  );
  return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    if (!('cluster' in properties)) {
      return properties;
    }
    const [lng, lat] = geometry.coordinates as [number, number];
    return { lat, lng, parkCount: properties.parkCount, parkId: null, name: null, visited: false };
  });
}
