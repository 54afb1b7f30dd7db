import { clusterPins } from './clusterPins';

const park = { lat: 34, lng: -118, parkCount: 1, parkId: 'a', name: 'A', visited: true };
const cell = { lat: 34.01, lng: -118, parkCount: 7, parkId: null, name: null, visited: false };

test('sums the park counts of overlapping pins', () => {
  expect(clusterPins([park, cell], 8)).toMatchObject([{ parkCount: 8, parkId: null }]);
});

test('keeps pins that do not overlap', () => {
  expect(clusterPins([park, cell], 15)).toEqual([park, cell]);
});

test('keeps pins on both sides of the antimeridian', () => {
  const pins = [
    { ...park, lng: 178 },
    { ...cell, lng: -172 },
  ];

  expect(clusterPins(pins, 6)).toHaveLength(2);
});

test('separates pins at a fractional zoom', () => {
  expect(clusterPins([park, cell], 12)).toHaveLength(1);
  expect(clusterPins([park, cell], 12.5)).toHaveLength(2);
});
