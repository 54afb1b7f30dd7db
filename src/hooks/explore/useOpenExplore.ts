import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { EMPTY_FILTERS, type ParkFilters } from '@/lib/parks/filters';
import { filtersAtom } from '@/lib/stores/explore';

/** Returns a function that opens Explore. Given `filters` replace all the current ones. */
export function useOpenExplore(): (filters?: Partial<ParkFilters>) => void {
  const navigation = useNavigation();
  const setFilters = useSetAtom(filtersAtom);
  return useCallback(
    (filters) => {
      if (filters) setFilters({ ...EMPTY_FILTERS, ...filters });
      navigation.navigate('Tabs', { screen: 'Explore' }, { pop: true });
    },
    [navigation, setFilters],
  );
}
