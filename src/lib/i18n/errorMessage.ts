import { ApiError } from '@/lib/api/ApiError';
import { BillingError } from '@/lib/billing/billing';
import { LocationError } from '@/lib/device/location';
import { getFormatters } from '@/lib/format/formatters';
import { PackError } from '@/lib/offline/packs/PackError';
import { getSettings } from '@/lib/stores/settings';
import { catalogues } from '@/locales';
import { i18n } from './index';

const NAMESPACES = Object.keys(catalogues.en) as (keyof typeof catalogues.en)[];

const getCurrentFormatters = () => getFormatters(i18n.language, getSettings().units);

// A catalogue names these after a value: {{distanceMeters, distance}}.
i18n.services.formatter?.add('bytes', (bytes) => getCurrentFormatters().formatBytes(bytes));
i18n.services.formatter?.add('distance', (meters) => getCurrentFormatters().formatDistance(meters));
i18n.services.formatter?.add('duration', (seconds) =>
  getCurrentFormatters().formatDuration(seconds),
);

/** Words an error code from the `errors` key of whichever namespace has it. */
export function translateErrorCode(code: string, params: Record<string, unknown> = {}): string {
  return i18n.t(`errors.${code}`, {
    ns: NAMESPACES,
    count: typeof params.count === 'number' ? params.count : undefined,
    replace: params,
    defaultValue: i18n.t('errors.unknown'),
  });
}

/** Words any thrown value for the rider. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return translateErrorCode(error.code, error.params);
  if (error instanceof LocationError) return translateErrorCode(`location_${error.code}`);
  if (error instanceof BillingError) return translateErrorCode(error.code);
  if (error instanceof PackError) {
    return translateErrorCode(error.code, { missingBytes: error.missingBytes });
  }
  return translateErrorCode('unknown');
}
