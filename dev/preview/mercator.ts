import { type Coordinates, toDegrees, toRadians } from '@/lib/geo/distance';
import { type Region, wrapLongitude } from '@/lib/geo/region';

export interface Size {
  width: number;
  height: number;
}

/** A centre and the width of the whole world in pixels. */
export interface Camera extends Coordinates {
  worldSize: number;
}

/** Projects `lat` to Web Mercator, from 0 at the top of the world to 1 at the bottom. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.min(Math.max(lat, -85), 85);
  return 0.5 - Math.asinh(Math.tan(toRadians(clampedLat))) / (2 * Math.PI);
}

/** The pixel offset of `point` from the centre of the map. */
export function getOffset(camera: Camera, point: Coordinates) {
  return {
    x: (wrapLongitude(point.lng - camera.lng) / 360) * camera.worldSize,
    y: (projectLatitude(point.lat) - projectLatitude(camera.lat)) * camera.worldSize,
  };
}

/** The inverse of `getOffset`. */
export function getCoordinates(camera: Camera, x: number, y: number): Coordinates {
  const mercatorY = projectLatitude(camera.lat) + y / camera.worldSize;
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - mercatorY) * 2 * Math.PI))),
    lng: wrapLongitude(camera.lng + (x / camera.worldSize) * 360),
  };
}

export function fitCamera({ lat, lng, latSpan, lngSpan }: Region, size: Size): Camera {
  const height = projectLatitude(lat - latSpan / 2) - projectLatitude(lat + latSpan / 2);
  return { lat, lng, worldSize: Math.min((size.width * 360) / lngSpan, size.height / height) };
}

export function getVisibleRegion(camera: Camera, { width, height }: Size): Region {
  return {
    lat: camera.lat,
    lng: camera.lng,
    latSpan: getCoordinates(camera, 0, -height / 2).lat - getCoordinates(camera, 0, height / 2).lat,
    lngSpan: (width / camera.worldSize) * 360,
  };
}
