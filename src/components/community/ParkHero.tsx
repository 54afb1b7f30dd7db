import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ParkCover } from '@/components/explore/ParkCover';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoScrim } from '@/components/photos/PhotoScrim';
import { Button, LimitedText, Row } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { type GalleryPhoto, useParkPhotos } from '@/hooks/community/useParkPhotos';
import type { ParkDetail } from '@/lib/api/parks';
import { createThemedStyles } from '@/lib/theme';
import { useAddParkPhotos } from './useAddParkPhotos';

const MAX_CAROUSEL_PHOTO_COUNT = 8;

interface CarouselProps {
  photos: readonly GalleryPhoto[];
  height: number;
  onOpen: (index: number) => void;
}

function Carousel({ photos, height, onOpen }: CarouselProps) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        extraData={[width, height]}
        keyExtractor={({ id }) => id}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: photo, index }) => (
          <Pressable
            role="button"
            aria-label={t('photos.open', { number: index + 1 })}
            onPress={() => onOpen(index)}
          >
            <PhotoImage photo={photo} size="full" style={{ width, height }} />
          </Pressable>
        )}
      />
      {photos.length > 0 && <PhotoScrim edge="top" />}
      {photos.length > 1 && (
        <Row aria-hidden gap="xs" style={styles.dots}>
          {photos.map(({ id }, index) => (
            <View key={id} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </Row>
      )}
    </>
  );
}

/** The park's photos as a carousel, over its cover art. */
export function ParkHero({ park, height }: { park: ParkDetail; height: number }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const navigation = useNavigation();
  const { photos, queuedPhotos, openViewer } = useParkPhotos(park.id);
  const picker = useAddParkPhotos(park.id);
  const photoCount = Math.max(park.photoCount + queuedPhotos.length, photos.length);
  return (
    <View style={{ height }}>
      <ParkCover park={park} style={StyleSheet.absoluteFill} />
      <Carousel
        photos={photos.slice(0, MAX_CAROUSEL_PHOTO_COUNT)}
        height={height}
        onOpen={openViewer}
      />
      <View style={styles.action}>
        <LimitedText>
          {photoCount > 0 ? (
            <Button
              variant="overlay"
              size="small"
              icon={Images}
              label={t('photos.count', { count: photoCount })}
              onPress={() => navigation.navigate('ParkGallery', { parkId: park.id })}
            />
          ) : (
            park.status !== 'rejected' && (
              <Button
                variant="overlay"
                size="small"
                icon={Camera}
                label={t('photos.addFirst')}
                loading={picker.isConverting}
                onPress={picker.openMenu}
              />
            )
          )}
        </LimitedText>
      </View>
      {picker.overlay}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: { position: 'absolute', right: spacing.screen, bottom: spacing.md, maxWidth: '90%' },
  dots: {
    position: 'absolute',
    left: spacing.screen,
    bottom: spacing.xl,
    padding: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.onOverlay,
    opacity: 0.5,
  },
  currentDot: { width: 16, opacity: 1 },
}));
