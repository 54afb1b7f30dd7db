import { findStateId } from './stateShapes';

const SHAPES = [
  // A 100-unit square with a hole from 40 to 60, which the enclave fills.
  { id: 'square', name: 'Square', path: 'M0 0l100 0 0 100-100 0zM40 40l20 0 0 20-20 0z' },
  { id: 'enclave', name: 'Enclave', path: 'M60 60l-20 0 0-20 20 0z' },
  { id: 'island', name: 'Island', path: 'M300 300l2 0 0 2z' },
];

test.each([
  { x: 10, y: 90, expectedId: 'square' },
  { x: 50, y: 50, expectedId: 'enclave' },
  { x: 310, y: 290, expectedId: 'island' },
  { x: 200, y: 200, expectedId: undefined },
])('a touch at $x, $y finds $expectedId', ({ x, y, expectedId }) => {
  expect(findStateId(SHAPES, { x, y }, 30)).toBe(expectedId);
});
