import { useTranslation } from 'react-i18next';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { useOpenOwnPhotos } from '@/components/photos/useOpenOwnPhotos';
import { useSessionPhotoPicker } from '@/components/photos/useSessionPhotoPicker';
import { SectionHeader, Text } from '@/components/ui';
import type { LoggedSession } from '@/lib/sessions/logRows';

export function SessionPhotosSection({ session }: { session: LoggedSession }) {
  const { t } = useTranslation('sessions');
  const picker = useSessionPhotoPicker(session);
  const openPhoto = useOpenOwnPhotos(picker.photos);
  const queuedCount = picker.photos.filter(({ uri }) => uri).length;
  if (session.refusal && picker.photos.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('photos.title')} />
      <PhotoGrid
        photos={picker.photos}
        onOpen={openPhoto}
        onAdd={picker.isFull || session.refusal ? undefined : picker.openMenu}
        isAdding={picker.isConverting}
      />
      {queuedCount > 0 && !session.isQueued && (
        <Text variant="caption" color="textSecondary">
          {t('photos.waiting', { count: queuedCount })}
        </Text>
      )}
      {picker.overlay}
    </>
  );
}
