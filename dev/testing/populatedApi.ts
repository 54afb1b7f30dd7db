import { createUser } from '../memory-api/account';
import {
  createCondition,
  createParkPhoto,
  createReview,
  createSubmission,
  mountCommunity,
  OTHER_RIDER,
} from '../memory-api/community';
import { createMemoryApi, type MemoryApi } from '../memory-api/core';
import { createFeedItem, mountFeed } from '../memory-api/feed';
import { createRider, mountFriends } from '../memory-api/friends';
import { createLeaderboardItems, mountLeaderboards } from '../memory-api/leaderboards';
import { mountModeration } from '../memory-api/moderation';
import { createPack, mountPacks } from '../memory-api/packs';
import { createPark, mountParks } from '../memory-api/parks';
import { createBadge, mountBadges, mountStats } from '../memory-api/pro';
import { createSession, mountSessions } from '../memory-api/sessions';

/** A Pro moderator, for whom no screen is locked. */
export const user = createUser({
  isPro: true,
  proUntil: '2099-01-01T00:00:00Z',
  isModerator: true,
  totalSessions: 1,
});
export const park = createPark({ saved: true, photoCount: 1 });
export const session = createSession({ notes: 'Landed the kickflip.', trickTags: ['kickflip'] });
export const friend = createRider('mika', { relationship: 'friend' });

/** An API with records for every screen, so that each one renders all of its sections. */
export function createPopulatedApi(): MemoryApi {
  const api = createMemoryApi();
  const badge = createBadge();
  const submission = createSubmission();
  mountParks(api, [park]);
  mountCommunity(api, {
    reviews: [createReview()],
    conditions: [createCondition()],
    photos: [createParkPhoto('photo')],
    submissions: [submission],
  });
  mountModeration(api, { parks: [{ ...submission, submitter: OTHER_RIDER }] });
  mountSessions(api, { sessions: [session] });
  mountStats(api, { basic: { totalSessions: 1, reviewYears: [2026] } });
  mountBadges(api, [{ badge, unlockedAt: session.endedAt, progress: 7 }], [badge]);
  mountLeaderboards(api, { items: createLeaderboardItems(10) });
  mountFeed(api, [createFeedItem(friend.handle)]);
  mountFriends(api, [friend]);
  mountPacks(api, [createPack({ parks: [park] })]);
  api.on('get', '/badges/comparison/{handle}', () => ({
    friend,
    items: [{ badge, viewerHasBadge: true, friendHasBadge: false }],
  }));
  return api;
}
