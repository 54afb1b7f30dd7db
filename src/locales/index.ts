import { en } from './en';

/** Every language's catalogue, keyed by language and then by namespace. */
export const catalogues = { en };
