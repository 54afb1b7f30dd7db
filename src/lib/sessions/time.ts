import moment from 'moment';
import { getDeviceTimeZone } from '@/lib/format/deviceLocale';
import { getWallClockTime } from '@/lib/format/wallClock';
import { getAutoCloseTimeMs } from './limits';

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

interface Span {
  startedAt: string;
  endedAt?: string | null;
}

/** The length of a session so far, or in total once it has ended. */
export function getDurationSeconds(span: Span, nowMs = Date.now()): number {
  const endMs = Math.min(span.endedAt ? Date.parse(span.endedAt) : nowMs, getAutoCloseTimeMs(span));
  return Math.max(0, Math.floor((endMs - Date.parse(span.startedAt)) / 1000));
}

/** The end time to record now. It is never before the start, even if the clock was set back. */
export function getEndTime({ startedAt }: Span): string {
  return new Date(Math.max(Date.now(), Date.parse(startedAt))).toISOString();
}

/** The calendar date of `instant` in `timeZone`, such as `2027-04-03`. */
export function getLocalDate(instant: string, timeZone: string): string {
  return getWallClockTime(Date.parse(instant), timeZone).format(LOCAL_DATE_FORMAT);
}

/** After a flight, `Date` and so `moment()` stay in the previous zone until Hermes restarts. */
export function getToday(): string {
  return getWallClockTime(Date.now(), getDeviceTimeZone()).format(LOCAL_DATE_FORMAT);
}

export function addDays(localDate: string, dayCount: number): string {
  return moment.utc(localDate).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

/** The seven dates of the week that contains `localDate`, from Monday. */
export function getWeekDates(localDate: string): string[] {
  const daysSinceMonday = moment.utc(localDate).isoWeekday() - 1;
  return Array.from({ length: 7 }, (_, index) => addDays(localDate, index - daysSinceMonday));
}
