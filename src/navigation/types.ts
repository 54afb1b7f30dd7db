import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LogFilters } from '@/components/sessions/LogFilterBar';
import type { AccountParamList } from './accountScreens';
import type { CommunityParamList } from './communityScreens';
import type { ExploreParamList } from './exploreScreens';
import type { FriendsParamList } from './friendsScreens';
import type { OfflineParamList } from './offlineScreens';
import type { ProParamList } from './proScreens';
import type { SessionsParamList } from './sessionsScreens';

export type TabParamList = {
  Explore: undefined;
  Log: ({ view?: 'sessions' | 'stats' } & LogFilters) | undefined;
  Ranks: undefined;
  Friends: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  CommunityParamList &
  ExploreParamList &
  OfflineParamList &
  ProParamList &
  FriendsParamList &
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
