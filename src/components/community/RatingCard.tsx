import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ProgressBar, Row, Stack, StarRating, Text, useIsLargeText } from '@/components/ui';
import { spacing } from '@/constants';
import { useFormat } from '@/hooks/useFormat';
import type { ParkRating } from '@/lib/api/reviews';

export const STARS_DESCENDING = [5, 4, 3, 2, 1];

/** The average beside the share of each number of stars. Renders nothing without reviews. */
export function RatingCard({ rating }: { rating: ParkRating }) {
  const { t } = useTranslation('community');
  const { formatNumber } = useFormat();
  const { avgRating, reviewCount, starCounts } = rating;
  const isLargeText = useIsLargeText();
  if (avgRating === null) return null;
  return (
    <Card style={isLargeText ? styles.stackedCard : styles.card}>
      <Stack align="center" gap="xs" style={!isLargeText && styles.average}>
        <Text variant="display">{formatNumber(avgRating, 1)}</Text>
        <StarRating stars={Number(avgRating.toFixed(1))} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('reviews.count', { count: reviewCount })}
        </Text>
      </Stack>
      <Stack flex={!isLargeText} gap="xxs">
        {STARS_DESCENDING.map((stars) => {
          const count = starCounts[stars - 1] ?? 0;
          return (
            <Row key={stars}>
              <Text aria-hidden variant="caption" color="textSecondary" style={styles.stars}>
                {stars}
              </Text>
              <Stack flex>
                <ProgressBar
                  progress={count / reviewCount}
                  label={t('reviews.countWithStars', { count, stars })}
                  color="star"
                  height={6}
                />
              </Stack>
            </Row>
          );
        })}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  stackedCard: { gap: spacing.md },
  average: { maxWidth: '45%' },
  stars: { fontVariant: ['tabular-nums'] },
});
