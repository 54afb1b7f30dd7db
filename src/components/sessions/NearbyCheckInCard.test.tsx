import { createPark } from '@dev/memory-api/parks';
import { renderSessionScreen } from '@dev/testing/renderSessionScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NearbyCheckInCard } from './NearbyCheckInCard';

const venicePark = createPark({ id: 'venice' });
const pumpTrack = createPark({ id: 'track', name: 'Beach Pump Track', lat: 33.9885 });
const distantPark = createPark({ id: 'distant', lat: 34.04 });

test('one tap checks in at the only park in range', async () => {
  const { onNavigate } = await renderSessionScreen(NearbyCheckInCard, {
    parks: [venicePark, distantPark],
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Check in at Venice Skatepark' }));

  expect(onNavigate).toHaveBeenCalledWith('CheckIn', { parkId: 'venice' });
});

test('the rider chooses between several parks in range', async () => {
  const { onNavigate } = await renderSessionScreen(NearbyCheckInCard, {
    parks: [venicePark, pumpTrack],
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Check in: choose a park' }));
  fireEvent.press(screen.getByRole('button', { name: /Beach Pump Track/ }));

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('CheckIn', { parkId: 'track' }));
});
