/** Mirrors the server's `search/terms.py`. A test keeps aliases.json equal to the server's. */

import aliasesByStoredName from './aliases.json';
import { GENERIC_WORDS, listSearchWords } from './searchWords';

/** "Skatepark de Lyon" must find "Lyon Skatepark". */
const CONNECTING_WORDS = ['da', 'de', 'del', 'di', 'do', 'du', 'in', 'of', 'the'];
const MAX_WORD_COUNT = 8;

export interface SearchTerm {
  /** One word, or the words of an alias. */
  words: string[];
  /** The names that an alias stands for. */
  storedNames: string[];
}

/** Longest first. */
const ALIASES = Object.entries(aliasesByStoredName)
  .flatMap(([storedName, aliases]) =>
    aliases.map((alias) => ({ words: listWords(alias), storedName })),
  )
  .sort((first, second) => second.words.length - first.words.length);

export function listSearchTerms(typedText: string): SearchTerm[] {
  return groupWords(listWords(typedText));
}

function groupWords(words: string[]): SearchTerm[] {
  if (words.length === 0) return [];
  const matches = ALIASES.filter((alias) =>
    alias.words.every((word, index) => word === words[index]),
  );
  const length = matches[0]?.words.length ?? 1;
  const storedNames = matches
    .filter((alias) => alias.words.length === length)
    .map(({ storedName }) => storedName);
  return [{ words: words.slice(0, length), storedNames }, ...groupWords(words.slice(length))];
}

/** What follows a comma, as in "Portland, OR", is a state or country, which is not indexed. */
function listWords(text: string): string[] {
  const name = /[^, ][^,]*/.exec(text)?.[0] ?? '';
  const words = listSearchWords(name).slice(0, MAX_WORD_COUNT);
  return words.filter((word, index) => !isIgnored(word, index, words));
}

/** A word may still be being typed: "de" may become "Denver", and a later "ska" "skate". */
function isIgnored(word: string, index: number, words: string[]): boolean {
  if (CONNECTING_WORDS.includes(word)) return index < words.length - 1;
  if (index === 0) return GENERIC_WORDS.includes(word);
  return GENERIC_WORDS.some((genericWord) => genericWord.startsWith(word));
}
