import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { type OwnReview, type ParkRating, type ReviewsQuery, reviewsApi } from '@/lib/api/reviews';
import type { Schemas } from '@/lib/api/types';
import { communityQueryKeys } from './communityQueryKeys';
import { useContribution } from './useContribution';

const PREVIEW_REVIEW_COUNT = 3;

export function useParkRating(parkId: string) {
  return useQuery({
    queryKey: communityQueryKeys.rating(parkId),
    queryFn: ({ signal }) => reviewsApi.getRating(parkId, signal),
  });
}

export function useParkReviews(parkId: string, query: Omit<ReviewsQuery, 'cursor'>) {
  return usePagedQuery({
    queryKey: communityQueryKeys.reviews(parkId, query),
    fetchPage: (cursor, signal) => reviewsApi.listReviews(parkId, { ...query, cursor }, signal),
  });
}

/** The few reviews that Park Detail shows. */
export function useReviewPreview(parkId: string) {
  return useParkReviews(parkId, { limit: PREVIEW_REVIEW_COUNT });
}

/** Stores the result at once, so that a form reopened before the refetch shows no old review. */
function useSetOwnReview(parkId: string): (ownReview: OwnReview | null) => void {
  const queryClient = useQueryClient();
  return (ownReview) =>
    queryClient.setQueryData<ParkRating>(
      communityQueryKeys.rating(parkId),
      (rating) => rating && { ...rating, ownReview },
    );
}

export function useSaveReview(parkId: string) {
  const setOwnReview = useSetOwnReview(parkId);
  return useContribution(async (review: Schemas['ReviewRequest']) => {
    setOwnReview(await reviewsApi.saveReview(parkId, review));
  });
}

export function useDeleteReview(parkId: string) {
  const setOwnReview = useSetOwnReview(parkId);
  return useContribution(async () => {
    await reviewsApi.deleteReview(parkId);
    setOwnReview(null);
  });
}
