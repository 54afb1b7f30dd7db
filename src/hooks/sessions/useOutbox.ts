import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useMemo } from 'react';
import { useMe } from '@/hooks/account/useMe';
import type { SessionDetails } from '@/lib/api/sessions';
import { useDependencies } from '@/lib/dependencies';
import { useDatabases } from '@/lib/offline/databases';
import { createOutbox, type Outbox } from '@/lib/offline/outbox';
import type { OutboxPhoto, OutboxSession } from '@/lib/offline/outboxTypes';
import {
  activeSessionAtom,
  draftEditsAtom,
  outboxAtom,
  queuedPhotosAtom,
  storedOutboxAtom,
  unsyncedCountAtom,
} from '@/lib/stores/outbox';

/** Writes to the signed-in rider's outbox. `useOutboxSync` sends what is written. */
export function useOutbox(): Outbox {
  const { outbox: database } = useDatabases();
  const { photoStore } = useDependencies();
  const { id: userId } = useMe();
  const onChange = useSetAtom(storedOutboxAtom);
  return useMemo(
    () => createOutbox({ database, photoStore, userId, onChange }),
    [database, photoStore, userId, onChange],
  );
}

/** Returns a function that edits the active session's draft, on screen at once and in SQLite. */
export function useSaveDraft(sessionId: string): (changes: Partial<SessionDetails>) => void {
  const outbox = useOutbox();
  const setDraftEdits = useSetAtom(draftEditsAtom);
  return useCallback(
    (changes) => {
      setDraftEdits((edits) => ({ [sessionId]: { ...edits[sessionId], ...changes } }));
      void outbox.saveDraft(sessionId, changes);
    },
    [outbox, sessionId, setDraftEdits],
  );
}

export function useActiveSession(): OutboxSession | undefined {
  return useAtomValue(activeSessionAtom);
}

export function useOutboxSession(sessionId: string | undefined): OutboxSession | undefined {
  return useAtomValue(outboxAtom).sessions.find(({ id }) => id === sessionId);
}

/** The photos that have not been uploaded, refused ones included. */
export function useOutboxPhotos(): OutboxPhoto[] {
  return useAtomValue(queuedPhotosAtom);
}

/** The number of sessions and photos that are waiting for the server. */
export function useUnsyncedCount(): number {
  return useAtomValue(unsyncedCountAtom);
}
