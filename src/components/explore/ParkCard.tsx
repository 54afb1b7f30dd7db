import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ConditionSummary } from '@/components/community/ConditionSummary';
import { Card, Icon, Row, Stack, Tag, Text, useIsLargeText } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useFormatPlace } from '@/hooks/explore/useFormatPlace';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Park } from '@/lib/api/parks';
import { type Coordinates, getDistanceMeters } from '@/lib/geo/distance';
import { memoByValue } from '@/lib/query/memoByValue';
import { createThemedStyles } from '@/lib/theme';
import { ParkPicture } from './ParkPicture';
import { RatingSummary } from './RatingSummary';

const MAX_TAG_COUNT = 3;
const MAX_THUMBNAIL_SIZE = 88;
const THUMBNAIL_WIDTH_RATIO = 0.226;

function getTagLabels(park: Park, t: TFunction<'explore'>): string[] {
  const labels = [
    ...park.features.map((feature) => t(`features.${feature}`)),
    park.admission === 'free' && t('admissions.free'),
    park.kidFriendly && t('filters.chips.kidFriendly'),
    park.surface && t(`surfaces.${park.surface}`),
    park.indoor && t('filters.chips.indoor'),
    park.lit && t('filters.chips.lit'),
  ];
  return labels.filter((label) => typeof label === 'string').slice(0, MAX_TAG_COUNT);
}

function Thumbnail({ park }: { park: Park }) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const size = Math.min(useWindowDimensions().width * THUMBNAIL_WIDTH_RATIO, MAX_THUMBNAIL_SIZE);
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <ParkPicture park={park} />
      {park.visited && (
        <View role="img" aria-label={t('card.visited')} style={styles.visitedMark}>
          <Icon icon={Check} size={14} color="accent" />
        </View>
      )}
    </View>
  );
}

interface ParkCardProps {
  park: Park;
  /** The distance is shown from here. */
  origin?: Coordinates;
}

function ParkSummary({ park, origin }: ParkCardProps) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const { formatDistance } = useFormat();
  const formatPlace = useFormatPlace();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const tagLabels = getTagLabels(park, t);
  return (
    <>
      <Text variant="caption" color="textSecondary" numberOfLines={fontScale > 1 ? 2 : 1}>
        {origin && (
          <>
            <Text variant="captionStrong">{formatDistance(getDistanceMeters(origin, park))}</Text>
            {' · '}
          </>
        )}
        {isNarrow && origin && park.city ? park.city.name : formatPlace(park)}
      </Text>
      <Row wrap style={styles.status}>
        {park.avgRating === null ? (
          <Text variant="caption" color="textSecondary">
            {t('card.noReviews')}
          </Text>
        ) : (
          <RatingSummary park={park} />
        )}
        {park.latestCondition && <ConditionSummary condition={park.latestCondition} />}
      </Row>
      {tagLabels.length > 0 && (
        <Row wrap gap="xs" style={styles.tags}>
          {tagLabels.map((label) => (
            <Tag key={label} label={label} />
          ))}
        </Row>
      )}
    </>
  );
}

/** A park's summary, which opens Park Detail. Large text runs under the thumbnail. */
export const ParkCard = memoByValue(function ParkCard({ park, origin }: ParkCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const summary = <ParkSummary park={park} origin={origin} />;
  return (
    <Card
      testID="park-card"
      style={styles.card}
      onPress={() => navigation.navigate('ParkDetail', { parkId: park.id })}
    >
      <Row style={styles.row}>
        <Thumbnail park={park} />
        <Stack flex gap="xxs">
          <Text
            variant="subheading"
            align="left"
            numberOfLines={isLargeText ? 3 : 2}
            style={styles.name}
          >
            {park.name}
          </Text>
          {!isLargeText && summary}
        </Stack>
      </Row>
      {isLargeText && summary}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs, padding: spacing.md },
  row: { gap: 14 },
  thumbnail: { alignSelf: 'flex-start', overflow: 'hidden', borderRadius: radius.thumbnail },
  visitedMark: {
    position: 'absolute',
    top: 6,
    left: 6,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.overlay,
  },
  name: { fontSize: 16, lineHeight: 21 },
  status: { rowGap: 0 },
  tags: { marginTop: spacing.xxs },
}));
