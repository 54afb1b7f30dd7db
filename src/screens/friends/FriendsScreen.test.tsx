import { createMemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { mountFeed } from '@dev/memory-api/feed';
import { createRider, mountFriends } from '@dev/memory-api/friends';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import type { PublicProfile } from '@/lib/api/friends';
import { FriendsScreen } from './FriendsScreen';

async function renderView(name: RegExp, ...riders: PublicProfile[]) {
  const api = createMemoryApi();
  mountFeed(api);
  mountFriends(api, riders);
  const result = await renderScreen(FriendsScreen, { api });
  fireEvent.press(screen.getByRole('tab', { name }));
  return result;
}

const createRequester = (handle: string) =>
  createRider(handle, { relationship: 'request_received' });

test('the Requests segment counts the waiting requests', async () => {
  await renderView(/Activity/, createRequester('juno'), createRequester('theo'));

  expect(await screen.findByRole('tab', { name: 'Requests · 2' })).toBeOnTheScreen();
});

test('a friend opens their profile', async () => {
  const { onNavigate } = await renderView(
    /Friends/,
    createRider('juno', { relationship: 'friend' }),
  );

  fireEvent.press(await screen.findByText('juno'));

  expect(onNavigate).toHaveBeenCalledWith('PublicProfile', { handle: 'juno' });
});

test('an accepted rider moves to the friend list', async () => {
  await renderView(/Requests/, createRequester('juno'));

  fireEvent.press(await screen.findByRole('button', { name: 'Accept juno’s request' }));
  await screen.findByText('No requests');
  fireEvent.press(screen.getByRole('tab', { name: 'Friends' }));

  expect(await screen.findByText('juno')).toBeOnTheScreen();
});

test.each([
  ['request_received', 'Decline juno’s request'],
  ['request_sent', 'Cancel your request to juno'],
] as const)('a %s leaves the list after "%s"', async (relationship, name) => {
  const juno = createRider('juno', { relationship });
  await renderView(/Requests/, juno);

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
  expect(juno.relationship).toBe('none');
});

test('accepting a withdrawn request says so', async () => {
  const { api } = await renderView(/Requests/, createRequester('juno'));
  api.on('post', '/friend-requests/{id}/accept', () => {
    throw new MemoryApiError(409, 'request_withdrawn');
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Accept juno’s request' }));

  expect(await screen.findByText('That request was taken back.')).toBeOnTheScreen();
});
