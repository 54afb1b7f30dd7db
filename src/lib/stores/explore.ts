import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Park } from '@/lib/api/parks';
import { EMPTY_FILTERS } from '@/lib/parks/filters';
import { createStoredAtom } from './createStoredAtom';

const FILTERS_KEY = 'rollcall.explore.filters';
const RECENT_PARKS_KEY = 'rollcall.explore.recentParks';

export const filtersAtom = createStoredAtom(FILTERS_KEY, EMPTY_FILTERS);

/** Most recently viewed first. */
export const recentParksAtom = createStoredAtom<Park[]>(RECENT_PARKS_KEY, []);

export function deleteExploreState(): Promise<void> {
  return AsyncStorage.multiRemove([FILTERS_KEY, RECENT_PARKS_KEY]);
}
