import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { durations } from '@/constants';
import { type PhotoSize, photosApi } from '@/lib/api/photos';
import { useAuthToken } from '@/lib/auth/authSession';

export interface RemotePhotoProps
  extends Pick<ImageProps, 'contentFit' | 'style' | 'onLoad' | 'onError'> {
  photoId: string;
  size?: PhotoSize;
  /** The accessible name. Without it the photo is decorative. */
  label?: string;
}

/** An uploaded photo. It is transparent until it loads, so draw any fallback behind it. */
export function RemotePhoto({ photoId, size = 'thumbnail', label, ...image }: RemotePhotoProps) {
  const token = useAuthToken();
  const source = useMemo(
    () => ({
      uri: photosApi.getPhotoUrl(photoId, size),
      headers: { Authorization: `Bearer ${token}` },
    }),
    [photoId, size, token],
  );
  return (
    <Image
      source={source}
      recyclingKey={photoId}
      transition={durations.short}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      {...image}
    />
  );
}
