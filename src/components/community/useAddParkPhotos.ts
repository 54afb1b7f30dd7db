import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '@/components/photos/usePhotoPicker';
import { useToast } from '@/components/ui';
import { useQueuePhoto } from '@/hooks/photos/useQueuePhoto';

const MAX_PICKED_PHOTO_COUNT = 5;

/** A photo picker whose photos go through the outbox to the park's page. */
export function useAddParkPhotos(parkId: string) {
  const { t } = useTranslation('community');
  const queuePhoto = useQueuePhoto();
  const showToast = useToast();
  return usePhotoPicker({
    limit: MAX_PICKED_PHOTO_COUNT,
    async onPick(photos) {
      for (const photo of photos) await queuePhoto(photo, { parkId });
      showToast(t('photos.added', { count: photos.length }));
    },
  });
}
