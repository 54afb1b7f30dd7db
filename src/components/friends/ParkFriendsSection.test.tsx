import { createMemoryApi } from '@dev/memory-api/core';
import { createRider, mountFriends } from '@dev/memory-api/friends';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { ParkFriendsSection } from './ParkFriendsSection';

function renderSection(handles: string[]) {
  const api = createMemoryApi();
  const friends = handles.map((handle) => createRider(handle, { relationship: 'friend' }));
  mountFriends(api, friends);
  return renderScreen(() => <ParkFriendsSection parkId="park-1" />, { api });
}

test.each([
  [['mika'], 'mika rode here'],
  [['mika', 'theo', 'juno'], 'mika and 2 others rode here'],
])('%j reads "%s"', async (handles, summary) => {
  await renderSection(handles);

  expect(await screen.findByText(summary)).toBeOnTheScreen();
});

test('each friend in the sheet opens their profile', async () => {
  const { onNavigate } = await renderSection(['mika', 'theo']);

  fireEvent.press(await screen.findByText(/rode here/));
  fireEvent.press(await screen.findByText('theo'));

  expect(onNavigate).toHaveBeenCalledWith('PublicProfile', { handle: 'theo' });
});
