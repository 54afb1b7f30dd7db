import type { PathConfigMap } from '@react-navigation/native';
import type { FlagTargetType } from '@/lib/api/contributions';
import type { Coordinates } from '@/lib/geo/distance';
import { CommunityRulesScreen } from '@/screens/community/CommunityRulesScreen';
import { ModerateParkScreen } from '@/screens/community/ModerateParkScreen';
import { ModerationHistoryScreen } from '@/screens/community/ModerationHistoryScreen';
import { ModerationScreen } from '@/screens/community/ModerationScreen';
import { MySubmissionsScreen } from '@/screens/community/MySubmissionsScreen';
import { ParkGalleryScreen } from '@/screens/community/ParkGalleryScreen';
import { ParkReviewsScreen } from '@/screens/community/ParkReviewsScreen';
import { ReportConditionsScreen } from '@/screens/community/ReportConditionsScreen';
import { ReportProblemScreen } from '@/screens/community/ReportProblemScreen';
import { SubmitParkScreen } from '@/screens/community/SubmitParkScreen';
import { SuggestEditScreen } from '@/screens/community/SuggestEditScreen';
import { WriteReviewScreen } from '@/screens/community/WriteReviewScreen';
import { EDGE_SWIPE_ONLY, Stack } from './Stack';

export type CommunityParamList = {
  WriteReview: { parkId: string; stars?: number };
  ParkReviews: { parkId: string };
  ReportConditions: { parkId: string };
  ParkGallery: { parkId: string };
  SubmitPark: undefined;
  MySubmissions: undefined;
  SuggestEdit: { parkId: string };
  ReportProblem: { targetType: FlagTargetType; targetId: string };
  Moderation: undefined;
  ModeratePark: {
    parkId: string;
    /** Lets the nearby parks load without waiting for the park. */
    position?: Coordinates;
    /** With it the park was reported; without it, it awaits approval. */
    flagId?: string;
  };
  ModerationHistory: undefined;
  CommunityRules: undefined;
};

export const communityLinks: PathConfigMap<CommunityParamList> = {
  ParkReviews: 'parks/:parkId/reviews',
  ParkGallery: 'parks/:parkId/photos',
  SubmitPark: 'submit-park',
  MySubmissions: 'submissions',
  Moderation: 'moderation',
  ModerationHistory: 'moderation/history',
  CommunityRules: 'community-rules',
};

export const communityScreens = (
  <>
    <Stack.Group>
      <Stack.Screen name="ParkReviews" component={ParkReviewsScreen} />
      <Stack.Screen name="ParkGallery" component={ParkGalleryScreen} />
      <Stack.Screen name="MySubmissions" component={MySubmissionsScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="ModeratePark" component={ModerateParkScreen} />
      <Stack.Screen name="ModerationHistory" component={ModerationHistoryScreen} />
    </Stack.Group>
    <Stack.Group screenOptions={{ animation: 'slide_from_bottom', ...EDGE_SWIPE_ONLY }}>
      <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
      <Stack.Screen name="ReportConditions" component={ReportConditionsScreen} />
      <Stack.Screen name="SubmitPark" component={SubmitParkScreen} />
      <Stack.Screen name="SuggestEdit" component={SuggestEditScreen} />
      <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
    </Stack.Group>
  </>
);

/** Also reachable before sign-in. */
export const publicCommunityScreens = (
  <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
);
