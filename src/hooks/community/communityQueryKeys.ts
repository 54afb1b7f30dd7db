export const communityQueryKeys = {
  rating: (parkId: string) => ['community', 'rating', parkId],
  reviews: (parkId: string, query: object) => ['community', 'reviews', parkId, query],
  conditions: (parkId: string) => ['community', 'conditions', parkId],
  photos: (parkId: string) => ['community', 'photos', parkId],
  submissions: ['community', 'submissions'],
  ownEdits: ['community', 'ownEdits'],
  nearbyParks: (pin: object | undefined) => ['community', 'nearbyParks', pin],
  allModeration: ['moderation'],
  moderation: (list: 'counts' | 'parks' | 'edits' | 'flags' | 'actions') => ['moderation', list],
} as const;
