import moment from 'moment';
import { getTimestampMs, getWallClockTime } from './wallClock';

describe.each([
  ['2027-04-08T00:05', '-07:00', 'America/Los_Angeles'],
  ['2027-04-08T12:05', '+05:45', 'Asia/Kathmandu'],
  // Clocks change at 03:00 on the next day, which is still 3 April in UTC.
  ['2027-04-03T18:00', '+13:00', 'Pacific/Auckland'],
])('%s%s in %s', (time, offset, timeZone) => {
  const timestampMs = Date.parse(time + offset);

  test('is read from its timestamp', () => {
    expect(getWallClockTime(timestampMs, timeZone).format('YYYY-MM-DDTHH:mm')).toBe(time);
  });

  test('is converted to its timestamp', () => {
    expect(getTimestampMs(moment.utc(time), timeZone)).toBe(timestampMs);
  });
});
