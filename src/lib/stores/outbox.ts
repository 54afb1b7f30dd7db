import { atom } from 'jotai';
import type { SessionDetails } from '@/lib/api/sessions';
import {
  selectActiveSession,
  selectQueuedSessions,
  selectUnsentPhotos,
  selectUnsentSessions,
} from '@/lib/offline/outboxSelectors';
import type { OutboxState } from '@/lib/offline/outboxTypes';

/** The signed-in rider's rows in SQLite, replaced after each write. Null until they are read. */
export const storedOutboxAtom = atom<OutboxState | null>(null);

export const isOutboxLoadedAtom = atom((get) => get(storedOutboxAtom) !== null);

/** Draft edits by session id. They apply at once, because the next tap may precede SQLite's answer. */
export const draftEditsAtom = atom<Record<string, Partial<SessionDetails>>>({});

export const outboxAtom = atom((get): OutboxState => {
  const { sessions = [], photos = [] } = get(storedOutboxAtom) ?? {};
  const draftEdits = get(draftEditsAtom);
  return {
    sessions: sessions.map((session) =>
      session.status === 'active'
        ? { ...session, details: { ...session.details, ...draftEdits[session.id] } }
        : session,
    ),
    photos,
  };
});

export const activeSessionAtom = atom((get) => selectActiveSession(get(outboxAtom)));

export const queuedSessionsAtom = atom((get) => selectQueuedSessions(get(outboxAtom)));

export const queuedPhotosAtom = atom((get) =>
  get(outboxAtom).photos.filter(({ isDiscarded }) => !isDiscarded),
);

/** Names each request that is due. A draft edit leaves it unchanged, and so starts no drain. */
export const dueRequestKeysAtom = atom((get) => {
  const state = get(outboxAtom);
  return [
    ...selectUnsentSessions(state).map(({ id, status }) => `${id}/${status}`),
    ...selectUnsentPhotos(state).map(({ id, isDiscarded }) => `${id}/${isDiscarded}`),
  ];
});

export const unsyncedCountAtom = atom((get) => {
  const state = get(outboxAtom);
  return selectUnsentSessions(state).length + state.photos.filter(({ refusal }) => !refusal).length;
});
