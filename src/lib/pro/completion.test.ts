import { getCompletionLevel, getCompletionPercent } from './completion';

test.each([
  { visitedCount: 0, percent: 0, level: 0 },
  { visitedCount: 1, percent: 1, level: 1 },
  { visitedCount: 100, percent: 10, level: 2 },
  { visitedCount: 999, percent: 99, level: 3 },
  { visitedCount: 1000, percent: 100, level: 3 },
])('$visitedCount of 1,000 parks is $percent percent, at level $level', (expected) => {
  const { visitedCount, percent, level } = expected;
  const state = { id: 'US-CA', name: 'California', parkCount: 1000, visitedCount };

  expect([getCompletionPercent(state), getCompletionLevel(state)]).toEqual([percent, level]);
});

test('a state with no parks is at level 0', () => {
  expect(getCompletionLevel(undefined)).toBe(0);
});
