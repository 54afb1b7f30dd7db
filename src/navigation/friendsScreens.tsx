import type { PathConfigMap } from '@react-navigation/native';
import { BlockedRidersScreen } from '@/screens/friends/BlockedRidersScreen';
import { FindFriendsScreen } from '@/screens/friends/FindFriendsScreen';
import { PublicProfileScreen } from '@/screens/friends/PublicProfileScreen';
import { Stack } from './Stack';

export type FriendsParamList = {
  PublicProfile: { handle: string };
  FindFriends: undefined;
  BlockedRiders: undefined;
};

export const friendsLinks: PathConfigMap<FriendsParamList> = {
  PublicProfile: 'riders/:handle',
  FindFriends: 'find-friends',
  BlockedRiders: 'blocked-riders',
};

export const friendsScreens = (
  <Stack.Group>
    <Stack.Screen name="PublicProfile" component={PublicProfileScreen} />
    <Stack.Screen name="FindFriends" component={FindFriendsScreen} />
    <Stack.Screen name="BlockedRiders" component={BlockedRidersScreen} />
  </Stack.Group>
);
