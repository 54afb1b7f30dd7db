import { api } from './client';
import type { Schemas } from './types';

export type ParkReference = Schemas['ParkReference'];
export type Submission = Schemas['Submission'];
export type ParkEdit = Schemas['ParkEdit'];
export type ParkChanges = Schemas['ParkChanges'];
export type FlagTargetType = Schemas['FlagTargetType'];
export type FlagReason = Schemas['FlagReason'];

export const contributionsApi = {
  listParkPhotos: (id: string, cursor?: string, signal?: AbortSignal) =>
    api.get('/parks/{id}/photos', { path: { id }, query: { cursor }, signal }),
  submitPark: (body: Schemas['SubmissionRequest']) => api.post('/parks', { body }),
  listSubmissions: (cursor?: string, signal?: AbortSignal) =>
    api.get('/me/submissions', { query: { cursor }, signal }),
  suggestEdit: (id: string, body: Schemas['EditRequest']) =>
    api.post('/parks/{id}/edits', { path: { id }, body }),
  listOwnEdits: (cursor?: string, signal?: AbortSignal) =>
    api.get('/me/edits', { query: { cursor }, signal }),
  createFlag: (body: Schemas['FlagRequest']) => api.post('/flags', { body }),
};
