import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RiderRow } from '@/components/friends/RiderRow';
import {
  Banner,
  Card,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
  StarRating,
  Text,
} from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { ParkReview } from '@/lib/api/reviews';
import { createRange } from '@/lib/createRange';
import { ReportButton } from './ReportButton';

interface ReviewCardProps {
  review: ParkReview & { hidden?: boolean };
  maxLineCount?: number;
}

export function ReviewCard({ review, maxLineCount }: ReviewCardProps) {
  const { t } = useTranslation(['community', 'common']);
  const { formatRelativeTime } = useFormat();
  const isNarrow = useIsNarrowWindow();
  const isOwn = review.author.id === useMe().id;
  const isEdited = Date.parse(review.updatedAt) > Date.parse(review.createdAt);
  const caption = [
    isOwn ? t('reviews.own') : t(`common:disciplines.${review.author.discipline}`),
    formatRelativeTime(review.createdAt),
    isEdited && t('reviews.edited'),
  ];
  const stars = <StarRating stars={review.stars} />;
  const reportButton = !isOwn && (
    <ReportButton
      label={t('reviews.report', { handle: review.author.handle })}
      targetType="review"
      targetId={review.id}
    />
  );
  return (
    <Card testID="review-card" style={styles.card}>
      <RiderRow rider={review.author} subtitle={caption.filter(Boolean).join(' · ')}>
        {!isNarrow && stars}
      </RiderRow>
      {isNarrow && (
        <Row justify="space-between">
          {stars}
          {reportButton}
        </Row>
      )}
      <Row align="flex-end">
        <Text numberOfLines={maxLineCount} style={styles.text}>
          {review.text}
        </Text>
        {!isNarrow && reportButton}
      </Row>
      {review.hidden && <Banner tone="warning" icon={EyeOff} message={t('reviews.hidden')} />}
    </Card>
  );
}

export function ReviewSkeletons({ count }: { count: number }) {
  return (
    <SkeletonGroup>
      {createRange(count).map((key) => (
        <Card key={key} style={styles.card}>
          <Row gap="md">
            <Skeleton width={40} height={40} borderRadius={radius.pill} />
            <Stack flex gap="sm">
              <Skeleton width="45%" />
              <Skeleton width="60%" height={10} />
            </Stack>
          </Row>
          <Skeleton />
          <Skeleton width="70%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  text: { flex: 1 },
});
