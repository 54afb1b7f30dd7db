import { createMemoryApi } from '@dev/memory-api/core';
import { createRider, mountFriends } from '@dev/memory-api/friends';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { BlockedRidersScreen } from './BlockedRidersScreen';

test('an unblocked rider leaves the list', async () => {
  const api = createMemoryApi();
  const juno = createRider('juno');
  mountFriends(api, [juno], new Set([juno.id]));
  await renderScreen(BlockedRidersScreen, { api });

  fireEvent.press(await screen.findByRole('button', { name: 'Unblock juno' }));

  expect(await screen.findByText('Nobody’s blocked')).toBeOnTheScreen();
});
