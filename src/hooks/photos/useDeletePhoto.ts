import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateAfterSessionChange } from '@/hooks/sessions/sessionQueryKeys';
import { useOutbox, useOutboxPhotos } from '@/hooks/sessions/useOutbox';
import { photosApi } from '@/lib/api/photos';

/** Deletes one of the rider's photos, whether it is uploaded or still queued. */
export function useDeletePhoto() {
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const queuedPhotos = useOutboxPhotos();
  return useMutation({
    async mutationFn(photoId: string) {
      if (queuedPhotos.some(({ id }) => id === photoId)) return outbox.removePhoto(photoId);
      await photosApi.deletePhoto(photoId);
      await invalidateAfterSessionChange(queryClient);
    },
  });
}
