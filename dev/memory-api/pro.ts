import type { Badge, BadgeStatus } from '@/lib/api/badges';
import type { AdvancedStats, YearInReview } from '@/lib/api/stats';
import type { Schemas } from '@/lib/api/types';
import type { MemoryApi } from './core';

export function createBadge(overrides: Partial<Badge> = {}): Badge {
  return {
    id: 'full_week',
    name: 'Full Week',
    category: 'streak',
    rarity: 'rare',
    criteria: { metric: 'streakDays', threshold: 7 },
    ...overrides,
  };
}

export function mountBadges(
  api: MemoryApi,
  items: BadgeStatus[] = [],
  showcase: Badge[] = [],
): void {
  api.on('get', '/badges', () => ({ items, showcase }));
  api.on('put', '/badges/pins', () => undefined);
}

export function createYearInReview(overrides: Partial<YearInReview> = {}): YearInReview {
  return {
    year: 2026,
    sessionCount: 30,
    rideDayCount: 28,
    rideSeconds: 45 * 3600,
    longestStreak: 6,
    sessionsByMonth: [0, 0, 2, 3, 4, 12, 5, 4, 0, 0, 0, 0],
    parkCount: 4,
    newParkCount: 3,
    topParks: [{ id: 'park-1', name: 'Venice Beach Skatepark', features: [], sessionCount: 20 }],
    topTricks: [{ name: 'Kickflip', sessionCount: 9 }],
    badges: [createBadge()],
    ...overrides,
  };
}

interface StatsRecords {
  basic?: Partial<Schemas['BasicStats']>;
  advanced?: Partial<AdvancedStats>;
  freezes?: Partial<Schemas['FreezeStatus']>;
  states?: Schemas['StateCompletion'][];
  mapShapes?: Schemas['StateMapShape'][];
}

export function mountStats(api: MemoryApi, records: StatsRecords = {}): void {
  const { basic, advanced, freezes, states = [], mapShapes = [] } = records;
  api.on('get', '/stats', () => ({
    currentStreak: 0,
    totalSessions: 0,
    parksVisited: 0,
    reviewYears: [],
    ...basic,
  }));
  api.on('get', '/stats/advanced', () => ({
    longestStreak: 0,
    startDate: '2026-05-17',
    sessionCounts: [0],
    averageSessionSeconds: null,
    sessionsPerWeek: 0,
    topParks: [],
    topTricks: [],
    ...advanced,
  }));
  api.on('get', '/stats/freezes', () => ({
    freezesAvailable: 0,
    freezesPerMonth: 2,
    nextGrantDate: null,
    pendingDates: [],
    frozenDates: [],
    ...freezes,
  }));
  api.on('get', '/stats/countries/{country}', () => ({ items: states }));
  api.on('get', '/stats/countries/{country}/map', () => ({
    width: 1000,
    height: 600,
    states: mapShapes,
    insets: [],
  }));
  api.on('get', '/stats/year-in-review', ({ query }) => {
    const year = query.year ?? basic?.reviewYears?.[0];
    return createYearInReview(year ? { year: Number(year) } : { sessionCount: 0 });
  });
}
