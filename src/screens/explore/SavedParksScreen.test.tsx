import { createMemoryApi } from '@dev/memory-api/core';
import { createPark, mountParks } from '@dev/memory-api/parks';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ParkDetail } from '@/lib/api/parks';
import { SavedParksScreen } from './SavedParksScreen';

function renderSavedParks(parks: ParkDetail[]) {
  const api = createMemoryApi();
  mountParks(api, parks);
  return renderScreen(SavedParksScreen, { api });
}

test('gives each city one heading', async () => {
  await renderSavedParks([
    createPark({ id: 'a', saved: true }),
    createPark({ id: 'b', saved: true }),
    createPark({ id: 'c', saved: true, country: 'IS', state: null, city: null }),
  ]);

  expect(await screen.findAllByText('Los Angeles, United States')).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Iceland' })).toBeOnTheScreen();
});

test('leads to Explore when nothing is saved', async () => {
  const { onNavigate } = await renderSavedParks([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Find a park' }));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Explore' });
});
