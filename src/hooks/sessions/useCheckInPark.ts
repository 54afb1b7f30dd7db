import { usePark } from '@/hooks/explore/usePark';
import { useNearestParks } from '@/hooks/explore/useParkList';
import type { Park, ParkDetail } from '@/lib/api/parks';

export type CheckInPark = Park & Pick<ParkDetail, 'status'>;

/** Uses Explore's copy of the park until its detail loads, so that a weak signal delays nothing. */
export function useCheckInPark(parkId: string) {
  const query = usePark(parkId);
  const listedPark = useNearestParks().find(({ id }) => id === parkId);
  // Explore lists approved parks only.
  const park: CheckInPark | undefined =
    query.data ?? (listedPark && { ...listedPark, status: 'approved' });
  return { park, query };
}
