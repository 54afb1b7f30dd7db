import PencilLine from 'lucide-react-native/icons/pencil-line';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RatingCard, STARS_DESCENDING } from '@/components/community/RatingCard';
import { ReviewCard, ReviewSkeletons } from '@/components/community/ReviewCard';
import {
  Chip,
  ChipGroup,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  Skeleton,
} from '@/components/ui';
import { radius } from '@/constants';
import { useParkRating, useParkReviews } from '@/hooks/community/useReviews';
import { usePark } from '@/hooks/explore/usePark';
import type { RootScreenProps } from '@/navigation/types';

const RATING_CARD_HEIGHT = 130;

interface StarFilterProps {
  stars: number | undefined;
  onChange: (stars: number | undefined) => void;
}

function StarFilter({ stars, onChange }: StarFilterProps) {
  const { t } = useTranslation(['community', 'ui']);
  return (
    <ChipGroup scroll role="radiogroup" aria-label={t('reviews.filter')}>
      <Chip
        role="radio"
        label={t('reviews.all')}
        selected={stars === undefined}
        onPress={() => onChange(undefined)}
      />
      {STARS_DESCENDING.map((count) => (
        <Chip
          key={count}
          role="radio"
          label={String(count)}
          aria-label={t('ui:stars', { count })}
          trailingIcon={Star}
          selected={stars === count}
          onPress={() => onChange(count)}
        />
      ))}
    </ChipGroup>
  );
}

export function ParkReviewsScreen({ route, navigation }: RootScreenProps<'ParkReviews'>) {
  const { t } = useTranslation('community');
  const { parkId } = route.params;
  const [stars, setStars] = useState<number>();
  const { data: park } = usePark(parkId);
  const {
    data: rating,
    isPending: isRatingPending,
    refetch: refetchRating,
  } = useParkRating(parkId);
  const reviews = useParkReviews(parkId, { stars });
  const openForm = () => navigation.navigate('WriteReview', { parkId });
  return (
    <Screen
      title={park?.name ?? t('reviews.title')}
      action={
        <IconButton
          icon={PencilLine}
          variant="accent"
          label={t(rating?.ownReview ? 'reviews.edit' : 'reviews.write')}
          onPress={openForm}
        />
      }
    >
      <PagedList
        query={{ ...reviews, refresh: () => Promise.all([reviews.refresh(), refetchRating()]) }}
        items={reviews.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReviewCard review={item} />}
        skeleton={<ReviewSkeletons count={5} />}
        header={
          rating?.reviewCount ? (
            <>
              <RatingCard rating={rating} />
              <StarFilter stars={stars} onChange={setStars} />
            </>
          ) : (
            isRatingPending && <Skeleton height={RATING_CARD_HEIGHT} borderRadius={radius.card} />
          )
        }
        empty={
          stars ? (
            <EmptyState
              sky="night"
              title={t('reviews.noMatchTitle', { stars })}
              message={t('reviews.noMatchMessage')}
              actionLabel={t('reviews.showAll')}
              onAction={() => setStars(undefined)}
            />
          ) : (
            <EmptyState
              sky="sunset"
              icon={Star}
              title={t('reviews.emptyTitle')}
              message={t('reviews.emptyMessage')}
              actionLabel={t('reviews.write')}
              onAction={openForm}
            />
          )
        }
      />
    </Screen>
  );
}
