import type { RequestDirection } from '@/lib/api/friends';

export const friendQueryKeys = {
  all: ['friends'],
  /** Every query whose riders carry a relationship to the viewer. */
  riders: ['friends', 'riders'],
  friends: ['friends', 'riders', 'list'],
  requests: (direction: RequestDirection) => ['friends', 'riders', 'requests', direction],
  search: (text: string) => ['friends', 'riders', 'search', text],
  profile: (handle: string) => ['friends', 'riders', 'profile', handle.toLowerCase()],
  blocked: ['friends', 'blocked'],
  feed: ['friends', 'feed'],
  cheerers: (activityId: string) => ['friends', 'cheerers', activityId],
  park: (parkId: string) => ['friends', 'park', parkId],
} as const;
