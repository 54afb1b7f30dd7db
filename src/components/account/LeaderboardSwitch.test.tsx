import { MemoryApiError } from '@dev/memory-api/core';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LeaderboardSwitch } from './LeaderboardSwitch';

test('turning the switch off leaves the leaderboards', async () => {
  const { account } = await renderScreen(LeaderboardSwitch);

  fireEvent.press(screen.getByRole('switch'));

  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
  expect(account.user.isOnLeaderboards).toBe(false);
});

test('the switch responds before the server does', async () => {
  const { api } = await renderScreen(LeaderboardSwitch);
  api.on('patch', '/me', () => new Promise(() => {}));

  fireEvent.press(screen.getByRole('switch'));

  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});

test('a refused change rolls back and says why', async () => {
  const { api } = await renderScreen(LeaderboardSwitch);
  api.on('patch', '/me', () => {
    throw new MemoryApiError(429, 'rate_limited', { retryAfterSeconds: 120 });
  });

  fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText('That’s a lot at once. Try again in 2 min.')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});
