import { getStreakStatus } from './streak';

const TODAY = '2027-04-10';

const createProgress = (lastSessionDate: string, freezesAvailable = 0) => ({
  currentStreak: 5,
  lastSessionDate,
  freezesAvailable,
});

test('a streak that reaches yesterday is at risk', () => {
  expect(getStreakStatus(createProgress('2027-04-09'), [], TODAY)).toEqual({
    length: 5,
    hint: 'atRisk',
  });
});

test('a missed day that a freeze can cover keeps the streak', () => {
  expect(getStreakStatus(createProgress('2027-04-08', 1), [], TODAY)).toEqual({
    length: 5,
    hint: 'needsFreeze',
  });
});

test('a cached streak is 0 once the missed days exceed the freezes', () => {
  expect(getStreakStatus(createProgress('2027-04-08'), [], TODAY)).toEqual({
    length: 0,
    hint: 'start',
  });
});

test('a session that waits to sync is not a missed day', () => {
  expect(getStreakStatus(createProgress('2027-04-08'), ['2027-04-09'], TODAY)).toEqual({
    length: 5,
    hint: 'atRisk',
  });
});
