import { useOutboxPhotos } from '@/hooks/sessions/useOutbox';

/** An uploaded photo, or with a `uri` one that is on this device. */
export interface DisplayPhoto {
  id: string;
  uri?: string;
}

/** A session's uploaded photos, followed by those that are still queued. */
export function useSessionPhotos(
  sessionId: string,
  uploadedIds: readonly string[] = [],
): DisplayPhoto[] {
  const queuedPhotos = useOutboxPhotos().filter(
    (photo) => photo.sessionId === sessionId && !photo.refusal && !uploadedIds.includes(photo.id),
  );
  return [...uploadedIds.map((id) => ({ id })), ...queuedPhotos];
}
