import type { Database } from '@/lib/device/database';
import { GENERIC_WORDS, listSearchWords, listWordVariants } from './searchWords';
import { type Clause, createClause, joinWithAnd, joinWithOr } from './sql';

const MAX_TERM_COUNT = 8;
const MIN_CORRECTABLE_LENGTH = 4;

export type SearchColumn = 'search_text' | 'city_search_text';

/**
 * Every term must begin a word of `column`. A term that begins no stored word stands for the words
 * one typo away from it.
 */
export async function buildSearchClause(
  database: Database,
  typedText: string,
  column: SearchColumn,
): Promise<Clause> {
  const words = listSearchWords(typedText).slice(0, MAX_TERM_COUNT);
  if (words.length === 0) {
    return createClause('0');
  }
  const terms = words.filter((word, index) => !isGeneric(word, index));
  const clauses = terms.map(async (term) => {
    const corrections = await listCorrections(database, term);
    const needles = [` ${term}`, ...corrections.map((word) => ` ${word} `)];
    return joinWithOr(needles.map((needle) => createClause(`instr(${column}, ?)`, needle)));
  });
  return joinWithAnd(await Promise.all(clauses));
}

/** After the first term, a generic word also counts while it is still being typed. */
function isGeneric(term: string, index: number): boolean {
  return GENERIC_WORDS.some((word) => word === term || (index > 0 && word.startsWith(term)));
}

async function listCorrections(database: Database, term: string): Promise<string[]> {
  if (term.length < MIN_CORRECTABLE_LENGTH || (await beginsStoredWord(database, term))) {
    return [];
  }
  // One typo keeps the length within one letter, and spares one of the first two letters.
  const candidates = await database.getAllAsync<{ word: string }>(
    `SELECT word FROM park_words WHERE abs(length(word) - length(?1)) <= 1
      AND (instr(substr(?1, 1, 2), substr(word, 1, 1)) OR instr(substr(?1, 1, 2), substr(word, 2, 1)))`,
    [term],
  );
  const variants = new Set(listWordVariants(term));
  return candidates
    .map(({ word }) => word)
    .filter((word) => listWordVariants(word).some((variant) => variants.has(variant)));
}

async function beginsStoredWord(database: Database, term: string): Promise<boolean> {
  const next = await database.getFirstAsync<{ word: string }>(
    'SELECT word FROM park_words WHERE word >= ? ORDER BY word LIMIT 1',
    [term],
  );
  return next?.word.startsWith(term) ?? false;
}
