import { api } from './client';
import type { Schemas } from './types';

export type RiderSummary = Schemas['RiderSummary'];
export type RiderListItem = Schemas['RiderListItem'];
export type PublicProfile = Schemas['PublicProfile'];
export type Relationship = Schemas['Relationship'];
export type RequestDirection = Schemas['RequestDirection'];

type Cursor = string | undefined;

/** `id` is always the other rider's id. */
export const friendsApi = {
  searchRiders: (query: string, cursor: Cursor, signal: AbortSignal) =>
    api.get('/riders', { query: { query, cursor }, signal }),
  getProfile: (handle: string, signal: AbortSignal) =>
    api.get('/riders/{handle}', { path: { handle }, signal }),
  listFriends: (cursor: Cursor, signal: AbortSignal) =>
    api.get('/friends', { query: { cursor }, signal }),
  listRequests: (direction: RequestDirection, cursor: Cursor, signal: AbortSignal) =>
    api.get('/friend-requests', { query: { direction, cursor }, signal }),
  listBlockedRiders: (cursor: Cursor, signal: AbortSignal) =>
    api.get('/blocks', { query: { cursor }, signal }),
  listParkFriends: (parkId: string, signal: AbortSignal) =>
    api.get('/parks/{id}/friends', { path: { id: parkId }, signal }),

  sendRequest: (id: string) => api.put('/friend-requests/{id}', { path: { id } }),
  cancelRequest: (id: string) => api.delete('/friend-requests/{id}', { path: { id } }),
  acceptRequest: (id: string) => api.post('/friend-requests/{id}/accept', { path: { id } }),
  declineRequest: (id: string) => api.post('/friend-requests/{id}/decline', { path: { id } }),
  removeFriend: (id: string) => api.delete('/friends/{id}', { path: { id } }),
  blockRider: (id: string) => api.put('/blocks/{id}', { path: { id } }),
  unblockRider: (id: string) => api.delete('/blocks/{id}', { path: { id } }),
};
