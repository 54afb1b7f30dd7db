import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddParkPhotos } from '@/components/community/useAddParkPhotos';
import { PhotoImage } from '@/components/photos/PhotoImage';
import {
  Banner,
  Button,
  EmptyState,
  Icon,
  PagedList,
  Row,
  Screen,
  SkeletonGroup,
  Text,
  Touchable,
} from '@/components/ui';
import { radius, spacing } from '@/constants';
import { type GalleryPhoto, useParkPhotos } from '@/hooks/community/useParkPhotos';
import { usePark } from '@/hooks/explore/usePark';
import { useDeletePhoto } from '@/hooks/photos/useDeletePhoto';
import { createRange } from '@/lib/createRange';
import { translateErrorCode } from '@/lib/i18n/errorMessage';
import { createThemedStyles } from '@/lib/theme';
import type { RootScreenProps } from '@/navigation/types';

const COLUMN_COUNT = 3;
const SKELETON_KEYS = createRange(4 * COLUMN_COUNT);

interface PhotoTileProps {
  photo: GalleryPhoto;
  index: number;
  onPress: () => void;
}

function PhotoTile({ photo, index, onPress }: PhotoTileProps) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const label = t(photo.uri ? 'photos.openQueued' : 'photos.open', { number: index + 1 });
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon icon={ImageIcon} color="textSecondary" />
      <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      {photo.uri && (
        <View style={styles.status}>
          <Icon icon={photo.refusal ? CircleAlert : CloudUpload} size={16} color="onOverlay" />
        </View>
      )}
    </Touchable>
  );
}

function GallerySkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <Row wrap style={styles.skeletonGrid}>
        {SKELETON_KEYS.map((key) => (
          <View key={key} style={styles.skeletonCell}>
            <View style={styles.tile} />
          </View>
        ))}
      </Row>
    </SkeletonGroup>
  );
}

function UploadStatus({ queuedPhotos }: { queuedPhotos: readonly GalleryPhoto[] }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const deletion = useDeletePhoto();
  const waitingCount = queuedPhotos.filter(({ refusal }) => !refusal).length;
  return (
    <View style={styles.uploads}>
      {waitingCount > 0 && (
        <Banner icon={CloudUpload} message={t('photos.waiting', { count: waitingCount })} />
      )}
      {queuedPhotos.map(
        ({ id, refusal }) =>
          refusal && (
            <Banner
              key={id}
              tone="danger"
              icon={CircleAlert}
              message={translateErrorCode(refusal.code, refusal.params)}
              actionLabel={t('photos.dismiss')}
              onAction={() => deletion.mutate(id)}
            />
          ),
      )}
    </View>
  );
}

export function ParkGalleryScreen({ route }: RootScreenProps<'ParkGallery'>) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { parkId } = route.params;
  const { data: park } = usePark(parkId);
  const { query, photos, queuedPhotos, openViewer } = useParkPhotos(parkId);
  const picker = useAddParkPhotos(parkId);
  return (
    <Screen
      title={park?.name ?? t('photos.title')}
      footer={
        <>
          <Button
            icon={Camera}
            label={t('photos.add')}
            loading={picker.isConverting}
            onPress={picker.openMenu}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('photos.publicNotice')}
          </Text>
        </>
      }
    >
      <PagedList
        query={query}
        items={photos}
        numColumns={COLUMN_COUNT}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.grid}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PhotoTile photo={item} index={index} onPress={() => openViewer(index)} />
        )}
        header={queuedPhotos.length > 0 && <UploadStatus queuedPhotos={queuedPhotos} />}
        skeleton={<GallerySkeleton />}
        empty={
          <EmptyState
            sky="rose"
            terrain="vert"
            icon={Camera}
            title={t('photos.emptyTitle')}
            message={t('photos.emptyMessage')}
          />
        }
      />
      {picker.overlay}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { paddingHorizontal: spacing.screen - spacing.xs },
  tile: {
    aspectRatio: 1,
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.elevated,
  },
  status: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.overlay,
  },
  uploads: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  skeletonGrid: { gap: 0 },
  skeletonCell: { width: '33.33%' },
}));
