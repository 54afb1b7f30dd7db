import { useOutbox } from '@/hooks/sessions/useOutbox';
import type { LocalPhoto, PhotoTarget } from '@/lib/offline/outboxTypes';

/** Returns a function that copies a picked photo into the outbox, which uploads it when it can. */
export function useQueuePhoto(): (photo: LocalPhoto, target: PhotoTarget) => Promise<void> {
  return useOutbox().addPhoto;
}
