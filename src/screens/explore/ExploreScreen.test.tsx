import { createMemoryApi, type MemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { mountParks } from '@dev/memory-api/parks';
import { expectLastQuery, macba, renderExplore, venice } from '@dev/testing/explore';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ParkCover } from '@/components/explore/ParkCover';
import { ExploreScreen } from './ExploreScreen';

// Every render of a card renders its cover, so this spy counts the renders of rows.
jest.mock('@/components/explore/ParkCover', () => ({ ParkCover: jest.fn(() => null) }));

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
  mountParks(api, [venice, macba]);
});

function search(text: string) {
  const field = screen.getByLabelText('Search parks or cities');
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
}

describe('list', () => {
  test('requests the parks nearest to the rider', async () => {
    await renderExplore(api);

    await expectLastQuery(api, '/parks', { lat: 33.987, lng: -118.4751 });
    expect(screen.getByText('2 parks · Nearest first')).toBeOnTheScreen();
  });

  test('a card shows distance, place, rating and the visited mark', async () => {
    await renderExplore(api);

    expect(screen.getByText(/0.9 mi · Los Angeles, California/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Rated 4.8 out of 5 from 212 reviews')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Visited')).toHaveLength(1);
  });

  test('a card shows the latest condition', async () => {
    const createdAt = new Date().toISOString();
    mountParks(api, [{ ...macba, latestCondition: { crowd: 'busy', surface: 'dry', createdAt } }]);

    await renderExplore(api);

    expect(screen.getByText(/Busy · Dry/)).toBeOnTheScreen();
  });

  test('a card opens Park Detail', async () => {
    const { onNavigate } = await renderExplore(api);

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
    await renderExplore(api, {
      me: { homeCountry: 'ES' },
      device: { locationPermission: 'denied' },
    });

    expect(screen.getByText('1 park · A to Z')).toBeOnTheScreen();
    expect(screen.getByText('MACBA')).toBeOnTheScreen();
  });

  test('searches beyond the home country', async () => {
    await renderExplore(api, { device: { locationPermission: 'denied' } });

    search('macba');

    expect(await screen.findByText('MACBA')).toBeOnTheScreen();
  });

  test('leads to Settings after a refusal', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderExplore(api, { device: { locationPermission: 'denied' } });

    await pressButton('Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('sorts by distance once location is allowed', async () => {
    await renderExplore(api, { device: { locationPermission: 'undetermined' } });

    await pressButton('Allow');

    expect(await screen.findByText('2 parks · Nearest first')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('typing renders no row again', async () => {
    mountParks(api, [venice]);
    const { queryClient } = await renderExplore(api);
    jest.mocked(ParkCover).mockClear();

    for (const text of ['v', 've', 'ven']) search(text);
    await expectLastQuery(api, '/parks', { query: 'ven' });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(ParkCover).not.toHaveBeenCalled();
  });

  test('choosing a city filters the list to it', async () => {
    await renderExplore(api);
    search('barc');

    await pressButton(/^Barcelona/);

    await expectLastQuery(api, '/parks', { cityId: 3128760, query: undefined });
    expect(screen.getByRole('button', { name: 'Remove filter: Barcelona' })).toBeOnTheScreen();
  });

  test('choosing a country filters the list to it', async () => {
    await renderExplore(api);
    search('usa');

    await pressButton(/^United States/);

    await expectLastQuery(api, '/parks', { country: 'US', query: undefined });
  });

  test('choosing a state filters the list to it', async () => {
    await renderExplore(api);
    search('catal');

    await pressButton(/^Catalonia/);

    await expectLastQuery(api, '/parks', { country: 'ES', stateId: 'ES-CT', query: undefined });
  });

  test('a search that names a state is not reported as without a match', async () => {
    const { queryClient } = await renderExplore(api);
    search('catal');

    await screen.findByRole('button', { name: /^Catalonia/ });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(screen.queryByText('No parks found')).toBeNull();
  });

  test('a city followed by its region offers the city', async () => {
    await renderExplore(api);

    search('Barcelona Catalunya Spain');

    expect(await screen.findByRole('button', { name: /^Barcelona/ })).toBeOnTheScreen();
  });

  test('a search without a match offers to add the park', async () => {
    const { onNavigate } = await renderExplore(api);
    search('zzz');
    await screen.findByText('No parks found');

    await pressButton('Add a park');

    expect(onNavigate).toHaveBeenCalledWith('SubmitPark');
  });
});
