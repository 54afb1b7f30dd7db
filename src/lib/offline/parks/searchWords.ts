/** Mirrors the server's SQL functions `list_search_words` and `build_search_vector`. */

import { foldText } from '@/lib/format/foldText';

export const GENERIC_WORDS = ['skatepark', 'skate', 'park'];

const APOSTROPHES = /['`´ʼ‘’]/g;
const SEPARATORS =
  /[\s!-$&-/:-@[\]^{-\u00bf\u2000-\u206f\u3000-\u3004\u3008-\u301f\u30fb\uff01-\uff0f]+/g;
/** Three symbols, and the scripts that are written without spaces. */
const SINGLE_CHARACTER_WORDS = /[%_\\\u0e01-\u0e7f\u3040-\u9fff\uac00-\ud7a3]/g;

export function listSearchWords(text: string): string[] {
  return foldText(text)
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .replace(SINGLE_CHARACTER_WORDS, ' $& ')
    .split(' ')
    .filter(Boolean);
}

/** The words of `name` less the generic ones, and their concatenation ("saintdenis"). */
export function listIndexedWords(name: string): string[] {
  const words = listSearchWords(name).filter((word) => !GENERIC_WORDS.includes(word));
  return words.length > 1 ? [...words, words.join('')] : words;
}

/** `word` and each deletion of one letter. Two words a typo apart share a variant. */
export function listWordVariants(word: string): string[] {
  return [word, ...word.split('').map((_, index) => word.slice(0, index) + word.slice(index + 1))];
}
