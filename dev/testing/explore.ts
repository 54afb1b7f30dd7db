import { screen, waitFor } from '@testing-library/react-native';
import { ExploreScreen } from '@/screens/explore/ExploreScreen';
import type { MemoryApi } from '../memory-api/core';
import { createPark } from '../memory-api/parks';
import { type RenderOptions, renderScreen } from './renderScreen';

export const venice = createPark({
  id: 'venice',
  lat: 34,
  avgRating: 4.8,
  reviewCount: 212,
  visited: true,
});

export const macba = createPark({
  id: 'macba',
  name: 'MACBA',
  lat: 41.3831,
  lng: 2.1668,
  country: 'ES',
  state: { id: 'ES-CT', name: 'Catalonia' },
  city: { id: 3128760, name: 'Barcelona' },
});

/** Renders Explore, and waits until its list and its count have loaded. */
export async function renderExplore(api: MemoryApi, options: RenderOptions = {}) {
  const result = await renderScreen(ExploreScreen, { api, ...options });
  await screen.findByText(/parks? · /);
  return result;
}

export function expectLastQuery(api: MemoryApi, url: string, query: object): Promise<void> {
  return waitFor(() =>
    expect(api.requests.findLast((request) => request.url === url)?.query).toMatchObject(query),
  );
}
