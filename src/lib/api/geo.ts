import type { Coordinates } from '@/lib/geo/distance';
import { api } from './client';
import type { QueryOf, ResponseOf } from './types';

export type Address = ResponseOf<'/geo/reverse', 'get'>;
export type City = ResponseOf<'/geo/cities', 'get'>['items'][number];
export type State = ResponseOf<'/geo/states', 'get'>['items'][number];

export const geoApi = {
  listStates: (country: string, signal?: AbortSignal) =>
    api.get('/geo/states', { query: { country }, signal }),
  listCities: (query: QueryOf<'/geo/cities', 'get'>, signal?: AbortSignal) =>
    api.get('/geo/cities', { query, signal }),
  reverseGeocode: ({ lat, lng }: Coordinates, signal?: AbortSignal) =>
    api.get('/geo/reverse', { query: { lat, lng }, signal }),
};
