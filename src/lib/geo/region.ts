import type { Coordinates } from './distance';

/** A map viewport: its centre, and its height and width in degrees. */
export interface Region extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

/** A box whose `west` exceeds its `east` when it crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const TILE_SIZE = 256;
const MAX_LAT_SPAN = 140;
const MAX_LNG_SPAN = 300;
const FIT_PADDING_FACTOR = 1.4;

/** Viewport spans in degrees. */
export const spans = { park: 0.008, neighbourhood: 0.04, city: 0.25, county: 0.6 } as const;

export const WORLD_REGION: Region = { lat: 30, lng: 0, latSpan: 120, lngSpan: 160 };

/** Wraps `lng` into [-180, 180). */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

export function createRegion({ lat, lng }: Coordinates, span: number): Region {
  return { lat, lng, latSpan: span, lngSpan: span };
}

/** The region that shows all of `bounds` with a margin, and is at least `minSpan` across. */
export function fitRegion({ west, south, east, north }: Bounds, minSpan: number): Region {
  const width = west <= east ? east - west : east - west + 360;
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude(west + width / 2),
    latSpan: Math.min(Math.max((north - south) * FIT_PADDING_FACTOR, minSpan), MAX_LAT_SPAN),
    lngSpan: Math.min(Math.max(width * FIT_PADDING_FACTOR, minSpan), MAX_LNG_SPAN),
  };
}

/**
 * The box to load pins for: `region` extended outwards to a grid whose cell is a power of two
 * degrees, so that small pans give the same box and reuse its cached response.
 */
export function getPaddedBounds({ lat, lng, latSpan, lngSpan }: Region): Bounds {
  const step = 2 ** Math.floor(Math.log2(lngSpan / 2));
  const roundDown = (degrees: number) => Math.floor(degrees / step) * step;
  const roundUp = (degrees: number) => Math.ceil(degrees / step) * step;
  // Mercator stretches the side nearer the pole, so the centre is not halfway in degrees.
  const south = Math.max(roundDown(lat - latSpan * 0.7), -90);
  const north = Math.min(roundUp(lat + latSpan * 0.7), 90);
  const west = roundDown(lng - lngSpan / 2);
  const east = roundUp(lng + lngSpan / 2);
  if (east - west >= 360) {
    return { west: -180, south, east: 180, north };
  }
  return {
    west: wrapLongitude(west),
    south,
    east: east === 180 ? east : wrapLongitude(east),
    north,
  };
}

/** The Web Mercator zoom level at which `region` fills a map `width` points wide. */
export function getZoom(region: Region, width: number): number {
  return Math.log2((360 * width) / (region.lngSpan * TILE_SIZE));
}
