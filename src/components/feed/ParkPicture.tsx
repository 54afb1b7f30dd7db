import { StyleSheet } from 'react-native';
import { ParkCover } from '@/components/explore/ParkCover';
import { RemotePhoto } from '@/components/photos/RemotePhoto';
import type { FeedPark } from '@/lib/api/feed';

/** Fills its parent with the park's cover photo, over its cover art. */
export function ParkPicture({ park }: { park: FeedPark }) {
  return (
    <>
      <ParkCover park={park} style={StyleSheet.absoluteFill} />
      {park.coverPhotoId && (
        <RemotePhoto photoId={park.coverPhotoId} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
