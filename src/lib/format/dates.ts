import moment from 'moment';
import { i18n } from '@/lib/i18n';
import { resolveTimeZone } from './timeZone';

const DATE_STYLES = {
  /** Apr 3 */
  short: { month: 'short', day: 'numeric' },
  /** Apr 3, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** 4/3/2027 */
  numeric: { year: 'numeric', month: 'numeric', day: 'numeric' },
  /** Saturday, April 3, 2027 */
  long: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  /** Sat, Apr 3 */
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** April 2027 */
  month: { year: 'numeric', month: 'long' },
  /** April */
  monthName: { month: 'long' },
  /** Apr */
  monthShort: { month: 'short' },
  /** Saturday */
  weekdayName: { weekday: 'long' },
  /** Sat */
  weekdayShort: { weekday: 'short' },
  /** S */
  weekdayNarrow: { weekday: 'narrow' },
  /** 4:30 PM */
  time: { hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Creating a formatter is slow on Hermes, and lists format a date for every row.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(
  instant: moment.MomentInput,
  style: DateStyle,
  locale: string,
  timeZone: string | undefined,
): string {
  const key = `${style}/${locale}/${timeZone}`;
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: resolveTimeZone(timeZone) });
  dateFormats.set(key, format);
  return format.format(moment(instant).toDate());
}

/** Formats a calendar date such as `2027-04-03`, which is the same in every time zone. */
export function formatLocalDate(localDate: string, style: DateStyle, locale: string): string {
  return formatInstant(moment.utc(localDate), style, locale, 'UTC');
}

/** "45 min", "1 h 20 min". Anything above zero counts as at least a minute. */
export function formatDuration(seconds: number, language: string): string {
  const totalMinutes = seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;
  const values = {
    hours: Math.floor(totalMinutes / 60),
    minutes: totalMinutes % 60,
    lng: language,
  };
  if (values.hours === 0) return i18n.t('duration.minutes', values);
  return i18n.t(values.minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', values);
}

/** "04:07", "1:04:07". */
export function formatTimer(seconds: number): string {
  const time = moment.utc(Math.max(0, seconds) * 1000);
  const hours = Math.floor(seconds / 3600);
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('mm:ss');
}

const RELATIVE_UNITS = ['years', 'months', 'weeks', 'days', 'hours', 'minutes'] as const;

/** "12 min ago". An instant in the future, as a slow device clock gives, is "just now". */
export function formatRelativeTime(instant: moment.MomentInput, language: string): string {
  for (const unit of RELATIVE_UNITS) {
    const count = moment().diff(instant, unit);
    if (count >= 1) return i18n.t(`relativeTime.${unit}`, { count, lng: language });
  }
  return i18n.t('relativeTime.now', { lng: language });
}
