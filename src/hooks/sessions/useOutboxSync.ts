import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useEffect } from 'react';
import { subscribeToResume } from '@/lib/connection';
import { OutboxSender } from '@/lib/offline/outboxSender';
import { getAutoCloseTimeMs } from '@/lib/sessions/limits';
import { activeSessionAtom, dueRequestKeysAtom, storedOutboxAtom } from '@/lib/stores/outbox';
import { invalidateAfterSessionChange, sessionQueryKeys } from './sessionQueryKeys';
import { useOutbox } from './useOutbox';

type Store = ReturnType<typeof useStore>;

function subscribeToNewRequests(store: Store, listener: () => void): () => void {
  let knownKeys = new Set<string>();
  return store.sub(dueRequestKeysAtom, () => {
    const keys = store.get(dueRequestKeysAtom);
    const hasNewKey = keys.some((key) => !knownKeys.has(key));
    knownKeys = new Set(keys);
    if (hasNewKey) listener();
  });
}

function subscribeToAutoCloseTime(store: Store, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.sub(activeSessionAtom, () => {
    const session = store.get(activeSessionAtom);
    clearTimeout(timer);
    // The margin covers a timer that fires slightly early.
    if (session) timer = setTimeout(listener, getAutoCloseTimeMs(session) - Date.now() + 1000);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Loads the rider's outbox and runs its sender. Mount it once. */
export function useOutboxSync(): void {
  const outbox = useOutbox();
  const queryClient = useQueryClient();
  const store = useStore();

  useEffect(() => {
    const sender = new OutboxSender(outbox, (summary) => {
      if (summary) queryClient.setQueryData(sessionQueryKeys.summary(summary.session.id), summary);
      return invalidateAfterSessionChange(queryClient);
    });
    const drain = () => void sender.drain();
    const subscriptions = [
      subscribeToResume(drain),
      subscribeToNewRequests(store, drain),
      subscribeToAutoCloseTime(store, drain),
    ];
    outbox.readState().then((state) => {
      store.set(storedOutboxAtom, state);
      drain();
    });
    return () => {
      sender.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [outbox, queryClient, store]);
}
