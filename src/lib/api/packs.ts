import { api } from './client';
import type { Schemas } from './types';

export type PackSummary = Schemas['PackSummary'];
export type PackManifest = Schemas['PackManifest'];
export type PackPart = Schemas['PackPart'];

const PART_TIMEOUT_MS = 60_000;

export const packsApi = {
  listPacks: (signal?: AbortSignal) => api.get('/offline-packs', { signal }),
  getManifest: (country: string, signal?: AbortSignal) =>
    api.get('/offline-packs/{country}', { path: { country }, signal }),
  getPart: (country: string, checksum: string, signal?: AbortSignal) =>
    api.get('/offline-packs/{country}/parts/{checksum}', {
      path: { country, checksum },
      responseType: 'arraybuffer',
      timeoutMs: PART_TIMEOUT_MS,
      signal,
    }),
  getParkMarks: (signal?: AbortSignal) => api.get('/park-marks', { signal }),
};
