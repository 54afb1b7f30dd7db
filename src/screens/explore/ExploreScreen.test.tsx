import { createMemoryApi, createPage, type MemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { createPark, mountParks } from '@dev/memory-api/parks';
import { pressButton } from '@dev/testing/pressButton';
import { type RenderOptions, renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ParkCover } from '@/components/explore/ParkCover';
import { createRegion } from '@/lib/geo/region';
import { ExploreScreen } from './ExploreScreen';

// Every render of a card renders its cover, so this spy counts the renders of rows.
jest.mock('@/components/explore/ParkCover', () => ({ ParkCover: jest.fn(() => null) }));

const venice = createPark({
  id: 'venice',
  lat: 34,
  avgRating: 4.8,
  reviewCount: 212,
  visited: true,
});
const macba = createPark({
  id: 'macba',
  name: 'MACBA',
  lat: 41.3831,
  lng: 2.1668,
  country: 'ES',
  state: { id: 'ES-CT', name: 'Catalonia' },
  city: { id: 3128760, name: 'Barcelona' },
});

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
  mountParks(api, [venice, macba]);
});

async function renderExplore(options: RenderOptions = {}) {
  const result = await renderScreen(ExploreScreen, { api, ...options });
  await screen.findByText(/parks? · /);
  return result;
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function search(text: string) {
  const field = screen.getByLabelText('Search parks or cities');
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
}

function expectLastQuery(url: string, query: object) {
  return waitFor(() =>
    expect(api.requests.findLast((request) => request.url === url)?.query).toMatchObject(query),
  );
}

describe('list', () => {
  test('requests the parks nearest to the rider', async () => {
    await renderExplore();

    await expectLastQuery('/parks', { lat: 33.987, lng: -118.4751 });
    expect(screen.getByText('2 parks · Nearest first')).toBeOnTheScreen();
  });

  test('a card shows distance, place, rating and the visited mark', async () => {
    await renderExplore();

    expect(screen.getByText(/0.9 mi · Los Angeles, California/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Rated 4.8 out of 5 from 212 reviews')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Visited')).toHaveLength(1);
  });

  test('a card shows the latest condition', async () => {
    const createdAt = new Date().toISOString();
    mountParks(api, [{ ...macba, latestCondition: { crowd: 'busy', surface: 'dry', createdAt } }]);

    await renderExplore();

    expect(screen.getByText(/Busy · Dry/)).toBeOnTheScreen();
  });

  test('a card opens Park Detail', async () => {
    const { onNavigate } = await renderExplore();

    await pressButton(/MACBA/);

    expect(onNavigate).toHaveBeenCalledWith('ParkDetail', { parkId: 'macba' });
  });

  test('loads after Retry', async () => {
    api.on('get', '/parks', () => {
      throw new MemoryApiError(500, 'internal_error');
    });
    await renderScreen(ExploreScreen, { api });
    await screen.findByText('That didn’t load');
    mountParks(api, [venice]);

    await pressButton('Retry');

    expect(await screen.findByText('Venice Skatepark')).toBeOnTheScreen();
  });
});

describe('without a position', () => {
  test('lists the home country by name', async () => {
    await renderExplore({ me: { homeCountry: 'ES' }, device: { locationPermission: 'denied' } });

    expect(screen.getByText('1 park · A to Z')).toBeOnTheScreen();
    expect(screen.getByText('MACBA')).toBeOnTheScreen();
  });

  test('searches beyond the home country', async () => {
    await renderExplore({ device: { locationPermission: 'denied' } });

    search('macba');

    expect(await screen.findByText('MACBA')).toBeOnTheScreen();
  });

  test('leads to Settings after a refusal', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderExplore({ device: { locationPermission: 'denied' } });

    await pressButton('Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('sorts by distance once location is allowed', async () => {
    await renderExplore({ device: { locationPermission: 'undetermined' } });

    await pressButton('Allow');

    expect(await screen.findByText('2 parks · Nearest first')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('typing renders no row again', async () => {
    mountParks(api, [venice]);
    const { queryClient } = await renderExplore();
    jest.mocked(ParkCover).mockClear();

    for (const text of ['v', 've', 'ven']) search(text);
    await expectLastQuery('/parks', { query: 'ven' });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(ParkCover).not.toHaveBeenCalled();
  });

  test('choosing a city filters the list to it', async () => {
    await renderExplore();
    search('barc');

    await pressButton(/^Barcelona/);

    await expectLastQuery('/parks', { cityId: 3128760, query: undefined });
    expect(screen.getByRole('button', { name: 'Remove filter: Barcelona' })).toBeOnTheScreen();
  });

  test('a search without a match offers to add the park', async () => {
    const { onNavigate } = await renderExplore();
    search('zzz');
    await screen.findByText('No parks found');

    await pressButton('Add a park');

    expect(onNavigate).toHaveBeenCalledWith('SubmitPark');
  });
});

describe('filters', () => {
  test('the sheet counts the matches of its draft', async () => {
    await renderExplore();
    await pressButton('Filters');

    await pressButton('Country, Any');
    await pressControl('radio', /Spain/);

    expect(await screen.findByRole('button', { name: 'Show 1 park' })).toBeOnTheScreen();
  });

  test('changing the country clears the state and the city', async () => {
    await renderExplore();
    await pressButton('Filters');
    await pressButton('Country, Any');
    await pressControl('radio', /Spain/);
    await pressButton('City, Any');
    await pressControl('radio', /Barcelona/);
    await screen.findByRole('button', { name: 'State, Catalonia' });

    await pressButton('Country, Spain');
    await pressControl('radio', /United States/);

    expect(await screen.findByRole('button', { name: 'State, Any' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'City, Any' })).toBeOnTheScreen();
  });

  test('the sheet applies its draft to the list', async () => {
    await renderExplore();
    await pressButton('Filters');
    await pressControl('checkbox', 'Bowl');
    await pressControl('switch', 'Friends rode here');

    await pressButton('Show 2 parks');

    await expectLastQuery('/parks', { features: ['bowl'], friendsVisited: true });
  });

  test('a chip removes its filter', async () => {
    await renderExplore();
    await pressButton('Free');

    await pressButton('Remove filter: Free');

    expect(await screen.findByRole('button', { name: 'Filters' })).toBeOnTheScreen();
  });

  test('survive a restart', async () => {
    await renderExplore();
    await pressButton('Indoor');
    await expectLastQuery('/parks', { indoor: true });
    screen.unmount();

    await renderExplore();

    expect(screen.getByRole('button', { name: 'Remove filter: Indoor' })).toBeOnTheScreen();
  });

  test('parks with an unknown value follow the matches on request', async () => {
    api.on('get', '/parks', ({ query }) => createPage(query.unknownOnly ? [macba] : [venice]));
    api.on('get', '/parks/count', ({ query }) => ({
      count: 1,
      unknownCount: query.freeAdmission ? 31 : 0,
    }));
    await renderExplore();
    await pressButton('Free');
    await screen.findByText('31 more parks have no admission info yet');

    await pressButton('Show them');

    expect(await screen.findByText('MACBA')).toBeOnTheScreen();
    expect(screen.getByText('Venice Skatepark')).toBeOnTheScreen();
  });
});

describe('map', () => {
  const getMap = () => screen.getByLabelText('Map of parks');

  async function renderMap(options?: RenderOptions) {
    await renderExplore(options);
    await pressControl('tab', 'Map');
    await expectLastQuery('/parks/pins', {});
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

    await expectLastQuery('/parks/pins', { west: 172, east: -176 });
  });

  test('applies the filters to the pins', async () => {
    await renderMap();

    await pressButton('Kid-friendly');

    await expectLastQuery('/parks/pins', { kidFriendly: true });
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
});
