import { api } from './client';
import type { Schemas } from './types';

export type AdvancedStats = Schemas['AdvancedStats'];
export type FreezeStatus = Schemas['FreezeStatus'];
export type StateCompletion = Schemas['StateCompletion'];
export type StateMap = Schemas['StateMap'];
export type YearInReview = Schemas['YearInReview'];

export const statsApi = {
  getBasicStats: (signal?: AbortSignal) => api.get('/stats', { signal }),
  getAdvancedStats: (signal?: AbortSignal) => api.get('/stats/advanced', { signal }),
  getFreezeStatus: (signal?: AbortSignal) => api.get('/stats/freezes', { signal }),
  getCountryCompletion: (country: string, signal?: AbortSignal) =>
    api.get('/stats/countries/{country}', { path: { country }, signal }),
  getStateMap: (country: string, signal?: AbortSignal) =>
    api.get('/stats/countries/{country}/map', { path: { country }, signal }),
  getYearInReview: (year: number | undefined, signal?: AbortSignal) =>
    api.get('/stats/year-in-review', { query: { year }, signal }),
};
