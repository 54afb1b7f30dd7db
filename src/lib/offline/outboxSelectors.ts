import type { OutboxPhoto, OutboxSession, OutboxState } from './outboxTypes';

export function selectActiveSession({ sessions }: OutboxState): OutboxSession | undefined {
  return sessions.find(({ status, refusal }) => status === 'active' && !refusal);
}

/** The sessions that need a request, in the order in which they must be sent. */
export function selectUnsentSessions({ sessions }: OutboxState): OutboxSession[] {
  return sessions.filter(
    ({ status, position, refusal }) => !refusal && (status !== 'active' || position !== null),
  );
}

/** The sessions that Log shows as waiting or refused, newest first. */
export function selectQueuedSessions({ sessions }: OutboxState): OutboxSession[] {
  return sessions
    .filter(({ status, refusal }) => refusal || status === 'ended' || status === 'expired')
    .reverse();
}

/**
 * The photos that need a request. Those of a session wait until the server has its end, which
 * carries their visibility.
 */
export function selectUnsentPhotos({ sessions, photos }: OutboxState): OutboxPhoto[] {
  const sessionIds = new Set<string | null>(sessions.map(({ id }) => id));
  return photos.filter(({ sessionId, refusal }) => !refusal && !sessionIds.has(sessionId));
}
