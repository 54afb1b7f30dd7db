import { createUser } from '@dev/memory-api/account';
import { createMemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { createFeedItem, createFeedPark, mountFeed } from '@dev/memory-api/feed';
import { mountFriends } from '@dev/memory-api/friends';
import { queryConfetti } from '@dev/testing/queryConfetti';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as riderRowModule from '@/components/friends/RiderRow';
import type { FeedItem } from '@/lib/api/feed';
import { Feed } from './Feed';

function renderFeed(...items: FeedItem[]) {
  const api = createMemoryApi();
  mountFeed(api, items);
  mountFriends(api);
  return renderScreen(Feed, { api });
}

const findCheerButton = (handle: string) =>
  screen.findByRole('checkbox', { name: new RegExp(`^Cheer ${handle} on`) });

afterEach(() => jest.restoreAllMocks());

test('a session shows its length and tricks', async () => {
  const session = { id: 's', durationSeconds: 7800, trickTags: ['tre flip'], photoIds: [] };
  await renderFeed(createFeedItem('mika', { session }));

  expect(await screen.findByText(/^rode for 2 h 10 min/)).toBeOnTheScreen();
  expect(screen.getByText('tre flip')).toBeOnTheScreen();
});

test('a photo opens the viewer at that photo', async () => {
  const session = { id: 's', durationSeconds: null, trickTags: [], photoIds: ['a', 'b'] };
  const { onNavigate } = await renderFeed(createFeedItem('mika', { session }));

  fireEvent.press(await screen.findByRole('button', { name: 'Photo 2 of 2 by mika' }));

  expect(onNavigate).toHaveBeenCalledWith('PhotoViewer', { photoIds: ['a', 'b'], initialIndex: 1 });
});

test('a park that the rider has not ridden is marked', async () => {
  await renderFeed(createFeedItem('mika', { park: createFeedPark({ isNewToViewer: true }) }));

  expect(await screen.findByText(/^New to you/)).toBeOnTheScreen();
});

test('a review opens its park', async () => {
  const review = { id: 'r', stars: 4, text: 'Smooth ledges.' };
  const { onNavigate } = await renderFeed(
    createFeedItem('mika', { type: 'review', session: null, review }),
  );

  fireEvent.press(await screen.findByText('Smooth ledges.'));

  expect(onNavigate).toHaveBeenCalledWith('ParkDetail', { parkId: 'park-1' });
});

test('a cheer shows before the server answers', async () => {
  const { api } = await renderFeed(createFeedItem('mika', { cheerCount: 3 }));
  api.on('put', '/feed/{id}/cheer', () => new Promise<never>(() => {}));

  fireEvent.press(await findCheerButton('mika'));

  expect(await screen.findByRole('checkbox', { name: /4 cheers/, checked: true })).toBeVisible();
});

test('a cheer can be taken back', async () => {
  const item = createFeedItem('mika', { cheerCount: 1, isCheeredByViewer: true });
  await renderFeed(item);

  fireEvent.press(await findCheerButton('mika'));

  await waitFor(() => expect(item.cheerCount).toBe(0));
  expect(await screen.findByRole('checkbox', { checked: false })).toBeVisible();
});

test('a refused cheer is rolled back and explained', async () => {
  const { api } = await renderFeed(createFeedItem('mika', { cheerCount: 3 }));
  api.on('put', '/feed/{id}/cheer', () => {
    throw new MemoryApiError(400, 'bad_request');
  });

  fireEvent.press(await findCheerButton('mika'));

  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: /3 cheers/, checked: false })).toBeVisible();
});

test('a refetch that started before a cheer does not undo it', async () => {
  const item = createFeedItem('mika');
  const { api, queryClient } = await renderFeed(item);
  const cheerButton = await findCheerButton('mika');
  let answerRefetch = () => {};
  api.on('get', '/feed', async () => {
    const stalePage = { items: [{ ...item }], nextCursor: null };
    mountFeed(api, [item]);
    await new Promise<void>((resolve) => {
      answerRefetch = resolve;
    });
    return stalePage;
  });
  await act(async () => void queryClient.refetchQueries());

  fireEvent.press(cheerButton);
  await waitFor(() => expect([item.cheerCount, queryClient.isMutating()]).toEqual([1, 0]));
  await act(async () => answerRefetch());

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(await screen.findByRole('checkbox', { checked: true })).toBeVisible();
});

test('cheering one item renders no other row', async () => {
  const riderRow = jest.spyOn(riderRowModule, 'RiderRow');
  await renderFeed(createFeedItem('juno'), createFeedItem('mika'), createFeedItem('theo'));
  const cheerButton = await findCheerButton('mika');
  await findCheerButton('theo');
  riderRow.mockClear();

  fireEvent.press(cheerButton);

  // The cheered row renders once the server's answer is in the cache.
  await waitFor(() => expect(riderRow).toHaveBeenCalled());
  const renderedHandles = riderRow.mock.calls.map(([props]) => props.rider.handle);
  expect(renderedHandles).toEqual(['mika']);
});

test('an own item has no cheer button', async () => {
  await renderFeed(createFeedItem('remy', { actor: createUser() }));

  expect(await screen.findByText('You')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('an own item lists who cheered', async () => {
  const cheers = { cheerCount: 2, cheererHandles: ['mika', 'juno'] };
  await renderFeed(createFeedItem('remy', { actor: createUser(), ...cheers }));

  fireEvent.press(await screen.findByText('mika and 1 other cheered'));

  expect(await screen.findByText('juno')).toBeOnTheScreen();
});

test('an empty feed leads to Find friends', async () => {
  const { onNavigate } = await renderFeed();

  fireEvent.press(await screen.findByRole('button', { name: 'Find friends' }));

  expect(onNavigate).toHaveBeenCalledWith('FindFriends');
});

test('a cheer is celebrated', async () => {
  await renderFeed(createFeedItem('mika'));
  const button = await findCheerButton('mika');
  expect(queryConfetti()).toBeNull();

  fireEvent.press(button);

  await waitFor(() => expect(queryConfetti()).not.toBeNull());
});
