import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorState,
  SectionHeader,
  Stack,
  StarRatingInput,
  Text,
} from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useParkRating, useReviewPreview } from '@/hooks/community/useReviews';
import type { ParkDetail } from '@/lib/api/parks';
import type { OwnReview, ParkRating } from '@/lib/api/reviews';
import { ParkSectionContent } from './ParkSectionContent';
import { RatingCard } from './RatingCard';
import { ReviewCard, ReviewSkeletons } from './ReviewCard';

const PREVIEW_LINE_COUNT = 5;

function OwnReviewCard({ review }: { review: OwnReview }) {
  const { id, handle, discipline, isPro } = useMe();

  const author = { id, handle, discipline, isPro };
  return <ReviewCard review={{ ...review, author }} maxLineCount={PREVIEW_LINE_COUNT} />;
}

function RatingPrompt({ parkId, isFirst }: { parkId: string; isFirst: boolean }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <Card>
      <Stack align="center" gap="xs">
        <Text variant="bodyStrong" align="center">
          {t(isFirst ? 'reviews.promptFirst' : 'reviews.prompt')}
        </Text>
        <StarRatingInput
          label={t('reviews.rating')}
          stars={0}
          onChange={(stars) => navigation.navigate('WriteReview', { parkId, stars })}
        />
      </Stack>
    </Card>
  );
}

function ReviewPreview({ parkId, rating }: { parkId: string; rating: ParkRating }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const reviews = useReviewPreview(parkId);

  const { ownReview, reviewCount } = rating;
  return (
    <>
      <RatingCard rating={rating} />
      {ownReview && <OwnReviewCard review={ownReview} />}
      {reviews.items
        .filter(({ id }) => id !== ownReview?.id)
        .map((review) => (
          <ReviewCard key={review.id} review={review} maxLineCount={PREVIEW_LINE_COUNT} />
        ))}
      {reviews.error && !reviews.firstPage && (
        <ErrorState compact error={reviews.error} onRetry={reviews.refresh} />
      )}
      {reviewCount > 0 && (
        <Button
          variant="secondary"
          size="small"
          label={t('reviews.seeAll')}
          onPress={() => navigation.navigate('ParkReviews', { parkId })}
        />
      )}
      {!ownReview && <RatingPrompt parkId={parkId} isFirst={reviewCount === 0} />}
    </>
  );
}

function Reviews({ parkId }: { parkId: string }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const query = useParkRating(parkId);
  return (
    <>
      <SectionHeader
        title={t('reviews.title')}
        actionLabel={t(query.data?.ownReview ? 'reviews.edit' : 'reviews.write')}
        onAction={() => navigation.navigate('WriteReview', { parkId })}
      />
      <ParkSectionContent
        offlineMessage={t('reviews.offline')}
        query={query}
        skeleton={<ReviewSkeletons count={2} />}
      >
        {(rating) => <ReviewPreview parkId={parkId} rating={rating} />}
      </ParkSectionContent>
    </>
  );
}

export function ParkReviewsSection({ park }: { park: ParkDetail }) {
  if (park.status !== 'approved' && park.status !== 'closed') return null;
  return <Reviews parkId={park.id} />;
}
