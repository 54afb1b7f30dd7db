import type { Database } from '@/lib/device/database';
import { listSearchTerms } from './searchTerms';
import { listSearchWords, listWordVariants } from './searchWords';
import { type Clause, createClause, joinWithAnd, joinWithOr } from './sql';

const MIN_CORRECTABLE_LENGTH = 4;

export type SearchColumn = 'search_text' | 'city_search_text';

/**
 * Every term must begin a word of `column`. An alias also stands for its stored names, and any other
 * term that begins no stored word for the words one typo away from it.
 */
export async function buildSearchClause(
  database: Database,
  typedText: string,
  column: SearchColumn,
): Promise<Clause> {
  if (listSearchWords(typedText).length === 0) {
    return createClause('0');
  }
  const buildContainsAll = (needles: string[]) =>
    joinWithAnd(needles.map((needle) => createClause(`instr(${column}, ?)`, needle)));

  const clauses = listSearchTerms(typedText).map(async ({ words, storedNames }) => {
    const names =
      storedNames.length > 0 ? storedNames : await listCorrections(database, words.join(' '));
    return joinWithOr([
      buildContainsAll(words.map((word) => ` ${word}`)),
      ...names.map((name) => buildContainsAll(name.split(' ').map((word) => ` ${word} `))),
    ]);
  });
  return joinWithAnd(await Promise.all(clauses));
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
