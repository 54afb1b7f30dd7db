import { StyleSheet, View } from 'react-native';
import { ParkCover } from '@/components/explore/ParkCover';
import { PhotoScrim } from '@/components/photos/PhotoScrim';
import { RemotePhoto } from '@/components/photos/RemotePhoto';
import type { SessionPark } from '@/lib/api/sessions';
import { useTheme } from '@/lib/theme';

type HeroPark = Pick<SessionPark, 'id' | 'features' | 'coverPhotoId'>;

/** The park's cover photo over its cover art. In the dark theme, both fade into the screen. */
export function HeroCover({ park, height }: { park: HeroPark; height: number }) {
  const { colors, scheme } = useTheme();
  const isDark = scheme === 'dark';
  return (
    <View>
      <ParkCover park={park} fadeTo={isDark ? colors.background : undefined} style={{ height }} />
      {park.coverPhotoId && (
        <>
          <RemotePhoto photoId={park.coverPhotoId} size="full" style={StyleSheet.absoluteFill} />
          <PhotoScrim edge="top" />
          {isDark && <PhotoScrim edge="bottom" />}
        </>
      )}
    </View>
  );
}
