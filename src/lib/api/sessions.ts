import { api } from './client';
import type { QueryOf, Schemas } from './types';

export type RideSession = Schemas['RideSession'];
export type SessionPark = Schemas['SessionPark'];
export type SessionSummary = Schemas['SessionSummary'];
export type SessionEdit = Schemas['EditSessionRequest'];
export type MonthTotal = Schemas['MonthTotal'];
export type LogQuery = QueryOf<'/sessions', 'get'>;

/** What the rider records about a session, with every field present. */
export type SessionDetails = {
  [Field in Exclude<keyof SessionEdit, 'endedAt'>]-?: NonNullable<SessionEdit[Field]>;
};

export const sessionsApi = {
  listSessions: (query: LogQuery, signal?: AbortSignal) => api.get('/sessions', { query, signal }),
  listParks: (signal?: AbortSignal) => api.get('/sessions/parks', { signal }),
  listTricks: (signal?: AbortSignal) => api.get('/sessions/tricks', { signal }),
  getCalendar: (signal?: AbortSignal) => api.get('/sessions/calendar', { signal }),
  getActiveSession: () => api.get('/sessions/active'),
  getSession: (id: string, signal?: AbortSignal) =>
    api.get('/sessions/{id}', { path: { id }, signal }),
  getSummary: (id: string, signal?: AbortSignal) =>
    api.get('/sessions/{id}/summary', { path: { id }, signal }),
  previewDeletion: (id: string, signal?: AbortSignal) =>
    api.get('/sessions/{id}/deletion-preview', { path: { id }, signal }),
  editSession: (id: string, body: SessionEdit, { retry = true } = {}) =>
    api.patch('/sessions/{id}', { path: { id }, body, retry }),
  deleteSession: (id: string, { retry = true } = {}) =>
    api.delete('/sessions/{id}', { path: { id }, retry }),
  // Only the outbox sends these two, and it has its own backoff.
  checkIn: (id: string, body: Schemas['CheckInRequest']) =>
    api.put('/sessions/{id}', { path: { id }, body, retry: false }),
  endSession: (id: string, body: Schemas['EndSessionRequest']) =>
    api.post('/sessions/{id}/end', { path: { id }, body, retry: false }),
};
