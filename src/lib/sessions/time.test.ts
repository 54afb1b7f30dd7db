import { setDeviceTimeZone } from '@dev/testing/deviceTimeZone';
import { getDurationSeconds, getEndTime, getLocalDate, getToday, getWeekDates } from './time';

test.each([
  ['2026-12-31T23:30:00Z', 'Europe/Paris', '2027-01-01'],
  ['2027-04-04T05:00:00Z', 'America/Los_Angeles', '2027-04-03'],
  ['2027-03-02T12:00:00Z', 'Pacific/Auckland', '2027-03-03'],
])('%s in %s is on %s', (instant, timeZone, expected) => {
  expect(getLocalDate(instant, timeZone)).toBe(expected);
});

test("a zone that the phone lacks gives the date in the phone's own zone", () => {
  expect(getLocalDate('2027-04-04T05:00:00Z', 'Europe/Unknown')).toBe('2027-04-03');
});

test("today follows the phone's zone after a flight", () => {
  jest.useFakeTimers({ now: Date.parse('2027-04-04T05:00:00Z') });

  setDeviceTimeZone('Asia/Tokyo');

  expect(getToday()).toBe('2027-04-04');
});

test('a week runs from Monday to Sunday across a new year', () => {
  const dates = getWeekDates('2027-01-03');

  expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

test('a duration stops at 6 hours', () => {
  const span = { startedAt: '2027-04-03T10:00:00Z', endedAt: '2027-04-03T19:00:00Z' };

  expect(getDurationSeconds(span)).toBe(6 * 60 * 60);
});

test('an end is not before the start when the clock was set back', () => {
  const startedAt = new Date(Date.now() + 60_000).toISOString();

  expect(getEndTime({ startedAt })).toBe(startedAt);
});
