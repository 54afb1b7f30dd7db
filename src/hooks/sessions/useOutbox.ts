import { useAtomValue, useSetAtom } from 'jotai';
import { useMemo } from 'react';
import { useMe } from '@/hooks/account/useMe';
import { useDependencies } from '@/lib/dependencies';
import { useDatabases } from '@/lib/offline/databases';
import { createOutbox, type Outbox } from '@/lib/offline/outbox';
import type { OutboxPhoto, OutboxSession } from '@/lib/offline/outboxTypes';
import {
  activeSessionAtom,
  outboxAtom,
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

export function useActiveSession(): OutboxSession | undefined {
  return useAtomValue(activeSessionAtom);
}

export function useOutboxSession(sessionId: string | undefined): OutboxSession | undefined {
  return useAtomValue(outboxAtom).sessions.find(({ id }) => id === sessionId);
}

/** The photos that have not been uploaded, refused ones included. */
export function useOutboxPhotos(): OutboxPhoto[] {
  return useAtomValue(outboxAtom).photos;
}

/** The number of sessions and photos that are waiting for the server. */
export function useUnsyncedCount(): number {
  return useAtomValue(unsyncedCountAtom);
}
