import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { useOpenOwnPhotos } from '@/components/photos/useOpenOwnPhotos';
import { useSessionPhotoPicker } from '@/components/photos/useSessionPhotoPicker';
import { Row, useToast } from '@/components/ui';
import type { OutboxSession } from '@/lib/offline/outboxTypes';
import { MAX_PHOTO_COUNT } from '@/lib/sessions/limits';
import { ActionTile } from './ActionTile';

/** What a rider does mid-session, and the photos taken so far. */
export function ActiveSessionActions({ session }: { session: OutboxSession }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const showToast = useToast();
  const picker = useSessionPhotoPicker(session);
  const openPhoto = useOpenOwnPhotos(picker.photos);

  function takePhoto() {
    if (picker.isFull)
      showToast(t('errors.too_many_photos', { maxCount: MAX_PHOTO_COUNT }), 'error');
    else if (!picker.isConverting) void picker.openCamera();
  }

  return (
    <>
      <Row wrap gap="md" align="stretch">
        <ActionTile icon={Camera} label={t('photos.take')} onPress={takePhoto} />
        <ActionTile
          icon={Radio}
          label={t('active.reportConditions')}
          onPress={() => navigation.navigate('ReportConditions', { parkId: session.park.id })}
        />
      </Row>
      {picker.photos.length > 0 && <PhotoGrid photos={picker.photos} onOpen={openPhoto} />}
      {picker.overlay}
    </>
  );
}
