import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateAfterSessionChange } from '@/hooks/sessions/sessionQueryKeys';
import { useOutbox } from '@/hooks/sessions/useOutbox';
import { photosApi } from '@/lib/api/photos';

/** Deletes one of the rider's photos, whether it is uploaded or still queued. */
export function useDeletePhoto() {
  const queryClient = useQueryClient();
  const outbox = useOutbox();

  return useMutation({
    async mutationFn(photoId: string) {
      if (await outbox.discardPhoto(photoId)) return;
      await photosApi.deletePhoto(photoId);
      await invalidateAfterSessionChange(queryClient);
    },
  });
}
