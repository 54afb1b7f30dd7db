import { ApiError } from '@/lib/api/ApiError';
import { photosApi } from '@/lib/api/photos';
import { type SessionDetails, type SessionSummary, sessionsApi } from '@/lib/api/sessions';
import { getAuthSession } from '@/lib/auth/authSession';
import { getAutoCloseTimeMs, MAX_NOTES_LENGTH } from '@/lib/sessions/limits';
import type { Outbox } from './outbox';
import { selectActiveSession } from './outboxSelectors';
import type { OutboxPhoto, OutboxSession, Refusal } from './outboxTypes';

/** Call it directly before a request, because the API client sends as whoever is signed in. */
function requireOwnerSignedIn({ userId }: Outbox): void {
  if (getAuthSession()?.userId === userId) return;
  throw new ApiError(401, { code: 'unauthorized', message: `User ${userId} is not signed in.` });
}

/** Returns null for any failure that is not the API's final answer about the item itself. */
export function parseRefusal(error: unknown): Refusal | null {
  if (!(error instanceof ApiError) || error.isTransient || error.status === 401) return null;
  // This code comes from the transport, such as a proxy's own error page.
  if (error.code === 'unknown') return null;
  return { code: error.code, params: error.params };
}

/** A draft may exceed the limit when its session closes without the End session form. */
function truncateNotes(details: SessionDetails): SessionDetails {
  const notes = Array.from(details.notes.trim()).slice(0, MAX_NOTES_LENGTH).join('');
  return { ...details, notes };
}

/** An untouched field must not overwrite what the rider saved on another device. */
function omitEmptyFields(details: SessionDetails): Partial<SessionDetails> {
  const entries = Object.entries(details);
  return Object.fromEntries(
    entries.filter(([, value]) => (typeof value === 'boolean' ? value : value.length > 0)),
  );
}

interface SessionResult {
  isFinal: boolean;
  summary?: SessionSummary | null;
}

/** Sends the next request of `session`. After a final one the server has all of the session. */
export async function sendSession(outbox: Outbox, session: OutboxSession): Promise<SessionResult> {
  requireOwnerSignedIn(outbox);
  const { id, park, startedAt, position, status, endedAt } = session;
  const details = truncateNotes(session.details);
  const checkIn = position && { parkId: park.id, startedAt, position };

  if (status === 'discarded') {
    await sessionsApi.deleteSession(id, { retry: false });
    return { isFinal: true };
  }
  if (status === 'ended' && endedAt) {
    const end = { ...details, endedAt };
    const summary = checkIn
      ? (await sessionsApi.checkIn(id, { ...checkIn, ...end })).summary
      : await sessionsApi.endSession(id, end);
    return { isFinal: true, summary };
  }
  if (checkIn) {
    await sessionsApi.checkIn(id, { ...checkIn, ...details });
    return { isFinal: false };
  }
  // The server closes an expired session itself, and needs only the draft.
  const draft = omitEmptyFields(details);
  if (Object.keys(draft).length > 0) await sessionsApi.editSession(id, draft, { retry: false });
  return { isFinal: true };
}

export async function sendPhoto(outbox: Outbox, photo: OutboxPhoto): Promise<void> {
  if (photo.isDiscarded) {
    requireOwnerSignedIn(outbox);
    await photosApi.deletePhoto(photo.id, { retry: false });
    return;
  }

  const file = await outbox.photoStore.createFormPart(photo.id).catch((cause: unknown) => {
    throw new ApiError(0, { code: 'photo_damaged', message: String(cause) });
  });
  requireOwnerSignedIn(outbox);
  await photosApi.uploadPhoto({ ...photo, file });
}

/** Adopts a session that was started on another device, and closes one that ended there. */
export async function reconcileActiveSession(outbox: Outbox): Promise<void> {
  const localSession = selectActiveSession(await outbox.readState());
  requireOwnerSignedIn(outbox);
  const { session, visitNumber } = await sessionsApi.getActiveSession();
  if (localSession && localSession.id !== session?.id && localSession.position === null) {
    await outbox.expireSession(localSession);
  }
  if (session && Date.now() < getAutoCloseTimeMs(session)) {
    await outbox.startSession({ ...session, position: null });
    await outbox.setVisitNumber(session.id, visitNumber);
  }
}
