import type { PathConfigMap } from '@react-navigation/native';
import { Stack } from './Stack';

export type CommunityParamList = {
  WriteReview: { parkId: string };
  ParkReviews: { parkId: string };
  ReportConditions: { parkId: string };
  ParkGallery: { parkId: string };
  SubmitPark: undefined;
  MySubmissions: undefined;
  SuggestEdit: { parkId: string };
  ReportProblem: { targetType: 'park' | 'review' | 'photo' | 'user'; targetId: string };
  Moderation: undefined;
  CommunityRules: undefined;
};

export const communityLinks: PathConfigMap<CommunityParamList> = {
  ParkReviews: 'parks/:parkId/reviews',
  ParkGallery: 'parks/:parkId/photos',
  SubmitPark: 'submit-park',
  MySubmissions: 'submissions',
  Moderation: 'moderation',
  CommunityRules: 'community-rules',
};

export const communityScreens = <Stack.Group>{null}</Stack.Group>;

/** Also reachable before sign-in. */
export const publicCommunityScreens = <Stack.Group>{null}</Stack.Group>;
