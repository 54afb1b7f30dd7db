import type { PublicProfile, Relationship } from '@/lib/api/friends';
import { createPage, type MemoryApi, MemoryApiError } from './core';

export function createRider(handle: string, overrides: Partial<PublicProfile> = {}): PublicProfile {
  return {
    id: `id-${handle}`,
    handle,
    discipline: 'skateboard',
    isPro: false,
    relationship: 'none',
    currentStreak: 0,
    totalSessions: 0,
    parksVisited: 0,
    longestStreak: 0,
    badgeCount: 0,
    showcase: [],
    ...overrides,
  };
}

/** Serves `riders` by their `relationship`. Writes change `riders` and `blockedIds` in place. */
export function mountFriends(
  api: MemoryApi,
  riders: PublicProfile[] = [],
  blockedIds = new Set<string>(),
): void {
  function listRiders(isMatch: (rider: PublicProfile) => boolean, query: object) {
    const matches = riders.filter(isMatch);
    return { ...createPage(matches, query), totalCount: matches.length };
  }

  function findRider(isMatch: (rider: PublicProfile) => boolean): PublicProfile {
    const rider = riders.find(isMatch);
    if (!rider) throw new MemoryApiError(404, 'not_found');
    return rider;
  }

  function setRelationship(relationship: Relationship) {
    return ({ path }: { path: { id: string } }) => {
      findRider((rider) => rider.id === path.id).relationship = relationship;
      return { relationship };
    };
  }

  api.on('get', '/riders', ({ query }) =>
    listRiders((rider) => rider.handle.startsWith(query.query), query),
  );
  api.on('get', '/riders/{handle}', ({ path }) =>
    findRider(({ handle }) => handle === path.handle),
  );
  api.on('get', '/friends', ({ query }) =>
    listRiders((rider) => rider.relationship === 'friend', query),
  );
  api.on('get', '/friend-requests', ({ query }) =>
    listRiders((rider) => rider.relationship === `request_${query.direction}`, query),
  );
  api.on('get', '/parks/{id}/friends', () =>
    listRiders((rider) => rider.relationship === 'friend', {}),
  );
  api.on('get', '/blocks', ({ query }) => listRiders((rider) => blockedIds.has(rider.id), query));

  api.on('put', '/friend-requests/{id}', setRelationship('request_sent'));
  api.on('delete', '/friend-requests/{id}', setRelationship('none'));
  api.on('post', '/friend-requests/{id}/accept', setRelationship('friend'));
  api.on('post', '/friend-requests/{id}/decline', setRelationship('none'));
  api.on('delete', '/friends/{id}', setRelationship('none'));
  api.on('put', '/blocks/{id}', ({ path }) => void blockedIds.add(path.id));
  api.on('delete', '/blocks/{id}', ({ path }) => void blockedIds.delete(path.id));
}
