import type { RideSession, SessionEdit, SessionSummary } from '@/lib/api/sessions';
import type { Schemas } from '@/lib/api/types';
import { createPage, type MemoryApi, MemoryApiError } from './core';
import { createPark } from './parks';

export function createSession(overrides: Partial<RideSession> = {}): RideSession {
  const { id, name, features, timeZone, coverPhotoId } = createPark();
  return {
    id: '00000000-0000-4000-8000-0000000000b1',
    park: { id, name, features, timeZone, coverPhotoId },
    state: 'completed',
    startedAt: '2026-04-03T23:00:00Z',
    endedAt: '2026-04-04T00:30:00Z',
    localDate: '2026-04-03',
    isAutoClosed: false,
    notes: null,
    trickTags: [],
    photoIds: [],
    isPrivate: false,
    sharesPhotosWithPark: false,
    ...overrides,
  };
}

export interface SessionRecords {
  sessions: RideSession[];
  /** Returned in every summary. */
  outcome: Omit<SessionSummary, 'session'>;
  months: Schemas['MonthTotal'][];
  olderSessionCount: number;
  tricks: Schemas['TrickHistory'][];
  calendar: Pick<Schemas['StreakCalendar'], 'riddenDates' | 'frozenDates'>;
  uploadedPhotoIds: string[];
}

export const DEFAULT_OUTCOME: SessionRecords['outcome'] = {
  previousStreak: 0,
  currentStreak: 1,
  frozenDates: [],
  freezesAvailable: 0,
  totalSessions: 1,
  parksVisited: 1,
  isFirstVisit: false,
  badgeIds: [],
  badges: [],
};

/** Stores and returns sessions and photo ids. It refuses nothing and computes no progress. */
export function mountSessions(
  api: MemoryApi,
  initial: Partial<SessionRecords> = {},
): SessionRecords {
  const records: SessionRecords = {
    sessions: [],
    outcome: DEFAULT_OUTCOME,
    months: [],
    olderSessionCount: 0,
    tricks: [],
    calendar: { riddenDates: [], frozenDates: [] },
    uploadedPhotoIds: [],
    ...initial,
  };

  function getSession(sessionId: string): RideSession {
    const session = records.sessions.find(({ id }) => id === sessionId);
    if (!session) throw new MemoryApiError(404, 'not_found');
    return session;
  }

  function updateSession(id: string, changes: SessionEdit): RideSession {
    const entries = Object.entries(changes).filter(([, value]) => value !== null);
    const state = changes.endedAt ? { state: 'completed' } : {};
    return Object.assign(getSession(id), Object.fromEntries(entries), state);
  }

  const createSummary = (session: RideSession) => ({ ...records.outcome, session });

  api.on('put', '/sessions/{id}', ({ path: { id }, body }) => {
    const { parkId: _parkId, position: _position, startedAt, ...changes } = body;
    if (!records.sessions.some((session) => session.id === id)) {
      records.sessions.unshift(createSession({ id, startedAt, endedAt: null, state: 'active' }));
    }
    const session = updateSession(id, changes);
    return { session, summary: session.endedAt ? createSummary(session) : null };
  });
  api.on('post', '/sessions/{id}/end', ({ path, body }) =>
    createSummary(updateSession(path.id, body)),
  );
  api.on('patch', '/sessions/{id}', ({ path, body }) => updateSession(path.id, body));
  api.on('delete', '/sessions/{id}', ({ path }) => {
    records.sessions = records.sessions.filter(({ id }) => id !== path.id);
  });
  api.on('get', '/sessions/{id}', ({ path }) => getSession(path.id));
  api.on('get', '/sessions/{id}/summary', ({ path }) => createSummary(getSession(path.id)));
  api.on('get', '/sessions/active', () => ({
    session: records.sessions.find(({ state }) => state === 'active') ?? null,
    visitNumber: records.sessions.length,
  }));
  api.on('get', '/sessions', ({ query }) => {
    const matches = records.sessions.filter(
      ({ state, notes, trickTags, park, localDate }) =>
        state === 'completed' &&
        (!query.query || notes?.includes(query.query)) &&
        (!query.trick || trickTags.includes(query.trick)) &&
        (!query.parkId || park.id === query.parkId) &&
        (!query.date || localDate === query.date),
    );
    const { months, olderSessionCount } = records;
    return { ...createPage(matches, query), months, olderSessionCount };
  });
  api.on('get', '/sessions/parks', () => {
    const parks = new Map(records.sessions.map(({ park }) => [park.id, park.name]));
    return { items: [...parks].map(([id, name]) => ({ id, name, sessionCount: 1 })) };
  });
  api.on('get', '/sessions/tricks', () => ({ items: records.tricks }));
  api.on('get', '/sessions/calendar', () => ({
    ...records.calendar,
    today: '2026-04-03',
    currentStreak: 0,
    freezesAvailable: 0,
  }));
  api.on('post', '/photos', ({ body }) => {
    const id = String((body as unknown as Map<string, string>).get('id'));
    records.uploadedPhotoIds.push(id);
    return { id, storageKey: id, width: 2048, height: 1536 };
  });
  api.on('delete', '/photos/{id}', ({ path }) => {
    records.uploadedPhotoIds = records.uploadedPhotoIds.filter((id) => id !== path.id);
    for (const session of records.sessions) {
      session.photoIds = session.photoIds.filter((id) => id !== path.id);
    }
  });
  return records;
}
