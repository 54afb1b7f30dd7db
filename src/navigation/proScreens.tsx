import type { PathConfigMap } from '@react-navigation/native';
import { Stack } from './Stack';

export type ProParamList = {
  Paywall:
    | {
        benefit?:
          | 'history'
          | 'stats'
          | 'freeze'
          | 'leaderboards'
          | 'offlineMaps'
          | 'yearInReview'
          | 'badges';
      }
    | undefined;
  Badges: undefined;
  CompareBadges: { handle: string };
  StreakFreeze: undefined;
  YearInReview: { year?: number } | undefined;
};

export const proLinks: PathConfigMap<ProParamList> = {
  Paywall: 'pro',
  Badges: 'badges',
  CompareBadges: 'riders/:handle/badges',
  StreakFreeze: 'streak-freeze',
  YearInReview: { path: 'year-in-review', parse: { year: Number } },
};

export const proScreens = <Stack.Group>{null}</Stack.Group>;
