import Supercluster from 'supercluster';
import type { ParkPin } from '@/lib/api/parks';
import { TILE_SIZE } from '@/lib/geo/region';

/** One marker's width, in points. */
const CLUSTER_RADIUS = 44;

/** Merges the `pins` whose markers would overlap at `zoom`, and sums their park counts. */
export function clusterPins(pins: readonly ParkPin[], zoom: number): ParkPin[] {
  const index = new Supercluster<ParkPin, Pick<ParkPin, 'parkCount'>>({
    radius: CLUSTER_RADIUS,
    // One level whose single tile is the world at `zoom`, because levels are whole numbers.
    maxZoom: 0,
    extent: TILE_SIZE * 2 ** zoom,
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
  return index.getClusters([-180, -90, 180, 90], 0).map(({ geometry, properties }) => {
    if (!('cluster' in properties)) {
      return properties;
    }
    const [lng, lat] = geometry.coordinates as [number, number];
    return { lat, lng, parkCount: properties.parkCount, parkId: null, name: null, visited: false };
  });
}
