import { getStreakStatus } from './streak';

const TODAY = '2027-04-10';

const createProgress = (lastSessionDate: string, freezesAvailable = 0) => ({
  currentStreak: 5,
  lastSessionDate,
  freezesAvailable,
});

test('a streak that reaches yesterday is at risk', () => {
  expect(getStreakStatus(createProgress('2027-04-09'), [], TODAY)).toMatchObject({
    length: 5,
    hint: 'atRisk',
  });
});

test('a missed day that a freeze can cover keeps the streak', () => {
  expect(getStreakStatus(createProgress('2027-04-08', 1), [], TODAY)).toMatchObject({
    length: 5,
    hint: 'needsFreeze',
  });
});

test('a cached streak is 0 once the missed days exceed the freezes', () => {
  expect(getStreakStatus(createProgress('2027-04-08'), [], TODAY)).toMatchObject({
    length: 0,
    hint: 'start',
  });
});

test('a session that waits to sync extends the streak', () => {
  expect(getStreakStatus(createProgress('2027-04-08'), ['2027-04-09'], TODAY)).toMatchObject({
    length: 6,
    hint: 'atRisk',
  });
});

test('queued sessions count once a date, in any order', () => {
  const queuedDates = [TODAY, '2027-04-09', TODAY];

  expect(getStreakStatus(createProgress('2027-04-08'), queuedDates, TODAY)).toMatchObject({
    length: 7,
    hint: 'queuedToday',
  });
});

test('a queued session on a date that the server has counted adds nothing', () => {
  expect(getStreakStatus(createProgress(TODAY), [TODAY], TODAY)).toMatchObject({
    length: 5,
    hint: 'riddenToday',
  });
});

test('a queued session spends a freeze on each missed day', () => {
  expect(getStreakStatus(createProgress('2027-04-08', 2), [TODAY], TODAY)).toMatchObject({
    length: 6,
    freezesAvailable: 1,
  });
});

test('a queued session after a gap that the freezes cannot cover restarts the streak', () => {
  expect(getStreakStatus(createProgress('2027-04-06', 2), [TODAY], TODAY)).toMatchObject({
    length: 1,
    freezesAvailable: 2,
  });
});

test('a first session that waits to sync starts a streak', () => {
  const progress = { currentStreak: 0, lastSessionDate: null, freezesAvailable: 0 };

  expect(getStreakStatus(progress, [TODAY], TODAY).length).toBe(1);
});
