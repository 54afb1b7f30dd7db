import type { MomentInput } from 'moment';
import type { Settings } from '@/lib/stores/settings';
import { formatCountry } from './countries';
import {
  type DateStyle,
  formatDuration,
  formatInstant,
  formatLocalDate,
  formatRelativeTime,
  formatTimer,
} from './dates';
import { getDeviceTimeZone, resolveLocale, resolveUnits } from './deviceLocale';
import { formatBytes, formatDistance, formatNumber } from './numbers';
import { formatOpeningHours } from './openingHours';

/** Binds the formatting functions to a language, the device's region and the units setting. */
export function createFormatters(language: string, unitsSetting: Settings['units']) {
  const locale = resolveLocale(language);
  const units = resolveUnits(unitsSetting);
  return {
    locale,
    units,
    formatBytes: (byteCount: number) => formatBytes(byteCount, locale, language),
    formatCountry: (code: string) => formatCountry(code, language),
    formatDate: (instant: MomentInput, style: DateStyle = 'medium', timeZone?: string) =>
      formatInstant(instant, style, locale, timeZone ?? getDeviceTimeZone()),
    formatDistance: (meters: number) => formatDistance(meters, locale, units),
    formatDuration: (seconds: number) => formatDuration(seconds, language),
    formatLocalDate: (localDate: string, style: DateStyle = 'medium') =>
      formatLocalDate(localDate, style, locale),
    formatNumber: (value: number, fractionDigits?: number) =>
      formatNumber(value, locale, fractionDigits),
    formatOpeningHours: (note: string) => formatOpeningHours(note, locale, language),
    formatRelativeTime: (instant: MomentInput) => formatRelativeTime(instant, language),
    formatTime: (instant: MomentInput, timeZone?: string) =>
      formatInstant(instant, 'time', locale, timeZone ?? getDeviceTimeZone()),
    formatTimer,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

// Reading the device's locale is a native call, and every row of a list asks for formatters.
const formattersBySettings = new Map<string, Formatters>();

export function getFormatters(language: string, unitsSetting: Settings['units']): Formatters {
  const key = `${language}/${unitsSetting}`;
  const formatters = formattersBySettings.get(key) ?? createFormatters(language, unitsSetting);
  formattersBySettings.set(key, formatters);
  return formatters;
}
