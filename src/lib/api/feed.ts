import { api } from './client';
import type { Schemas } from './types';

export type FeedItem = Schemas['FeedItem'];
export type FeedPage = Schemas['FeedPage'];
export type FeedPark = Schemas['FeedPark'];
export type CheerState = Schemas['CheerState'];

export const feedApi = {
  listItems: (cursor: string | undefined, signal: AbortSignal) =>
    api.get('/feed', { query: { cursor }, signal }),
  listCheerers: (id: string, cursor: string | undefined, signal: AbortSignal) =>
    api.get('/feed/{id}/cheers', { path: { id }, query: { cursor }, signal }),
  addCheer: (id: string) => api.put('/feed/{id}/cheer', { path: { id } }),
  removeCheer: (id: string) => api.delete('/feed/{id}/cheer', { path: { id } }),
};
