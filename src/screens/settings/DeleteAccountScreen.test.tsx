import { createUser } from '@dev/memory-api/account';
import { createMemoryApi } from '@dev/memory-api/core';
import { createPack, mountPacks } from '@dev/memory-api/packs';
import { createPark } from '@dev/memory-api/parks';
import { createMemoryTileStore } from '@dev/testing/memoryTileStore';
import { queueCheckIn } from '@dev/testing/outboxFixtures';
import { renderScreen } from '@dev/testing/renderScreen';
import { renderSessionScreen } from '@dev/testing/renderSessionScreen';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { usePackDownloads } from '@/hooks/offline/usePackDownloads';
import { getAuthToken } from '@/lib/auth/authSession';
import { DeleteAccountScreen } from './DeleteAccountScreen';

let download: Promise<boolean> | undefined;

function DownloadingScreen() {
  const downloads = usePackDownloads();
  useEffect(() => {
    download = downloads.start('US');
  }, [downloads]);
  return <DeleteAccountScreen />;
}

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

test('a confirmed deletion removes only the rider’s own reminder settings', async () => {
  const otherSettings = { other: { streakAtRisk: true } };
  const storedSettings = { ...otherSettings, [createUser().id]: { streakAtRisk: true } };
  await AsyncStorage.setItem('rollcall.reminders', JSON.stringify(storedSettings));
  const { api } = await renderScreen(DeleteAccountScreen);
  api.on('delete', '/me', () => undefined);

  fireEvent.press(await openConfirmation());

  await waitFor(async () =>
    expect(await AsyncStorage.getItem('rollcall.reminders')).toBe(JSON.stringify(otherSettings)),
  );
});

test('a confirmed deletion stops a download and removes its tiles', async () => {
  const api = createMemoryApi();
  const tileStore = createMemoryTileStore();
  const server = mountPacks(api, [createPack({ parks: [createPark()] })]);
  let answerTilePart: (value?: unknown) => void = () => {};
  server.beforePart = ({ index }) =>
    index === 1 &&
    new Promise((resolve) => {
      answerTilePart = resolve;
    });
  api.on('delete', '/me', () => undefined);

  await renderScreen(DownloadingScreen, { api, dependencies: { tileStore } });
  await waitFor(() =>
    expect(api.requests.filter(({ url }) => url.includes('/parts/'))).toHaveLength(2),
  );

  fireEvent.press(await openConfirmation());
  await waitFor(() => expect(getAuthToken()).toBeUndefined());
  await act(async () => {
    answerTilePart();
    await download;
  });

  expect(tileStore.files.size).toBe(0);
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
