import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParamList } from './accountScreens';
import type { CommunityParamList } from './communityScreens';
import type { ExploreParamList, ExploreTabParamList } from './exploreScreens';
import type { OfflineParamList } from './offlineScreens';
import type { ProParamList } from './proScreens';
import type { RanksParamList, RanksTabParamList } from './ranksScreens';
import type { SessionsParamList, SessionsTabParamList } from './sessionsScreens';

export type TabParamList = ExploreTabParamList &
  SessionsTabParamList &
  RanksTabParamList & { Profile: undefined };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  CommunityParamList &
  ExploreParamList &
  OfflineParamList &
  ProParamList &
  RanksParamList &
  SessionsParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
