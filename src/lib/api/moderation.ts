import { api } from './client';
import type { Schemas } from './types';

export type ActionRequest = Schemas['ActionRequest'];
export type ActionRecord = Schemas['ActionRecord'];
export type FlaggedTarget = Schemas['FlaggedTarget'];
export type PendingPark = Schemas['PendingPark'];

export const moderationApi = {
  countQueues: (signal?: AbortSignal) => api.get('/moderation/counts', { signal }),
  listPendingParks: (cursor?: string, signal?: AbortSignal) =>
    api.get('/moderation/parks', { query: { cursor }, signal }),
  listPendingEdits: (cursor?: string, signal?: AbortSignal) =>
    api.get('/moderation/edits', { query: { cursor }, signal }),
  listFlaggedTargets: (cursor?: string, signal?: AbortSignal) =>
    api.get('/moderation/flags', { query: { cursor }, signal }),
  listActions: (cursor?: string, signal?: AbortSignal) =>
    api.get('/moderation/actions', { query: { cursor }, signal }),
  performAction: (id: string, body: ActionRequest) =>
    api.put('/moderation/actions/{id}', { path: { id }, body }),
};
