import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoPage } from '@/components/photos/PhotoPage';
import { BackButton, ConfirmSheet, IconButton, Row, Text, useToast } from '@/components/ui';
import { palettes, radius, spacing } from '@/constants';
import { useDeletePhoto } from '@/hooks/photos/useDeletePhoto';
import { useOutboxPhotos } from '@/hooks/sessions/useOutbox';
import type { RootScreenProps } from '@/navigation/types';

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { photoIds, ownPhotoIds = [], initialIndex = 0 } = route.params;
  const { t } = useTranslation(['sessions', 'common']);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const queuedPhotos = useOutboxPhotos();
  const deletion = useDeletePhoto();
  const [index, setIndex] = useState(initialIndex);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const photoId = photoIds[index] ?? '';
  const total = photoIds.length;

  function handleDeleted() {
    showToast(t('photos.deleted'));
    navigation.goBack();
  }

  return (
    <GestureHandlerRootView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <FlatList
        horizontal
        pagingEnabled
        scrollEnabled={zoomedPhotoId === null}
        showsHorizontalScrollIndicator={false}
        data={photoIds}
        extraData={[queuedPhotos, zoomedPhotoId]}
        keyExtractor={(id) => id}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        onScroll={({ nativeEvent }) => {
          const pageIndex = Math.round(nativeEvent.contentOffset.x / width);
          setIndex(Math.min(Math.max(pageIndex, 0), total - 1));
        }}
        renderItem={({ item: id, index }) => (
          <PhotoPage
            photo={queuedPhotos.find((photo) => photo.id === id) ?? { id }}
            label={t('photos.position', { number: index + 1, total })}
            size={{ width, height }}
            isZoomed={id === zoomedPhotoId}
            onZoomedChange={(isZoomed) => setZoomedPhotoId(isZoomed ? id : null)}
          />
        )}
      />
      <Row justify="space-between" style={[styles.bar, { top: insets.top + spacing.sm }]}>
        <BackButton kind="close" variant="overlay" />
        {total > 1 && (
          <Text variant="control" color="onOverlay" style={styles.counter}>
            {t('photos.counter', { number: index + 1, total })}
          </Text>
        )}
        {ownPhotoIds.includes(photoId) ? (
          <IconButton
            icon={Trash}
            label={t('photos.delete')}
            variant="overlay"
            onPress={() => setIsConfirming(true)}
          />
        ) : (
          <IconButton
            icon={Flag}
            label={t('photos.report')}
            variant="overlay"
            onPress={() =>
              navigation.navigate('ReportProblem', { targetType: 'photo', targetId: photoId })
            }
          />
        )}
      </Row>
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title={t('photos.deleteTitle')}
        message={t('photos.deleteMessage')}
        confirmLabel={t('common:delete')}
        loading={deletion.isPending}
        error={deletion.error}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => deletion.mutate(photoId, { onSuccess: handleDeleted })}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.background },
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  counter: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: palettes.dark.overlay,
  },
});
