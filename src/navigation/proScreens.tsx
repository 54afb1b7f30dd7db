import type { PathConfigMap } from '@react-navigation/native';
import type { ProBenefit } from '@/lib/pro/benefits';
import { BadgesScreen } from '@/screens/pro/BadgesScreen';
import { CompareBadgesScreen } from '@/screens/pro/CompareBadgesScreen';
import { PaywallScreen } from '@/screens/pro/PaywallScreen';
import { StreakFreezeScreen } from '@/screens/pro/StreakFreezeScreen';
import { YearInReviewScreen } from '@/screens/pro/YearInReviewScreen';
import { Stack } from './Stack';

export type ProParamList = {
  Paywall: { benefit?: ProBenefit } | undefined;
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

const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

export const proScreens = (
  <Stack.Group>
    <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP} />
    <Stack.Screen name="Badges" component={BadgesScreen} />
    <Stack.Screen name="CompareBadges" component={CompareBadgesScreen} />
    <Stack.Screen name="StreakFreeze" component={StreakFreezeScreen} />
    <Stack.Screen name="YearInReview" component={YearInReviewScreen} options={SLIDE_UP} />
  </Stack.Group>
);
