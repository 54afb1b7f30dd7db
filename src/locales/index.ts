import { en } from './en';

/** Every language's catalogue, keyed by language and then by namespace. */
export const catalogues = { en };

export type Language = keyof typeof catalogues;

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English' };

export const LANGUAGES = Object.keys(catalogues) as Language[];
