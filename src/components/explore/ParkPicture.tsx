import { StyleSheet } from 'react-native';
import { RemotePhoto } from '@/components/photos/RemotePhoto';
import type { Park } from '@/lib/api/parks';
import { ParkCover } from './ParkCover';

/** Fills its parent with the park's cover photo, over its cover art. */
export function ParkPicture({ park }: { park: Pick<Park, 'id' | 'features' | 'coverPhotoId'> }) {
  return (
    <>
      <ParkCover park={park} style={StyleSheet.absoluteFill} />
      {park.coverPhotoId && (
        <RemotePhoto photoId={park.coverPhotoId} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
