import { createMemoryApi, type MemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { createPark, mountParks } from '@dev/memory-api/parks';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Databases } from '@/lib/offline/databases';
import { createParkStore } from '@/lib/offline/parkStore';
import { ExploreScreen } from './ExploreScreen';
import { ParkDetailScreen } from './ParkDetailScreen';

const NOTICE = 'Showing data downloaded to this phone.';
const park = createPark({ name: 'Burnside', lat: 45.5231, lng: -122.6637 });
const params = { parkId: park.id };

const openStore = ({ parks }: Databases) =>
  createParkStore({ database: parks, canOpenPacks: false });
const prepareDatabases = (databases: Databases) => openStore(databases).cacheViewedPark(park);

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
  mountParks(api, [park]);
});

test('a list that was loaded online is searchable with no signal', async () => {
  mountParks(api, [park, createPark({ id: 'other', name: 'Pier Park' })]);
  await renderScreen(ExploreScreen, { api });
  await screen.findByText('2 parks · Nearest first');
  api.isReachable = false;

  fireEvent.changeText(screen.getByLabelText('Search parks or cities'), 'pier');

  expect(await screen.findByText('1 park · Nearest first')).toBeOnTheScreen();
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('an empty device leads to Offline Maps', async () => {
  api.isReachable = false;
  const { onNavigate } = await renderScreen(ExploreScreen, { api });

  fireEvent.press(await screen.findByRole('button', { name: 'Offline maps' }));

  expect(onNavigate).toHaveBeenCalledWith('OfflineMaps');
});

test('Park Detail opens a stored park with no signal', async () => {
  api.isReachable = false;

  await renderScreen(ParkDetailScreen, { api, params, prepareDatabases });

  expect(await screen.findByRole('heading', { name: 'Burnside' })).toBeOnTheScreen();
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('Park Detail offers Retry for a park that is not stored', async () => {
  api.isReachable = false;

  await renderScreen(ParkDetailScreen, { api, params });

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
});

test('a server error is reported, not hidden behind stored data', async () => {
  api.on('get', '/parks/{id}', () => {
    throw new MemoryApiError(500, 'internal_error');
  });

  await renderScreen(ParkDetailScreen, { api, params, prepareDatabases });

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
});

test('a park that the server no longer has leaves the device', async () => {
  mountParks(api, []);
  const { databases } = await renderScreen(ParkDetailScreen, { api, params, prepareDatabases });

  await screen.findByText('Park not found');

  expect(await act(() => openStore(databases).getPark(park.id))).toBeNull();
});

test('the server’s count is not shown over a stored list', async () => {
  api.on('get', '/parks/count', () => ({ count: 27_000, unknownCount: 0 }));
  const { queryClient } = await renderScreen(ExploreScreen, { api });
  await screen.findByText('27,000 parks · Nearest first');
  api.isReachable = false;

  await act(() =>
    queryClient.refetchQueries({ predicate: ({ queryKey }) => queryKey.includes('list') }),
  );

  expect(await screen.findByText('Nearest first')).toBeOnTheScreen();
});

test('Park Detail has one Retry with no signal', async () => {
  api.isReachable = false;

  await renderScreen(ParkDetailScreen, { api, params, prepareDatabases });

  await screen.findByText('Reviews need a connection.');
  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
});

test('stored parks are replaced as soon as the connection returns', async () => {
  api.isReachable = false;
  const options = { api, params, prepareDatabases, device: { isOffline: true } };
  const { device } = await renderScreen(ParkDetailScreen, options);
  await screen.findByText(NOTICE);

  api.isReachable = true;
  act(() => device.setState({ isOffline: false }));

  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
});
