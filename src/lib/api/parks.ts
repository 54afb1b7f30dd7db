import { api } from './client';
import type { QueryOf, Schemas } from './types';

export type Park = Schemas['ParkSummary'];
export type ParkDetail = Schemas['ParkDetail'];
export type ParkPin = Schemas['ParkPin'];
export type CityFacet = Schemas['CityFacet'];
export type ParkFilterQuery = QueryOf<'/parks/count', 'get'>;

export const parksApi = {
  listParks: (query: QueryOf<'/parks', 'get'>, signal?: AbortSignal, timeoutMs?: number) =>
    api.get('/parks', { query, signal, timeoutMs }),
  countParks: (query: ParkFilterQuery, signal?: AbortSignal, timeoutMs?: number) =>
    api.get('/parks/count', { query, signal, timeoutMs }),
  listPins: (query: QueryOf<'/parks/pins', 'get'>, signal?: AbortSignal, timeoutMs?: number) =>
    api.get('/parks/pins', { query, signal, timeoutMs }),
  listCountryFacets: (signal?: AbortSignal, timeoutMs?: number) =>
    api.get('/parks/facets/countries', { signal, timeoutMs }),
  listStateFacets: (
    query: QueryOf<'/parks/facets/states', 'get'>,
    signal?: AbortSignal,
    timeoutMs?: number,
  ) => api.get('/parks/facets/states', { query, signal, timeoutMs }),
  listCityFacets: (
    query: QueryOf<'/parks/facets/cities', 'get'>,
    signal?: AbortSignal,
    timeoutMs?: number,
  ) => api.get('/parks/facets/cities', { query, signal, timeoutMs }),
  getPark: (parkId: string, signal?: AbortSignal, timeoutMs?: number) =>
    api.get('/parks/{id}', { path: { id: parkId }, signal, timeoutMs }),
  listSavedParks: (cursor: string | undefined, signal?: AbortSignal) =>
    api.get('/saved-parks', { query: { cursor }, signal }),
  savePark: (parkId: string) => api.put('/saved-parks/{id}', { path: { id: parkId } }),
  unsavePark: (parkId: string) => api.delete('/saved-parks/{id}', { path: { id: parkId } }),
};
