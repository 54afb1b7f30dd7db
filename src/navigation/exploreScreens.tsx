import type { PathConfigMap } from '@react-navigation/native';
import { ParkDetailScreen } from '@/screens/explore/ParkDetailScreen';
import { SavedParksScreen } from '@/screens/explore/SavedParksScreen';
import { Stack } from './Stack';

export type ExploreParamList = {
  ParkDetail: { parkId: string };
  SavedParks: undefined;
};

export const exploreLinks: PathConfigMap<ExploreParamList> = {
  ParkDetail: 'parks/:parkId',
  SavedParks: 'saved-parks',
};

export const exploreScreens = (
  <Stack.Group>
    <Stack.Screen name="ParkDetail" component={ParkDetailScreen} />
    <Stack.Screen name="SavedParks" component={SavedParksScreen} />
  </Stack.Group>
);
