import { getCompassDirection, getDistanceMeters } from './distance';

const ORIGIN = { lat: 0, lng: 0 };

test('measures London to Paris as 344 km', () => {
  const distance = getDistanceMeters({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });

  expect(Math.round(distance / 1000)).toBe(344);
});

test('measures the short way across the antimeridian', () => {
  const distance = getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });

  expect(Math.round(distance / 1000)).toBe(111);
});

test.each([
  [1, 0, 'n'],
  [1, 1, 'ne'],
  [0, 1, 'e'],
  [-1, 1, 'se'],
  [-1, 0, 's'],
  [-1, -0.1, 's'],
  [-1, -1, 'sw'],
  [0, -1, 'w'],
  [1, -1, 'nw'],
  [1, -0.1, 'n'],
])('the direction from the origin to %d, %d is %s', (lat, lng, expectedDirection) => {
  expect(getCompassDirection(ORIGIN, { lat, lng })).toBe(expectedDirection);
});
