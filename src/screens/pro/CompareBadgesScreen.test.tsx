import { createMemoryApi } from '@dev/memory-api/core';
import { createBadge } from '@dev/memory-api/pro';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen } from '@testing-library/react-native';
import { CompareBadgesScreen } from './CompareBadgesScreen';

const params = { handle: 'mika' };

test('groups badges by who holds them, under both scores', async () => {
  const api = createMemoryApi();
  api.on('get', '/badges/comparison/{handle}', ({ path: { handle } }) => ({
    friend: { id: 'friend-1', handle, discipline: 'bmx' as const, isPro: false },
    items: [
      { badge: createBadge({ id: 'scout' }), viewerHasBadge: true, friendHasBadge: true },
      { badge: createBadge({ id: 'passport' }), viewerHasBadge: false, friendHasBadge: true },
    ],
  }));
  await renderScreen(CompareBadgesScreen, { api, params });

  expect(await screen.findByLabelText('mika: 2 badges')).toBeOnTheScreen();
  expect(screen.getByLabelText('You: 1 badge')).toBeOnTheScreen();
  expect(screen.getAllByText(/·|Scout|Passport/).map((text) => text.props.children)).toEqual([
    'Only mika · 1',
    'Passport',
    'Both of you · 1',
    'Scout',
  ]);
});

test('explains that only friends can compare', async () => {
  await renderScreen(CompareBadgesScreen, { params });

  expect(await screen.findByText(/once you and mika are friends/)).toBeOnTheScreen();
});
