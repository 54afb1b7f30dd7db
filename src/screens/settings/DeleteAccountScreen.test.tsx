import { queueCheckIn } from '@dev/testing/outboxFixtures';
import { renderScreen } from '@dev/testing/renderScreen';
import { renderSessionScreen } from '@dev/testing/renderSessionScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAuthToken } from '@/lib/auth/authSession';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function openConfirmation() {
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  return screen.findByRole('button', { name: 'Delete for good' });
}

test('nothing is deleted before the confirmation', async () => {
  const { api } = await renderScreen(DeleteAccountScreen);

  await openConfirmation();

  expect(api.requests).toEqual([]);
});

test('a confirmed deletion signs the rider out', async () => {
  const { api } = await renderScreen(DeleteAccountScreen);
  api.on('delete', '/me', () => undefined);

  fireEvent.press(await openConfirmation());

  await waitFor(() => expect(getAuthToken()).toBeUndefined());
});

test('a confirmed deletion removes the rider’s outbox from the device', async () => {
  const { api, outbox } = await renderSessionScreen(DeleteAccountScreen, {
    prepareOutbox: (storedOutbox) => queueCheckIn(storedOutbox, 'session-1'),
  });
  api.on('delete', '/me', () => undefined);

  fireEvent.press(await openConfirmation());

  await waitFor(async () => expect((await outbox.readState()).sessions).toEqual([]));
});

test('a failed deletion says why and keeps the rider signed in', async () => {
  const { api } = await renderScreen(DeleteAccountScreen);
  api.isReachable = false;

  fireEvent.press(await openConfirmation());

  expect(await screen.findByText(/Can’t reach Rollcall/)).toBeOnTheScreen();
  expect(getAuthToken()).toBeDefined();
});

test('a Pro rider is told that the subscription goes on', async () => {
  await renderScreen(DeleteAccountScreen, { me: { isPro: true } });

  expect(screen.getByText(/doesn’t cancel Rollcall Pro/)).toBeOnTheScreen();
});
