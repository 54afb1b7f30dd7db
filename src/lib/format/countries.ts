import { i18n } from '@/lib/i18n';
import countries from '@/locales/en/countries.json';

type CountryCode = keyof typeof countries;

/** Every ISO 3166-1 alpha-2 code. */
export const COUNTRY_CODES: readonly string[] = Object.keys(countries);

const INFORMAL_NAMES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'EEUU', 'EUA'],
};

/** The other names under which riders search for a country: its English and informal ones. */
export function listCountryAliases(code: string): string[] {
  return [formatCountry(code, 'en'), ...(INFORMAL_NAMES[code] ?? [])];
}

/** The names come from a catalogue, because Hermes has no Intl.DisplayNames. */
export function formatCountry(code: string, language: string): string {
  return i18n.t(code as CountryCode, { ns: 'countries', lng: language });
}
