export const PRO_BENEFITS = [
  'history',
  'stats',
  'freeze',
  'leaderboards',
  'offlineMaps',
  'yearInReview',
  'badges',
] as const;

export type ProBenefit = (typeof PRO_BENEFITS)[number];
