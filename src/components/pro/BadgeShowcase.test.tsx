import { createMemoryApi } from '@dev/memory-api/core';
import { createBadge, mountBadges } from '@dev/memory-api/pro';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { BadgeShowcase } from './BadgeShowcase';

const badge = createBadge();

test('an emblem opens its badge’s criteria', async () => {
  const api = createMemoryApi();
  mountBadges(api, [], [badge]);
  await renderScreen(BadgeShowcase, { api });

  fireEvent.press(await screen.findByRole('button', { name: 'Full Week' }));

  expect(screen.getByText('Ride 7 days in a row')).toBeOnTheScreen();
});

test.each([
  [null, /Earn your first badge/],
  ['2026-06-15T20:00:00Z', /Pin your favourites/],
])('an empty showcase with a badge unlocked at %s prompts %s', async (unlockedAt, name) => {
  const api = createMemoryApi();
  mountBadges(api, [{ badge, unlockedAt, progress: 0 }]);
  const { onNavigate } = await renderScreen(BadgeShowcase, { api });

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith('Badges');
});
