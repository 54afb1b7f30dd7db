import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants';
import type { DisplayPhoto } from '@/hooks/photos/useSessionPhotos';
import { createThemedStyles, useTheme } from '@/lib/theme';
import { PhotoImage } from './PhotoImage';

interface PhotoGridProps {
  photos: readonly DisplayPhoto[];
  onOpen?: (index: number) => void;
  onRemove?: (photo: DisplayPhoto) => void;
  /** Shows a last tile that adds a photo. */
  onAdd?: () => void;
  isAdding?: boolean;
}

/** Square thumbnails, three to a row. */
export function PhotoGrid({ photos, onOpen, onRemove, onAdd, isAdding }: PhotoGridProps) {
  const { t } = useTranslation('sessions');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const position = { number: index + 1, total: photos.length };
        const label = t('photos.position', position);
        const image = (
          <>
            <Icon icon={ImageIcon} color="textSecondary" />
            <PhotoImage
              photo={photo}
              label={onOpen ? undefined : label}
              style={StyleSheet.absoluteFill}
            />
          </>
        );
        return (
          <View key={photo.id} style={styles.cell}>
            {onOpen ? (
              <Touchable aria-label={label} onPress={() => onOpen(index)} style={styles.tile}>
                {image}
              </Touchable>
            ) : (
              <View style={styles.tile}>{image}</View>
            )}
            {onRemove && (
              <Touchable
                aria-label={t('photos.remove', position)}
                onPress={() => onRemove(photo)}
                style={styles.removeTarget}
              >
                <View style={styles.removeCircle}>
                  <Icon icon={X} size={16} color="onOverlay" />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
      {onAdd && (
        <View style={styles.cell}>
          <Touchable
            aria-label={t('photos.add')}
            aria-busy={isAdding}
            disabled={isAdding}
            onPress={onAdd}
            style={styles.tile}
          >
            {isAdding ? (
              <ActivityIndicator aria-hidden color={colors.textSecondary} />
            ) : (
              <Icon icon={ImagePlus} size={24} color="accentText" />
            )}
            <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.3}>
              {t('photos.add')}
            </Text>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.surface,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeCircle: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.overlay },
}));
