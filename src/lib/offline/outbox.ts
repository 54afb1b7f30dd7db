import type { SessionDetails } from '@/lib/api/sessions';
import type { Database, SqlValue } from '@/lib/device/database';
import type { PhotoStore } from '@/lib/device/photoStore';
import { readOutboxState } from './outboxRows';
import type {
  LocalPhoto,
  OutboxPhoto,
  OutboxSession,
  OutboxState,
  PhotoTarget,
  Refusal,
} from './outboxTypes';

const EMPTY_DETAILS: SessionDetails = {
  notes: '',
  trickTags: [],
  isPrivate: false,
  sharesPhotosWithPark: false,
};

type NewSession = Pick<OutboxSession, 'id' | 'park' | 'startedAt' | 'position'>;

type SentPhoto = Pick<OutboxPhoto, 'id' | 'isDiscarded'>;

interface OutboxOptions {
  database: Database;
  photoStore: PhotoStore;
  userId: string;
  /** Called after every committed change. */
  onChange?: (state: OutboxState) => void;
}

export type Outbox = ReturnType<typeof createOutbox>;

/**
 * One rider's rows in the outbox database. It holds no state itself and sends nothing.
 * A change that depends on a status is conditional on it, because the rider may end or discard an
 * item while a request for it is in flight.
 */
export function createOutbox({ database, photoStore, userId, onChange }: OutboxOptions) {
  const readState = () => readOutboxState(database, photoStore, userId);

  /** Runs one statement and returns whether it changed a row. */
  async function runStatement(sql: string, params: SqlValue[]): Promise<boolean> {
    const { changes } = await database.runAsync(sql, params);
    if (changes > 0) onChange?.(await readState());
    return changes > 0;
  }

  /** Returns false, and stores nothing, if the id exists or another session is active. */
  function startSession({ id, park, startedAt, position }: NewSession) {
    return runStatement(
      `INSERT OR IGNORE INTO outbox_sessions
         (id, user_id, park_json, started_at, position_json, status, details_json)
       VALUES (?, ?, ?, ?, ?, 'active', ?)`,
      [
        id,
        userId,
        JSON.stringify(park),
        startedAt,
        position && JSON.stringify(position),
        JSON.stringify(EMPTY_DETAILS),
      ],
    );
  }

  /** Merges `changes` in SQL, so that two quick edits of different fields both last. */
  function saveDraft(id: string, changes: Partial<SessionDetails>) {
    return runStatement(
      `UPDATE outbox_sessions SET details_json = json_patch(details_json, ?)
       WHERE id = ? AND status = 'active'`,
      [JSON.stringify(changes), id],
    );
  }

  function endSession(id: string, endedAt: string, changes: Partial<SessionDetails> = {}) {
    return runStatement(
      `UPDATE outbox_sessions
       SET status = 'ended', ended_at = ?, details_json = json_patch(details_json, ?)
       WHERE id = ? AND status IN ('active', 'expired')`,
      [endedAt, JSON.stringify(changes), id],
    );
  }

  /** Closes a session that has no end from the rider on this device. */
  function expireSession({ id }: OutboxSession) {
    return runStatement(
      `UPDATE outbox_sessions SET status = 'expired' WHERE id = ? AND status = 'active'`,
      [id],
    );
  }

  /** Queues a deletion even if nothing was acknowledged, because a response may have been lost. */
  async function discardSession(id: string): Promise<void> {
    await removeSessionPhotos(id);
    await runStatement(
      `UPDATE outbox_sessions SET status = 'discarded', refusal_json = NULL WHERE id = ?`,
      [id],
    );
  }

  function acknowledgeCheckIn(id: string) {
    return runStatement('UPDATE outbox_sessions SET position_json = NULL WHERE id = ?', [id]);
  }

  function setVisitNumber(id: string, visitNumber: number | null) {
    return runStatement('UPDATE outbox_sessions SET visit_number = ? WHERE id = ?', [
      visitNumber,
      id,
    ]);
  }

  /** A null `refusal` queues the session again. */
  function setSessionRefusal({ id, status }: OutboxSession, refusal: Refusal | null) {
    return runStatement('UPDATE outbox_sessions SET refusal_json = ? WHERE id = ? AND status = ?', [
      refusal && JSON.stringify(refusal),
      id,
      status,
    ]);
  }

  function removeSession({ id, status }: OutboxSession) {
    return runStatement('DELETE FROM outbox_sessions WHERE id = ? AND status = ?', [id, status]);
  }

  /** Removes a refused session and its photos from this device only. */
  async function dismissSession(session: OutboxSession): Promise<void> {
    await removeSessionPhotos(session.id);
    await removeSession(session);
  }

  async function addPhoto({ id, uri }: LocalPhoto, { parkId, sessionId }: PhotoTarget) {
    await photoStore.savePhoto(id, uri);
    await runStatement(
      'INSERT OR IGNORE INTO outbox_photos (id, user_id, park_id, session_id) VALUES (?, ?, ?, ?)',
      [id, userId, parkId, sessionId ?? null],
    );
  }

  /**
   * Queues a deletion, because the upload may be in flight or its response may have been lost.
   * Returns false for a photo that is not in the outbox.
   */
  async function discardPhoto(id: string): Promise<boolean> {
    const sql = 'UPDATE outbox_photos SET is_discarded = 1, refusal_json = NULL WHERE id = ?';
    const isQueued = await runStatement(sql, [id]);
    await photoStore.deletePhoto(id);
    return isQueued;
  }

  function setPhotoRefusal({ id, isDiscarded }: SentPhoto, refusal: Refusal) {
    return runStatement(
      'UPDATE outbox_photos SET refusal_json = ? WHERE id = ? AND is_discarded = ?',
      [JSON.stringify(refusal), id, Number(isDiscarded)],
    );
  }

  async function acknowledgePhoto({ id, isDiscarded }: SentPhoto): Promise<void> {
    const sql = 'DELETE FROM outbox_photos WHERE id = ? AND is_discarded = ?';
    if (await runStatement(sql, [id, Number(isDiscarded)])) await photoStore.deletePhoto(id);
  }

  /** Removes a photo from this device only. */
  async function removePhoto(id: string): Promise<void> {
    await runStatement('DELETE FROM outbox_photos WHERE id = ?', [id]);
    await photoStore.deletePhoto(id);
  }

  async function removeSessionPhotos(sessionId: string): Promise<void> {
    for (const photo of (await readState()).photos) {
      if (photo.sessionId === sessionId) await removePhoto(photo.id);
    }
  }

  /** For account deletion. A sign-out keeps the outbox. */
  async function deleteAll(): Promise<void> {
    for (const photo of (await readState()).photos) await removePhoto(photo.id);
    await runStatement('DELETE FROM outbox_sessions WHERE user_id = ?', [userId]);
  }

  return {
    userId,
    photoStore,
    readState,
    startSession,
    saveDraft,
    endSession,
    expireSession,
    discardSession,
    acknowledgeCheckIn,
    setVisitNumber,
    setSessionRefusal,
    removeSession,
    dismissSession,
    addPhoto,
    discardPhoto,
    setPhotoRefusal,
    acknowledgePhoto,
    removePhoto,
    removeSessionPhotos,
    deleteAll,
  };
}
