import { i18n } from '@/lib/i18n';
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

/** One decimal below 10 and none above: "3.6", "48". */
function formatQuantity(value: number, locale: string): string {
  return formatNumber(value, locale, value < 9.95 ? 1 : 0);
}

/** Short distances keep their exact value, so that 301 m never reads as the 300 m limit. */
export function formatDistance(meters: number, locale: string, units: Units): string {
  if (units === 'metric') {
    return meters < 999.5
      ? `${formatNumber(meters, locale)} m`
      : `${formatQuantity(meters / 1000, locale)} km`;
  }
  const miles = meters / METERS_PER_MILE;
  return miles < 0.25
    ? `${formatNumber(meters / METERS_PER_FOOT, locale)} ft`
    : `${formatQuantity(miles, locale)} mi`;
}

export function formatBytes(byteCount: number, locale: string, lng: string): string {
  if (byteCount < 999_500) {
    return i18n.t('bytes.kilobytes', {
      value: formatNumber(Math.ceil(byteCount / 1000), locale),
      lng,
    });
  }
  return byteCount < 999_500_000
    ? i18n.t('bytes.megabytes', { value: formatQuantity(byteCount / 1e6, locale), lng })
    : i18n.t('bytes.gigabytes', { value: formatQuantity(byteCount / 1e9, locale), lng });
}
