import { createUser } from '@dev/memory-api/account';
import { createMemoryApi } from '@dev/memory-api/core';
import { createFeedItem, mountFeed } from '@dev/memory-api/feed';
import { createRider, mountFriends } from '@dev/memory-api/friends';
import { emitAppState } from '@dev/testing/appState';
import { renderScreen } from '@dev/testing/renderScreen';
import { createTestRealtime } from '@dev/testing/testRealtime';
import { act, screen, waitFor } from '@testing-library/react-native';
import { parkQueryKeys } from '@/hooks/explore/parkQueryKeys';
import { FriendsScreen } from '@/screens/friends/FriendsScreen';
import { useRealtime } from './useRealtime';

function LiveFriendsScreen(props: Parameters<typeof FriendsScreen>[0]) {
  useRealtime();
  return <FriendsScreen {...props} />;
}

async function renderLiveFeed() {
  const api = createMemoryApi();
  const items = [createFeedItem('remy', { actor: createUser() })];
  const realtime = createTestRealtime();
  mountFeed(api, items);
  mountFriends(api);
  const dependencies = { connectRealtime: realtime.connectRealtime };
  const { queryClient } = await renderScreen(LiveFriendsScreen, { api, dependencies });
  await screen.findByText('You');
  return { api, items, queryClient, listeners: realtime.getListeners(), ...realtime };
}

test('activity:new adds the item to the feed', async () => {
  const { items, listeners } = await renderLiveFeed();
  items.unshift(createFeedItem('mika'));

  act(() => listeners.events['activity:new']({ activityId: 'activity-mika', actorId: 'id-mika' }));

  expect(await screen.findByText('mika')).toBeOnTheScreen();
});

test('cheer:new shows on the own item', async () => {
  const { items, listeners } = await renderLiveFeed();
  items[0] = createFeedItem('remy', {
    actor: createUser(),
    cheerCount: 1,
    cheererHandles: ['mika'],
  });

  const cheer = { activityId: 'activity-remy', cheerCount: 1, handle: 'mika' };
  act(() => listeners.events['cheer:new'](cheer));

  expect(await screen.findByRole('button', { name: '1 cheer: mika cheered' })).toBeOnTheScreen();
});

test('friend:request updates the count of requests', async () => {
  const { api, listeners } = await renderLiveFeed();
  mountFriends(api, [createRider('juno', { relationship: 'request_received' })]);

  act(() => listeners.events['friend:request']({ handle: 'juno', isAccepted: false }));

  expect(await screen.findByRole('tab', { name: 'Requests · 1' })).toBeOnTheScreen();
});

test('an accepted request makes the loaded parks stale', async () => {
  const { listeners, queryClient } = await renderLiveFeed();
  const queryKey = parkQueryKeys.read('list', { friendsVisited: true }, { canOpenPacks: false });
  queryClient.setQueryData(queryKey, {});

  await act(async () => listeners.events['friend:request']({ handle: 'juno', isAccepted: true }));

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

test('a reconnection pulls what was missed', async () => {
  const { items, listeners } = await renderLiveFeed();
  items.unshift(createFeedItem('mika'));

  act(() => listeners.onConnect());

  expect(await screen.findByText('mika')).toBeOnTheScreen();
});

test('a revocation checks the token with the API', async () => {
  const { api, listeners } = await renderLiveFeed();

  act(() => listeners.onRevoked());

  await waitFor(() => expect(api.requests.at(-1)?.url).toBe('/me'));
});

test('the connection closes in the background', async () => {
  const { openConnections } = await renderLiveFeed();

  await emitAppState('background');

  expect(openConnections.size).toBe(0);
});

test('the connection opens again in the foreground', async () => {
  const { openConnections } = await renderLiveFeed();
  await emitAppState('background');

  await emitAppState('active');

  expect(openConnections.size).toBe(1);
});
