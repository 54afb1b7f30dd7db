import type { QueryOf, Schemas } from '@/lib/api/types';
import { cacheParks, cacheViewedPark, forgetPark } from './parks/cache';
import { countParks, listCityFacets, listCountryFacets, listStateFacets } from './parks/facets';
import type { ParkFilters, ParkSource } from './parks/filters';
import { listPins } from './parks/pins';
import { getPark, listParks } from './parks/reads';

export { isStoreCursor } from './parks/paging';

export type ParkStore = ReturnType<typeof createParkStore>;

/** The parks on the device. Its reads take and return what the routes of the same names do. */
export function createParkStore(source: ParkSource) {
  const { database } = source;
  return {
    canOpenPacks: source.canOpenPacks,
    listParks: (query: QueryOf<'/parks', 'get'>) => listParks(source, query),
    countParks: (filters: ParkFilters) => countParks(source, filters),
    listPins: (query: QueryOf<'/parks/pins', 'get'>) => listPins(source, query),
    listCountryFacets: () => listCountryFacets(source),
    listStateFacets: (query: QueryOf<'/parks/facets/states', 'get'>) =>
      listStateFacets(source, query),
    listCityFacets: (query: QueryOf<'/parks/facets/cities', 'get'>) =>
      listCityFacets(source, query),
    getPark: (parkId: string) => getPark(source, parkId),
    cacheParks: (parks: Schemas['ParkSummary'][]) => cacheParks(database, parks),
    cacheViewedPark: (park: Schemas['ParkDetail']) => cacheViewedPark(database, park),
    forgetPark: (parkId: string) => forgetPark(database, parkId),
  };
}
