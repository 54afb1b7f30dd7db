import { getCalendars, getLocales } from 'expo-localization';
import type { Settings, Units } from '@/lib/stores/settings';
import { LANGUAGES, type Language } from '@/locales';

function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** The first of the device's preferred languages that has a catalogue, or English. */
export function resolveLanguage(setting: Settings['language']): Language {
  if (setting !== 'system') return setting;
  const matches = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => getLanguageCode(language) === languageCode),
  );
  return matches[0] ?? 'en';
}

/** Britain is metric except for distances on the road. */
export function resolveUnits(setting: Settings['units']): Units {
  if (setting !== 'system') return setting;
  const { measurementSystem, regionCode } = getLocales()[0];
  const usesMiles = measurementSystem
    ? measurementSystem !== 'metric'
    : regionCode === 'US' || regionCode === 'GB';
  return usesMiles ? 'imperial' : 'metric';
}

/** The app's language with the device's region, so that English in Britain gives "3 Apr". */
export function resolveLocale(language: string): string {
  const { regionCode } = getLocales()[0];
  return regionCode ? `${getLanguageCode(language)}-${regionCode}` : language;
}

export function getDeviceTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}
