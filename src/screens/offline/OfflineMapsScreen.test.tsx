import { createMemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { createPack, mountPacks } from '@dev/memory-api/packs';
import { createPark } from '@dev/memory-api/parks';
import { createMemoryTileStore } from '@dev/testing/memoryTileStore';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { meQueryKey } from '@/hooks/account/useMe';
import { useOfflineParkSync } from '@/hooks/offline/useOfflineParkSync';
import { emitResume } from '@/lib/connection';
import { downloadPack } from '@/lib/offline/packs/downloads';
import { OfflineMapsScreen } from './OfflineMapsScreen';

const FAR_FUTURE = '2999-01-01T00:00:00Z';
const US_PACK = createPack({ parks: [createPark({ id: 'a' }), createPark({ id: 'b' })] });
const ES_PACK = createPack({ country: 'ES', parks: [createPark({ id: 'c', country: 'ES' })] });

function ScreenWithSync() {
  useOfflineParkSync();
  return <OfflineMapsScreen />;
}

async function renderOfflineMaps({
  proUntil = FAR_FUTURE as string | null,
  hasUsPack = false,
} = {}) {
  const api = createMemoryApi();
  const server = mountPacks(api, [ES_PACK, US_PACK]);
  const tileStore = createMemoryTileStore();
  const rendered = await renderScreen(ScreenWithSync, {
    api,
    me: { isPro: proUntil !== null, proUntil },
    dependencies: { tileStore },
    prepareDatabases: async ({ parks: database }) =>
      hasUsPack && downloadPack({ database, tileStore }, 'US'),
  });
  return { ...rendered, server, tileStore };
}

afterEach(() => jest.restoreAllMocks());

test('lists the home country first, with park count and size', async () => {
  await renderOfflineMaps();

  const buttons = await screen.findAllByRole('button', { name: /^Download / });

  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
    'Download United States',
    'Download Spain',
  ]);
  expect(screen.getByText(/^2 parks · \d/)).toBeOnTheScreen();
});

test('search narrows the countries', async () => {
  await renderOfflineMaps();
  await screen.findByText('Spain');

  fireEvent.changeText(screen.getByLabelText('Search countries'), 'spa');

  await waitFor(() => expect(screen.queryByText('United States')).toBeNull());
});

test('a downloaded country counts toward the storage used', async () => {
  await renderOfflineMaps();

  await pressButton('Download Spain');

  expect(await screen.findByLabelText(/^Storage used: [1-9]/)).toBeOnTheScreen();
});

test('cancelling a running download offers the country again', async () => {
  const { server } = await renderOfflineMaps();
  let releasePart = () => {};
  const heldPart = new Promise<void>((resolve) => {
    releasePart = resolve;
  });
  server.beforePart = () => heldPart;
  // pressButton would await the handler, which lasts as long as the download.
  fireEvent.press(await screen.findByRole('button', { name: 'Download Spain' }));

  await pressButton('Cancel the download of Spain');
  releasePart();

  expect(await screen.findByRole('button', { name: 'Download Spain' })).toBeOnTheScreen();
});

test('an interrupted download continues when the connection returns', async () => {
  const { api, server } = await renderOfflineMaps();
  server.beforePart = () => {
    api.isReachable = false;
  };
  await pressButton('Download Spain');
  await screen.findByText(/^Paused at \d+%/);

  server.beforePart = undefined;
  api.isReachable = true;
  act(emitResume);

  expect(await screen.findByText(/^Saved /)).toBeOnTheScreen();
});

test('too little storage says how much to free', async () => {
  const { tileStore } = await renderOfflineMaps();
  tileStore.availableBytes = 0;

  await pressButton('Download Spain');

  expect(await screen.findByText(/low on space. Free up 20 MB/)).toBeOnTheScreen();
});

test('a newer version can be installed', async () => {
  const { server, queryClient } = await renderOfflineMaps({ hasUsPack: true });
  server.packs = [createPack({ parks: [createPark()] })];
  await act(() => queryClient.invalidateQueries());

  await pressButton('Update United States');

  expect(await screen.findByLabelText('Park: 1')).toBeOnTheScreen();
});

test('a failed list of countries keeps the downloaded ones on screen', async () => {
  const { api, queryClient } = await renderOfflineMaps({ hasUsPack: true });
  api.on('get', '/offline-packs', () => {
    throw new MemoryApiError(500, 'internal_error');
  });

  await act(() => queryClient.resetQueries({ queryKey: ['packs'] }));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('United States')).toBeOnTheScreen();
});

test('a free rider is led to the Paywall', async () => {
  const { onNavigate } = await renderOfflineMaps({ proUntil: null });

  fireEvent.press(await screen.findByRole('button', { name: 'Go Pro' }));

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { benefit: 'offlineMaps' });
});

test('packs lock when the cached end of Pro passes without a connection', async () => {
  const { api } = await renderOfflineMaps({ hasUsPack: true });
  await screen.findByText(/^Saved /);
  api.isReachable = false;

  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(FAR_FUTURE));
  act(emitResume);

  expect(await screen.findByText('Locked')).toBeOnTheScreen();
});

test('a locked pack can be deleted', async () => {
  const { tileStore } = await renderOfflineMaps({ proUntil: null, hasUsPack: true });

  await pressButton('Delete United States');
  await pressButton('Delete map');

  await screen.findByText('Offline maps come with Pro');
  expect(tileStore.files.size).toBe(0);
});

test('a locked pack opens again on renewal', async () => {
  const { account, queryClient } = await renderOfflineMaps({ proUntil: null, hasUsPack: true });
  await screen.findByText('Locked');

  account.user = { ...account.user, isPro: true, proUntil: FAR_FUTURE };
  await act(() => queryClient.invalidateQueries({ queryKey: meQueryKey }));

  expect(await screen.findByText(/^Saved /)).toBeOnTheScreen();
});
