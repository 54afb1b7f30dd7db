import type { Units } from '@/lib/stores/settings';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

// Creating a formatter is slow on Hermes, and lists format a value for every row.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, locale: string, fractionDigits = 0): string {
  const key = `${locale}/${fractionDigits}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(key, format);
  return format.format(value);
}

/** One decimal below 10 and none above: "3.6 mi", "48 MB". */
function formatQuantity(value: number, unit: string, locale: string): string {
  return `${formatNumber(value, locale, value < 9.95 ? 1 : 0)} ${unit}`;
}

/** Short distances keep their exact value, so that 301 m never reads as the 300 m limit. */
export function formatDistance(meters: number, locale: string, units: Units): string {
  if (units === 'metric') {
    return meters < 999.5
      ? `${formatNumber(meters, locale)} m`
      : formatQuantity(meters / 1000, 'km', locale);
  }
  const miles = meters / METERS_PER_MILE;
  return miles < 0.25
    ? `${formatNumber(meters / METERS_PER_FOOT, locale)} ft`
    : formatQuantity(miles, 'mi', locale);
}

export function formatBytes(byteCount: number, locale: string): string {
  if (byteCount < 999_500) return `${formatNumber(Math.ceil(byteCount / 1000), locale)} KB`;
  return byteCount < 999_500_000
    ? formatQuantity(byteCount / 1e6, 'MB', locale)
    : formatQuantity(byteCount / 1e9, 'GB', locale);
}
