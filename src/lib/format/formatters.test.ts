import { getLocales, type Locale } from 'expo-localization';
import { createFormatters } from './formatters';

const american = createFormatters('en', 'system');
const metric = createFormatters('en', 'metric');

function createFormattersInRegion(regionCode: string, measurementSystem: string | null) {
  const locales = [{ regionCode, measurementSystem }] as [Locale];
  jest.mocked(getLocales).mockReturnValueOnce(locales).mockReturnValueOnce(locales);
  return createFormatters('en', 'system');
}

test.each([
  [301, '301 m'],
  [999.6, '1.0 km'],
  [9960, '10 km'],
  [1_234_000, '1,234 km'],
])('%d m in metric units is %s', (meters, expected) => {
  expect(metric.formatDistance(meters)).toBe(expected);
});

test.each([
  [300, '984 ft'],
  [301, '988 ft'],
  [5794, '3.6 mi'],
])('%d m on an American phone is %s', (meters, expected) => {
  expect(american.formatDistance(meters)).toBe(expected);
});

test.each([
  ['GB', 'uk', 'imperial'],
  ['FR', 'metric', 'metric'],
  ['US', null, 'imperial'],
])('region %s with measurement system %s uses %s units', (region, system, expected) => {
  expect(createFormattersInRegion(region, system).units).toBe(expected);
});

test('a local date keeps its day west of Greenwich', () => {
  expect(american.formatLocalDate('2027-04-03')).toBe('Apr 3, 2027');
});

test('dates follow the region of the device', () => {
  expect(createFormattersInRegion('GB', 'uk').formatLocalDate('2027-04-03')).toBe('3 Apr 2027');
});

test('a time is shown in the given time zone', () => {
  expect(american.formatTime('2026-12-31T23:30:00Z', 'Europe/Paris')).toMatch(/^12:30\sAM$/);
});

test.each([
  [0, '0 min'],
  [10, '1 min'],
  [3590, '1 h'],
  [4800, '1 h 20 min'],
])('a duration of %d s is %s', (seconds, expected) => {
  expect(american.formatDuration(seconds)).toBe(expected);
});

test.each([
  [-3, '00:00'],
  [247, '04:07'],
  [3847, '1:04:07'],
])('the timer at %d s is %s', (seconds, expected) => {
  expect(american.formatTimer(seconds)).toBe(expected);
});

test.each([
  ['2027-05-15T20:03:00Z', 'just now'],
  ['2027-05-15T19:48:00Z', '12 min ago'],
  ['2027-05-14T19:00:00Z', '1 day ago'],
  ['2027-02-01T12:00:00Z', '3 months ago'],
])('%s is %s', (instant, expected) => {
  jest.useFakeTimers({ now: new Date('2027-05-15T20:00:00Z') });

  expect(american.formatRelativeTime(instant)).toBe(expected);
});

test.each([
  [200, '1 KB'],
  [48_200_000, '48 MB'],
  [1_500_000_000, '1.5 GB'],
])('%d bytes is %s', (byteCount, expected) => {
  expect(american.formatBytes(byteCount)).toBe(expected);
});

test('French counts storage in octets', () => {
  expect(createFormatters('fr', 'metric').formatBytes(48_200_000)).toBe('48 Mo');
});

test('a country is named from the catalogue', () => {
  expect(american.formatCountry('KR')).toBe('South Korea');
});
