import type { QueryOf } from '@/lib/api/types';
import type { Database } from '@/lib/device/database';
import { buildSearchClause, type SearchColumn } from './search';
import { type Clause, createClause, joinWithAnd, joinWithOr } from './sql';

export type ParkFilters = QueryOf<'/parks/count', 'get'>;
export type MarkKind = 'visited' | 'friends_visited' | 'saved';

/** The stored parks that the rider may read: without Pro, only the cached ones. */
export interface ParkSource {
  database: Database;
  canOpenPacks: boolean;
}

interface AttributeTest {
  isMatch: Clause;
  isUnknown: Clause;
}

export function buildIsReadableSql({ canOpenPacks }: ParkSource): string {
  return canOpenPacks ? '1' : 'cached_at IS NOT NULL';
}

export function buildHasMarkSql(kind: MarkKind): string {
  return `id IN (SELECT park_id FROM park_marks WHERE kind = '${kind}')`;
}

export async function buildCondition(
  source: ParkSource,
  filters: ParkFilters,
  searchColumn?: SearchColumn,
): Promise<Clause> {
  return joinWithAnd([
    await buildIsInScope(source, filters, searchColumn),
    filters.unknownOnly ? buildIsUnknown(filters) : buildIsConfirmed(filters),
  ]);
}

/** The filters that have no unknown value: place, search and visits. */
export async function buildIsInScope(
  source: ParkSource,
  { country, stateId, cityId, notVisited, friendsVisited, query }: ParkFilters,
  searchColumn: SearchColumn = 'search_text',
): Promise<Clause> {
  const clauses = [createClause(`status = 'approved' AND ${buildIsReadableSql(source)}`)];
  if (country) clauses.push(createClause('country = ?', country));
  if (stateId) clauses.push(createClause('state_id = ?', stateId));
  if (cityId) clauses.push(createClause('city_id = ?', cityId));
  if (notVisited) clauses.push(createClause(`NOT ${buildHasMarkSql('visited')}`));
  if (friendsVisited) clauses.push(createClause(buildHasMarkSql('friends_visited')));
  if (query?.trim()) clauses.push(await buildSearchClause(source.database, query, searchColumn));
  return joinWithAnd(clauses);
}

export function buildIsConfirmed(filters: ParkFilters): Clause {
  return joinWithAnd(listAttributeTests(filters).map(({ isMatch }) => isMatch));
}

/** No filtered value contradicts the filter, and at least one is unknown. */
export function buildIsUnknown(filters: ParkFilters): Clause {
  const tests = listAttributeTests(filters);
  return joinWithAnd([
    joinWithOr(tests.map(({ isUnknown }) => isUnknown)),
    ...tests.map(({ isMatch, isUnknown }) => joinWithOr([isMatch, isUnknown])),
  ]);
}

function listAttributeTests(filters: ParkFilters): AttributeTest[] {
  const tests: AttributeTest[] = [];
  const addTest = (column: string, isMatch: Clause) =>
    tests.push({ isMatch, isUnknown: createClause(`${column} IS NULL`) });

  if (filters.surface?.length) {
    const matches = filters.surface.map((surface) => createClause('surface = ?', surface));
    addTest('surface', joinWithOr(matches));
  }
  for (const feature of filters.features ?? []) {
    addTest('features', createClause('instr(features, ?)', ` ${feature} `));
  }
  if (filters.freeAdmission) addTest('admission', createClause("admission = 'free'"));
  if (filters.kidFriendly) addTest('kid_friendly', createClause('kid_friendly = 1'));
  if (filters.indoor) addTest('indoor', createClause('indoor = 1'));
  if (filters.lit) addTest('lit', createClause('lit = 1'));
  return tests;
}
