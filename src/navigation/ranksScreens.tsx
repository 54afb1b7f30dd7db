import type { PathConfigMap } from '@react-navigation/native';
import { Stack } from './Stack';

export const RanksScreen = () => null;
export const FriendsScreen = () => null;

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

export const ranksScreens = <Stack.Group>{null}</Stack.Group>;
