import { i18n } from '@/lib/i18n';
import countries from '@/locales/en/countries.json';

type CountryCode = keyof typeof countries;

/** Every ISO 3166-1 alpha-2 code. */
export const COUNTRY_CODES: readonly string[] = Object.keys(countries);

/** The names come from a catalogue, because Hermes has no Intl.DisplayNames. */
export function formatCountry(code: string, language: string): string {
  return i18n.t(code as CountryCode, { ns: 'countries', lng: language });
}
