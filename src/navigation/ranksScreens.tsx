import type { PathConfigMap } from '@react-navigation/native';
import { BlockedRidersScreen } from '@/screens/friends/BlockedRidersScreen';
import { FindFriendsScreen } from '@/screens/friends/FindFriendsScreen';
import { PublicProfileScreen } from '@/screens/friends/PublicProfileScreen';
import { Stack } from './Stack';

export { FriendsScreen } from '@/screens/friends/FriendsScreen';
export { RanksScreen } from '@/screens/ranks/RanksScreen';

export type RanksTabParamList = { Ranks: undefined; Friends: undefined };

export type RanksParamList = {
  PublicProfile: { handle: string };
  FindFriends: undefined;
  BlockedRiders: undefined;
};

export const ranksLinks: PathConfigMap<RanksParamList> = {
  PublicProfile: 'riders/:handle',
  FindFriends: 'find-friends',
  BlockedRiders: 'blocked-riders',
};

export const ranksScreens = (
  <Stack.Group>
    <Stack.Screen name="PublicProfile" component={PublicProfileScreen} />
    <Stack.Screen name="FindFriends" component={FindFriendsScreen} />
    <Stack.Screen name="BlockedRiders" component={BlockedRidersScreen} />
  </Stack.Group>
);
