import { api } from './client';
import type { Schemas } from './types';

export type Badge = Schemas['BadgeDef'];
export type BadgeStatus = Schemas['BadgeStatus'];
export type BadgeComparison = Schemas['BadgeComparison'];

export const MAX_PINNED_BADGES = 3;

export const badgesApi = {
  getCollection: (signal?: AbortSignal) => api.get('/badges', { signal }),
  getComparison: (handle: string, signal?: AbortSignal) =>
    api.get('/badges/comparison/{handle}', { path: { handle }, signal }),
  setPins: (badgeIds: string[]) => api.put('/badges/pins', { body: { badgeIds } }),
};
