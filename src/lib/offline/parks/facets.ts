import type { QueryOf, Schemas } from '@/lib/api/types';
import { foldText } from '@/lib/format/foldText';
import {
  buildCondition,
  buildIsConfirmed,
  buildIsInScope,
  buildIsUnknown,
  type ParkFilters,
  type ParkSource,
} from './filters';
import { readPage } from './paging';
import type { ParkFacts } from './rows';

type Bounds = Schemas['Bounds'];

interface Group {
  /** Any one park of the group, for the names of its places. */
  park: ParkFacts;
  counts: { parkCount: number; bounds: Bounds };
}

export async function countParks(
  source: ParkSource,
  filters: ParkFilters,
): Promise<Schemas['ParkCount']> {
  const confirmed = buildIsConfirmed(filters);
  const unknown = buildIsUnknown(filters);
  const scope = await buildIsInScope(source, filters);
  const row = await source.database.getFirstAsync<Schemas['ParkCount']>(
    `SELECT count(*) FILTER (WHERE ${confirmed.sql}) AS count,
      count(*) FILTER (WHERE ${unknown.sql}) AS unknownCount FROM parks WHERE ${scope.sql}`,
    [...confirmed.params, ...unknown.params, ...scope.params],
  );
  return row ?? { count: 0, unknownCount: 0 };
}

export async function listCountryFacets(source: ParkSource): Promise<Schemas['CountryFacetList']> {
  const groups = await listGroups(source, {}, 'country', 'country');
  return { items: groups.map(({ park, counts }) => ({ country: park.country, ...counts })) };
}

export async function listStateFacets(
  source: ParkSource,
  { country, query }: QueryOf<'/parks/facets/states', 'get'>,
): Promise<Schemas['StateFacetList']> {
  const groups = await listGroups(source, { country }, 'state_id', 'state_id');
  const prefix = foldText(query ?? '');
  const items = groups
    .flatMap(({ park, counts }) =>
      park.state ? [{ ...park.state, country: park.country, ...counts }] : [],
    )
    .filter(({ name }) => foldText(name).startsWith(prefix));
  return { items: items.sort((a, b) => (foldText(a.name) < foldText(b.name) ? -1 : 1)) };
}

/** A city's own position is not stored, so the centre of its parks stands in for it. */
export function listCityFacets(
  source: ParkSource,
  query: QueryOf<'/parks/facets/cities', 'get'>,
): Promise<Schemas['CityFacetPage']> {
  return readPage(query, async (limit, offset) => {
    const order = `parkCount DESC, min(city_search_text), city_id LIMIT ${limit} OFFSET ${offset}`;
    const groups = await listGroups(source, query, 'city_id', order);
    return groups.flatMap(({ park: { city, state, country }, counts }) => {
      const { west, south, east, north } = counts.bounds;
      const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
      return city ? [{ ...city, state, country, ...center, ...counts }] : [];
    });
  });
}

async function listGroups(
  source: ParkSource,
  filters: ParkFilters,
  column: 'country' | 'state_id' | 'city_id',
  orderSql: string,
): Promise<Group[]> {
  const condition = await buildCondition(source, filters, 'city_search_text');
  const rows = await source.database.getAllAsync<Bounds & { facts: string; parkCount: number }>(
    `SELECT (SELECT facts FROM parks WHERE rowid = sample) AS facts, parkCount, west, south, east, north
      FROM (
        SELECT min(rowid) AS sample, count(*) AS parkCount,
          min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north
        FROM parks WHERE ${column} IS NOT NULL AND ${condition.sql}
        GROUP BY ${column} ORDER BY ${orderSql}
      )`,
    condition.params,
  );
  return rows.map(({ facts, parkCount, ...bounds }) => ({
    park: JSON.parse(facts),
    counts: { parkCount, bounds },
  }));
}
