import type { Me } from '@/hooks/account/useMe';
import type { User } from '@/lib/api/account';
import type { MemoryApi } from './core';

export function createUser(overrides: Partial<Me> = {}): Me {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    handle: 'remy',
    discipline: 'skateboard',
    homeCountry: 'US',
    homeState: { id: 'US-CA', name: 'California' },
    homeCity: { id: 5368361, name: 'Los Angeles' },
    timeZone: 'America/Los_Angeles',
    language: 'en',
    isOnLeaderboards: true,
    isPro: false,
    proUntil: null,
    isModerator: false,
    createdAt: '2026-06-01T12:00:00Z',
    currentStreak: 0,
    longestStreak: 0,
    lastSessionDate: null,
    freezesAvailable: 0,
    totalSessions: 0,
    parksVisited: 0,
    pinnedBadgeIds: [],
    ...overrides,
  };
}

/** Serves `user`. Replace the result's `user` to change what later requests return. */
export function mountAccount(api: MemoryApi, user: User): { user: User } {
  const account = { user };

  api.on('get', '/me', () => account.user);
  api.on('patch', '/me', ({ body }) => {
    account.user = {
      ...account.user,
      timeZone: body.timeZone ?? account.user.timeZone,
      language: body.language ?? account.user.language,
      isOnLeaderboards: body.isOnLeaderboards ?? account.user.isOnLeaderboards,
    };
    return account.user;
  });
  api.on('post', '/profile', ({ body: { handle, discipline, homeCountry } }) => {
    account.user = { ...account.user, handle, discipline, homeCountry };
    return account.user;
  });
  api.on('delete', '/auth/session', () => undefined);
  return account;
}
