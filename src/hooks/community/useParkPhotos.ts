import { useNavigation } from '@react-navigation/native';
import { useOutboxPhotos } from '@/hooks/sessions/useOutbox';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { contributionsApi } from '@/lib/api/contributions';
import type { Refusal } from '@/lib/offline/outboxTypes';
import { communityQueryKeys } from './communityQueryKeys';

export interface GalleryPhoto {
  id: string;
  isOwn: boolean;
  /** Set while the photo is in the outbox. */
  uri?: string;
  refusal?: Refusal | null;
}

/** The photos on a park's page, led by those of the rider's that are still in the outbox. */
export function useParkPhotos(parkId: string) {
  const navigation = useNavigation();
  const query = usePagedQuery({
    queryKey: communityQueryKeys.photos(parkId),
    fetchPage: (cursor, signal) => contributionsApi.listParkPhotos(parkId, cursor, signal),
  });
  const queuedPhotos = useOutboxPhotos()
    .filter((photo) => photo.parkId === parkId && photo.sessionId === null)
    .filter((photo) => !query.items.some(({ id }) => id === photo.id))
    .map(({ id, uri, refusal }) => ({ id, uri, refusal, isOwn: true }));
  const photos: GalleryPhoto[] = [...queuedPhotos, ...query.items];

  function openViewer(initialIndex: number) {
    navigation.navigate('PhotoViewer', {
      photoIds: photos.map(({ id }) => id),
      ownPhotoIds: photos.filter(({ isOwn }) => isOwn).map(({ id }) => id),
      initialIndex,
    });
  }

  return { query, photos, queuedPhotos, openViewer };
}
