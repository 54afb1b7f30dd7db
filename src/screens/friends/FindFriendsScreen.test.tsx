import { createMemoryApi } from '@dev/memory-api/core';
import { createRider, mountFriends } from '@dev/memory-api/friends';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { FindFriendsScreen } from './FindFriendsScreen';

async function searchFor(text: string) {
  const api = createMemoryApi();
  mountFriends(api, [createRider('juno')]);
  await renderScreen(FindFriendsScreen, { api });
  fireEvent.changeText(screen.getByPlaceholderText('Search by handle'), text);
}

test.each(['ju', ' @juno ', 'Ride with me on Rollcall. I’m juno: rollcall://riders/juno'])(
  '"%s" finds the rider',
  async (text) => {
    await searchFor(text);

    expect(await screen.findByText('juno')).toBeOnTheScreen();
  },
);

test('a sent request can be cancelled', async () => {
  await searchFor('juno');

  fireEvent.press(await screen.findByRole('button', { name: 'Add juno as a friend' }));

  expect(await screen.findByRole('button', { name: 'Cancel your request to juno' })).toBeVisible();
});

test('a search without a match names the text', async () => {
  await searchFor('zed');

  expect(await screen.findByText(/No handle starts with “zed”/)).toBeOnTheScreen();
});

test('sharing sends the link to the own profile', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await searchFor('');

  fireEvent.press(screen.getByRole('button', { name: 'Share my profile' }));

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('rollcall://riders/remy'),
  });
});
