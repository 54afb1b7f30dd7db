import type { PathConfigMap } from '@react-navigation/native';
import { Stack } from './Stack';

export const ExploreScreen = () => null;

export type ExploreTabParamList = { Explore: undefined };

export type ExploreParamList = {
  ParkDetail: { parkId: string };
  SavedParks: undefined;
};

export const exploreLinks: PathConfigMap<ExploreParamList> = {
  ParkDetail: 'parks/:parkId',
  SavedParks: 'saved-parks',
};

export const exploreScreens = <Stack.Group>{null}</Stack.Group>;
