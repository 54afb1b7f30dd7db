/** Zones that some phones lack, each with its former name or an older zone with its offsets. */
const FALLBACK_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
};

const resolvedNames = new Map<string, string | undefined>();

function isSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * A name for `timeZone` that Intl accepts, or undefined for the device's own zone. Hermes reads the
 * system's list of zones, and throws a RangeError for any other name.
 */
export function resolveTimeZone(timeZone: string | undefined): string | undefined {
  if (timeZone === undefined) return undefined;
  if (!resolvedNames.has(timeZone)) {
    resolvedNames.set(timeZone, [timeZone, FALLBACK_NAMES[timeZone] ?? timeZone].find(isSupported));
  }
  return resolvedNames.get(timeZone);
}
