import { useParkConditions } from '@/hooks/community/useConditions';
import { useParkPhotos } from '@/hooks/community/useParkPhotos';
import { useParkRating, useReviewPreview } from '@/hooks/community/useReviews';
import { useParkFriends } from '@/hooks/friends/useRiders';
import { useParkVisits } from '@/hooks/sessions/useLog';

/**
 * Starts the requests of Park Detail's sections without waiting for the park. It must stay mounted
 * when the sections appear: a query that loses its last observer aborts its request.
 */
export function ParkSectionsPreloader({ parkId }: { parkId: string }) {
  useParkPhotos(parkId);
  useParkConditions(parkId);
  useParkFriends(parkId);
  useParkVisits(parkId);
  useParkRating(parkId);
  useReviewPreview(parkId);
  return null;
}
