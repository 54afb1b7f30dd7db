import { useAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import type { Park } from '@/lib/api/parks';
import { recentParksAtom } from '@/lib/stores/explore';

const MAX_RECENT_PARK_COUNT = 10;

export function useRecentParks() {
  const [recentParks = [], setRecentParks] = useAtom(recentParksAtom);
  return { recentParks, clearRecentParks: () => setRecentParks([]) };
}

/** Moves `park` to the front of the recently viewed parks. */
export function useRecordParkView(park: Park): void {
  const [recentParks, setRecentParks] = useAtom(recentParksAtom);
  const isLoaded = recentParks !== undefined;
  const recordView = useEffectEvent((viewedPark: Park) => {
    const otherParks = (recentParks ?? []).filter(({ id }) => id !== viewedPark.id);
    // A condition report expires, so the stored copy omits it.
    const storedPark = { ...viewedPark, latestCondition: null };
    setRecentParks([storedPark, ...otherParks].slice(0, MAX_RECENT_PARK_COUNT));
  });
  useEffect(() => {
    if (isLoaded) recordView(park);
  }, [park, isLoaded]);
}
