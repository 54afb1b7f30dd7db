import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Park } from '@/lib/api/parks';

/** The average rating and the review count; nothing for a park without reviews. */
export function RatingSummary({ park }: { park: Pick<Park, 'avgRating' | 'reviewCount'> }) {
  const { t } = useTranslation('explore');
  const { formatNumber } = useFormat();
  if (park.avgRating === null) {
    return null;
  }
  const rating = formatNumber(park.avgRating, 1);
  return (
    <Row gap="xs" role="img" aria-label={t('card.rating', { rating, count: park.reviewCount })}>
      <Icon icon={Star} size={14} color="star" filled />
      <Text variant="captionStrong">{rating}</Text>
      <Text variant="caption" color="textSecondary">
        ({formatNumber(park.reviewCount)})
      </Text>
    </Row>
  );
}
