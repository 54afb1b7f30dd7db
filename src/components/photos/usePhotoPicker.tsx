import { randomUUID } from 'expo-crypto';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionSheet, ConfirmSheet, useToast } from '@/components/ui';
import { useDependencies } from '@/lib/dependencies';
import type { LocalPhoto } from '@/lib/offline/outboxTypes';
import { CameraModal } from './CameraModal';

type Overlay = 'menu' | 'camera' | 'cameraRefused' | 'libraryRefused';

interface PhotoPickerOptions {
  /** How many photos may be picked at once. */
  limit: number;
  /** Receives JPEG files in the cache directory. Pass each to `useQueuePhoto` to keep it. */
  onPick: (photos: LocalPhoto[]) => unknown;
}

/** The camera and the photo library, with their permission prompts. Render `overlay` once. */
export function usePhotoPicker({ limit, onPick }: PhotoPickerOptions) {
  const { t } = useTranslation(['sessions', 'common']);
  const { camera, photoLibrary } = useDependencies();
  const showToast = useToast();
  const [shownOverlay, setShownOverlay] = useState<Overlay | null>(null);
  const [isConverting, setIsConverting] = useState(false);
  const closeOverlay = () => setShownOverlay(null);

  /** Converts one image at a time, to bound memory. An unreadable one does not lose the others. */
  async function convertPhotos(uris: string[]): Promise<LocalPhoto[]> {
    const photos: LocalPhoto[] = [];
    for (const uri of uris) {
      try {
        photos.push({ id: randomUUID(), uri: await photoLibrary.convertPhoto(uri) });
      } catch {
        showToast(t('photos.unreadable'), 'error');
      }
    }
    return photos;
  }

  async function addPhotos(getUris: () => Promise<string[]>) {
    try {
      const uris = await getUris();
      setIsConverting(true);
      const photos = await convertPhotos(uris);
      if (photos.length > 0) await onPick(photos);
    } catch {
      showToast(t('photos.addFailed'), 'error');
    } finally {
      setIsConverting(false);
    }
  }

  async function openCamera() {
    setShownOverlay((await camera.requestPermission()) ? 'camera' : 'cameraRefused');
  }

  async function openLibrary() {
    if (await photoLibrary.requestPermission())
      await addPhotos(() => photoLibrary.pickPhotos(limit));
    else setShownOverlay('libraryRefused');
  }

  const overlay = (
    <>
      <ActionSheet
        visible={shownOverlay === 'menu'}
        title={t('photos.add')}
        onClose={closeOverlay}
        actions={[
          { label: t('photos.take'), icon: Camera, onPress: openCamera },
          { label: t('photos.choose'), icon: Images, onPress: openLibrary },
        ]}
      />
      {shownOverlay === 'camera' && (
        <CameraModal
          onClose={closeOverlay}
          onCapture={(uri) => {
            closeOverlay();
            void addPhotos(async () => [uri]);
          }}
          onError={() => {
            closeOverlay();
            showToast(t('photos.cameraFailed'), 'error');
          }}
        />
      )}
      {(shownOverlay === 'cameraRefused' || shownOverlay === 'libraryRefused') && (
        <ConfirmSheet
          visible
          title={t(`photos.${shownOverlay}.title`)}
          message={t(`photos.${shownOverlay}.message`)}
          confirmLabel={t('common:openSettings')}
          onClose={closeOverlay}
          onConfirm={() => {
            closeOverlay();
            void Linking.openSettings();
          }}
        />
      )}
    </>
  );

  return { openMenu: () => setShownOverlay('menu'), openCamera, isConverting, overlay };
}
