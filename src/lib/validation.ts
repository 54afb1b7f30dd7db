import { string } from 'yup';
import { i18n } from '@/lib/i18n';

/** Counts Unicode code points, as the server does; `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A trimmed string of `min` to `max` code points, with messages in the rider's language. */
export function createTextSchema({ min = 0, max }: { min?: number; max: number }) {
  return string()
    .trim()
    .default('')
    .test(
      'min',
      () =>
        min === 1 ? i18n.t('validation.required') : i18n.t('validation.tooShort', { count: min }),
      (text) => countCharacters(text) >= min,
    )
    .test(
      'max',
      () => i18n.t('validation.tooLong', { count: max }),
      (text) => countCharacters(text) <= max,
    );
}
