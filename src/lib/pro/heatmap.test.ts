import { CELL_STEP, findNearestDay, layOutDays } from './heatmap';

const SUNDAY = 0;
const MONDAY = 1;

test.each([
  [SUNDAY, { column: 1, row: 0 }],
  [MONDAY, { column: 0, row: 6 }],
])('a week that starts on day %i puts a Sunday at %j', (firstWeekday, { column, row }) => {
  const [, sunday] = layOutDays('2027-04-03', [0, 1], firstWeekday);

  expect(sunday).toMatchObject({ date: '2027-04-04', x: column * CELL_STEP, y: row * CELL_STEP });
});

test('dates run through a leap day and a daylight saving change without a gap', () => {
  const days = layOutDays('2028-02-28', Array(15).fill(0), SUNDAY);

  expect([days[1]?.date, days[14]?.date]).toEqual(['2028-02-29', '2028-03-13']);
});

test.each([
  { counts: [0, 1], levels: [0, 3] },
  { counts: [0, 1, 2], levels: [0, 2, 3] },
  { counts: [0, 1, 2, 3, 9], levels: [0, 1, 2, 3, 3] },
])('counts $counts get levels $levels', ({ counts, levels }) => {
  expect(layOutDays('2027-04-04', counts, SUNDAY).map((day) => day.level)).toEqual(levels);
});

test('a touch between cells finds the nearest', () => {
  const days = layOutDays('2027-04-04', [1, 1, 1], SUNDAY);

  expect(findNearestDay(days, { x: 20, y: CELL_STEP + 5 }, 22)?.date).toBe('2027-04-05');
});

test('a touch far from every cell finds none', () => {
  const days = layOutDays('2027-04-04', [1], SUNDAY);

  expect(findNearestDay(days, { x: 60, y: 7 }, 22)).toBeUndefined();
});
