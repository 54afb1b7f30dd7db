import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ParkPicture } from '@/components/explore/ParkPicture';
import { Icon, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants';
import type { FeedPark } from '@/lib/api/feed';
import { createThemedStyles } from '@/lib/theme';

interface SessionParkLinkProps {
  park: FeedPark;
  /** A row instead of a cover, which leaves the space to the session's own photos. */
  isCompact: boolean;
}

export function SessionParkLink({ park, isCompact }: SessionParkLinkProps) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const styles = useStyles();
  const link = {
    'aria-label': t('feed.openPark', { name: park.name }),
    onPress: () => navigation.navigate('ParkDetail', { parkId: park.id }),
  };

  if (isCompact) {
    return (
      <Touchable {...link} style={styles.row}>
        <View style={styles.thumbnail}>
          <ParkPicture park={park} />
        </View>
        <Text variant="bodyStrong" style={styles.rowName}>
          {park.name}
        </Text>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Touchable>
    );
  }
  return (
    <Touchable {...link} style={styles.cover}>
      <ParkPicture park={park} />
      <View style={styles.coverName}>
        <Text variant="control" color="onOverlay" numberOfLines={2}>
          {park.name}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 40, height: 40, overflow: 'hidden', borderRadius: spacing.sm },
  rowName: { flex: 1 },
  cover: {
    minHeight: 150,
    alignItems: 'flex-start',
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
  },
  coverName: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.overlay,
  },
}));
