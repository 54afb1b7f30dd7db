import { useQueuePhoto } from '@/hooks/photos/useQueuePhoto';
import { useSessionPhotos } from '@/hooks/photos/useSessionPhotos';
import type { RideSession } from '@/lib/api/sessions';
import { MAX_PHOTO_COUNT } from '@/lib/sessions/limits';
import { usePhotoPicker } from './usePhotoPicker';

export type PhotoSession = Pick<RideSession, 'id' | 'park'> & { photoIds?: readonly string[] };

/** A picker that queues each photo for `session` at once, so that it survives a restart. */
export function useSessionPhotoPicker(session: PhotoSession) {
  const photos = useSessionPhotos(session.id, session.photoIds);
  const queuePhoto = useQueuePhoto();
  const limit = MAX_PHOTO_COUNT - photos.length;
  const picker = usePhotoPicker({
    limit,
    async onPick(picked) {
      for (const photo of picked) {
        await queuePhoto(photo, { parkId: session.park.id, sessionId: session.id });
      }
    },
  });
  return { ...picker, photos, isFull: limit <= 0 };
}
