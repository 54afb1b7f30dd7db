import { Image } from 'expo-image';
import type { DisplayPhoto } from '@/hooks/photos/useSessionPhotos';
import { RemotePhoto, type RemotePhotoProps } from './RemotePhoto';

interface PhotoImageProps extends Omit<RemotePhotoProps, 'photoId'> {
  photo: DisplayPhoto;
}

/** Shows `photo` from the device if it has a `uri`, and otherwise from the server. */
export function PhotoImage({ photo, size, label, ...image }: PhotoImageProps) {
  if (!photo.uri) return <RemotePhoto photoId={photo.id} size={size} label={label} {...image} />;
  return (
    <Image
      source={{ uri: photo.uri }}
      recyclingKey={photo.id}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      {...image}
    />
  );
}
