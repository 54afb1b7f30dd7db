import { createMemoryApi } from '@dev/memory-api/core';
import { createRider, mountFriends } from '@dev/memory-api/friends';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PublicProfile } from '@/lib/api/friends';
import { PublicProfileScreen } from './PublicProfileScreen';

async function renderProfile(overrides: Partial<PublicProfile> = {}) {
  const api = createMemoryApi();
  const blockedIds = new Set<string>();
  mountFriends(api, [createRider('juno', overrides)], blockedIds);
  const result = await renderScreen(PublicProfileScreen, { api, params: { handle: 'juno' } });
  await screen.findByRole('heading', { name: 'juno' });
  return { ...result, blockedIds };
}

async function chooseFromMenu(name: string) {
  fireEvent.press(screen.getByRole('button', { name: 'More actions' }));
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('shows the streak and both counts', async () => {
  await renderProfile({ currentStreak: 7, totalSessions: 1147, parksVisited: 38 });

  for (const label of ['Day streak: 7', 'Sessions: 1,147', 'Parks: 38']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a stranger can be added', async () => {
  await renderProfile();

  fireEvent.press(screen.getByRole('button', { name: 'Add friend' }));

  expect(await screen.findByRole('button', { name: 'Cancel request' })).toBeOnTheScreen();
});

test('badges can be compared with a friend', async () => {
  const { onNavigate } = await renderProfile({ relationship: 'friend' });

  fireEvent.press(screen.getByRole('button', { name: 'Compare' }));

  expect(onNavigate).toHaveBeenCalledWith('CompareBadges', { handle: 'juno' });
});

test('unfriending asks first', async () => {
  await renderProfile({ relationship: 'friend' });

  await chooseFromMenu('Unfriend');
  await screen.findByText('Unfriend juno?');
  fireEvent.press(screen.getByRole('button', { name: 'Unfriend' }));

  expect(await screen.findByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
});

test('blocking asks first and then leaves the profile', async () => {
  const { blockedIds, onGoBack } = await renderProfile();

  await chooseFromMenu('Block');
  await screen.findByText('Block juno?');
  fireEvent.press(screen.getByRole('button', { name: 'Block' }));

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect([...blockedIds]).toEqual(['id-juno']);
});

test('a rider can be reported', async () => {
  const { onNavigate } = await renderProfile();

  await chooseFromMenu('Report');

  const target = { targetType: 'user', targetId: 'id-juno' };
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ReportProblem', target));
});

test('the own profile has no menu', async () => {
  await renderProfile({ relationship: 'self' });

  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

test('a cached profile disappears once the server no longer has it', async () => {
  const { api, queryClient } = await renderProfile();

  mountFriends(api, []);
  await act(() => queryClient.refetchQueries());

  expect(await screen.findByText('Rider not found')).toBeOnTheScreen();
});
