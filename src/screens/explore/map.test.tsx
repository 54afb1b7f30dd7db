import { createMemoryApi, type MemoryApi } from '@dev/memory-api/core';
import { createPack, mountPacks } from '@dev/memory-api/packs';
import { mountParks } from '@dev/memory-api/parks';
import { expectLastQuery, macba, renderExplore, venice } from '@dev/testing/explore';
import { createMemoryTileStore } from '@dev/testing/memoryTileStore';
import { pressButton } from '@dev/testing/pressButton';
import { pressControl } from '@dev/testing/pressControl';
import type { RenderOptions } from '@dev/testing/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { createRegion } from '@/lib/geo/region';
import { downloadPack } from '@/lib/offline/packs/downloads';

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
  mountParks(api, [venice, macba]);
});

const getMap = () => screen.getByLabelText('Map of parks');

async function renderMap(options?: RenderOptions) {
  const result = await renderExplore(api, options);
  await pressControl('tab', 'Map');
  await expectLastQuery(api, '/parks/pins', {});
  return result;
}

test('shows the card of a pressed pin', async () => {
  await renderMap();

  await pressButton('Venice Skatepark, visited');

  expect(await screen.findByText('Venice Skatepark')).toBeOnTheScreen();
});

test('zooms in on a pressed cluster', async () => {
  const cluster = {
    lat: 34,
    lng: -118.4,
    parkCount: 12,
    parkId: null,
    name: null,
    visited: false,
  };
  api.on('get', '/parks/pins', () => ({ items: [cluster] }));
  await renderMap();
  const initialSpan = getMap().props.targetRegion.lngSpan;

  await pressButton('12 parks, zoom in');

  await waitFor(() => expect(getMap().props.targetRegion).toMatchObject({ lng: -118.4 }));
  expect(getMap().props.targetRegion.lngSpan).toBeLessThan(initialSpan);
});

test('loads the pins of a viewport across the antimeridian', async () => {
  await renderMap();

  fireEvent(getMap(), 'regionChange', createRegion({ lat: -17, lng: 179 }, 8));

  await expectLastQuery(api, '/parks/pins', { west: 172, east: -176 });
});

test('applies the filters to the pins', async () => {
  await renderMap();

  await pressButton('Kid-friendly');

  await expectLastQuery(api, '/parks/pins', { kidFriendly: true });
});

test('opens on the home country without a position', async () => {
  await renderMap({ me: { homeCountry: 'ES' }, device: { locationPermission: 'denied' } });

  await waitFor(() => expect(getMap().props.targetRegion.lat).toBe(macba.lat));
});

test('"My location" explains a refused permission', async () => {
  await renderMap({ device: { locationPermission: 'denied' } });

  await pressButton('My location');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('leads to the list when only unconfirmed parks could match', async () => {
  api.on('get', '/parks/pins', () => ({ items: [] }));
  api.on('get', '/parks/count', () => ({ count: 2, unknownCount: 31 }));
  await renderMap();

  await pressButton('List');

  expect(screen.getByRole('tab', { name: 'List' })).toBeSelected();
});

test('the status bar turns light over offline tiles', async () => {
  mountPacks(api, [createPack({ parks: [venice] })]);
  const tileStore = createMemoryTileStore();
  const { device } = await renderMap({
    me: { isPro: true, proUntil: '2999-01-01T00:00:00Z' },
    dependencies: { tileStore },
    prepareDatabases: ({ parks: database }) => downloadPack({ database, tileStore }, 'US'),
  });

  api.isReachable = false;
  act(() => device.setState({ isOffline: true }));

  await waitFor(() => expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light'));
});
