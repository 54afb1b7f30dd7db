import { createRegion, fitRegion, getPaddedBounds } from './region';

describe('getPaddedBounds', () => {
  test('contains the whole region', () => {
    const { west, south, east, north } = getPaddedBounds(createRegion({ lat: 34, lng: -118 }, 0.2));

    expect(west).toBeLessThanOrEqual(-118.1);
    expect(east).toBeGreaterThanOrEqual(-117.9);
    expect(south).toBeLessThanOrEqual(33.9);
    expect(north).toBeGreaterThanOrEqual(34.1);
  });

  test('is unchanged by a small pan', () => {
    const before = getPaddedBounds(createRegion({ lat: 34, lng: -118 }, 0.2));
    const after = getPaddedBounds(createRegion({ lat: 34.001, lng: -118.001 }, 0.2));

    expect(after).toEqual(before);
  });

  test('has west greater than east across the antimeridian', () => {
    const bounds = getPaddedBounds(createRegion({ lat: -17, lng: 179 }, 8));

    expect(bounds).toMatchObject({ west: 172, east: -176 });
  });

  test('is the whole world for a region wider than it', () => {
    const bounds = getPaddedBounds({ lat: 0, lng: 40, latSpan: 170, lngSpan: 400 });

    expect(bounds).toEqual({ west: -180, south: -90, east: 180, north: 90 });
  });
});

describe('fitRegion', () => {
  test('centres a box that crosses the antimeridian on the Pacific', () => {
    const region = fitRegion({ west: 170, south: -20, east: -160, north: -10 }, 1);

    expect(region).toMatchObject({ lat: -15, lng: -175 });
  });

  test('gives a single point the minimum span', () => {
    const region = fitRegion({ west: 2, south: 41, east: 2, north: 41 }, 0.04);

    expect(region).toEqual({ lat: 41, lng: 2, latSpan: 0.04, lngSpan: 0.04 });
  });
});
