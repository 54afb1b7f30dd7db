// Hermes has Intl time zones, whereas moment would need the data of moment-timezone.
import moment, { type Moment } from 'moment';
import { formatInstant } from './dates';

/** What a clock in `timeZone` shows at `timestampMs`, to the minute, as a moment in UTC mode. */
export function getWallClockTime(timestampMs: number, timeZone: string | undefined): Moment {
  const date = formatInstant(timestampMs, 'numeric', 'en-US', timeZone);
  const time = formatInstant(timestampMs, 'time', 'en-US', timeZone);
  return moment.utc(`${date} ${time}`, 'M/D/YYYY h:mm A');
}

/** The inverse of `getWallClockTime`. */
export function getTimestampMs(wallClockTime: Moment, timeZone: string | undefined): number {
  const getOffsetMs = (timestampMs: number) =>
    getWallClockTime(timestampMs, timeZone).diff(timestampMs);
  const wallClockMs = wallClockTime.valueOf();
  // The offset at the estimate can differ from the first one on a day when clocks change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return wallClockMs - getOffsetMs(estimateMs);
}
