import { atom } from 'jotai';
import { deviceStore } from '@/lib/stores/deviceStore';

/** Follows the latest evidence: a request's outcome or a change in the device's network. */
export const isOfflineAtom = atom(false);

export function setOffline(isOffline: boolean): void {
  deviceStore.set(isOfflineAtom, isOffline);
}

const resumeListeners = new Set<() => void>();

/** Calls `listener` on return to the foreground, on reconnection and on the banner's Retry. */
export function subscribeToResume(listener: () => void): () => void {
  resumeListeners.add(listener);
  return () => {
    resumeListeners.delete(listener);
  };
}

export function emitResume(): void {
  for (const listener of resumeListeners) listener();
}
