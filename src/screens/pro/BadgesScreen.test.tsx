import { createMemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { createBadge, mountBadges } from '@dev/memory-api/pro';
import { pressButton } from '@dev/testing/pressButton';
import { type RenderOptions, renderScreen } from '@dev/testing/renderScreen';
import { screen, waitFor } from '@testing-library/react-native';
import type { BadgeStatus } from '@/lib/api/badges';
import { BadgesScreen } from './BadgesScreen';

const UNLOCKED = ['warmed_up', 'full_week', 'scout', 'hooked'].map((id) => ({
  badge: createBadge({ id }),
  unlockedAt: '2026-06-15T20:00:00Z',
  progress: 7,
}));
const LOCKED_PASSPORT = {
  badge: createBadge({
    id: 'passport',
    rarity: 'epic',
    criteria: { metric: 'countries', threshold: 5 },
  }),
  unlockedAt: null,
  progress: 2,
};

function renderBadges(items: BadgeStatus[], me?: RenderOptions['me']) {
  const api = createMemoryApi();
  mountBadges(api, items);
  return renderScreen(BadgesScreen, { api, me });
}

test('a rider with no badge is sent to find a park', async () => {
  const { onNavigate } = await renderBadges([LOCKED_PASSPORT]);

  await pressButton('Find a park');

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Explore' });
});

test('a locked badge shows its rarity, progress and criteria, and cannot be pinned', async () => {
  await renderBadges([LOCKED_PASSPORT]);

  await pressButton('Passport, Epic, 2 of 5 countries, Locked');

  expect(screen.getByText('Ride in 5 countries')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pin/ })).toBeNull();
});

test('a badge newer than the app keeps the name that the server gave', async () => {
  await renderBadges([
    { ...LOCKED_PASSPORT, badge: createBadge({ id: 'new', name: 'Brand New' }) },
  ]);

  expect(await screen.findByText('Brand New')).toBeOnTheScreen();
});

test.each([
  { pins: [], tile: /^Scout/, action: 'Pin to profile', expectedIds: ['scout'] },
  { pins: ['scout'], tile: /^Scout/, action: 'Unpin from profile', expectedIds: [] },
  {
    pins: ['warmed_up', 'full_week', 'scout'],
    tile: /^Hooked/,
    action: 'Pin instead of Warmed Up',
    expectedIds: ['full_week', 'scout', 'hooked'],
  },
])('"$action" saves $expectedIds', async ({ pins, tile, action, expectedIds }) => {
  const { api } = await renderBadges(UNLOCKED, { pinnedBadgeIds: pins });

  await pressButton(tile);
  await pressButton(action);

  await waitFor(() =>
    expect(api.requests).toContainEqual(
      expect.objectContaining({ body: { badgeIds: expectedIds } }),
    ),
  );
});

test('a pin shows at once and rolls back when the server refuses it', async () => {
  const { api } = await renderBadges(UNLOCKED);
  let refuse = () => {};
  const refusal = new Promise((_, reject) => {
    refuse = () => reject(new MemoryApiError(409, 'badge_locked'));
  });
  api.on('put', '/badges/pins', () => refusal);

  await pressButton(/^Scout/);
  await pressButton('Pin to profile');
  await screen.findByText('Pinned');
  refuse();

  expect(await screen.findByText('Unlock that badge before you pin it.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Pinned')).toBeNull());
});

test('a free rider with more badges than pins is offered Pro', async () => {
  const { onNavigate } = await renderBadges(UNLOCKED);

  await pressButton(/Show every badge/);

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { benefit: 'badges' });
});

test('a failed load can be retried', async () => {
  const api = createMemoryApi();
  await renderScreen(BadgesScreen, { api });
  await screen.findByRole('button', { name: 'Retry' });
  mountBadges(api, [...UNLOCKED, LOCKED_PASSPORT]);

  await pressButton('Retry');

  expect(await screen.findByText('4 of 5 unlocked')).toBeOnTheScreen();
});
