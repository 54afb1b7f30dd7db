import { useNavigation } from '@react-navigation/native';
import type { DisplayPhoto } from '@/hooks/photos/useSessionPhotos';

/** Returns a function that opens the viewer on one of the rider's own `photos`. */
export function useOpenOwnPhotos(photos: readonly DisplayPhoto[]): (index: number) => void {
  const navigation = useNavigation();
  const photoIds = photos.map(({ id }) => id);
  return (initialIndex) =>
    navigation.navigate('PhotoViewer', { photoIds, ownPhotoIds: photoIds, initialIndex });
}
