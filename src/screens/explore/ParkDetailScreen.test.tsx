import { mountCommunity } from '@dev/memory-api/community';
import { createMemoryApi, type MemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { createPark, mountParks } from '@dev/memory-api/parks';
import { mountSessions } from '@dev/memory-api/sessions';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import type { ParkDetail } from '@/lib/api/parks';
import { ExploreScreen } from './ExploreScreen';
import { ParkDetailScreen } from './ParkDetailScreen';

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
  mountCommunity(api);
  mountSessions(api);
});

async function renderPark(overrides: Partial<ParkDetail> = {}) {
  const park = createPark(overrides);
  mountParks(api, [park]);
  const result = await renderScreen(ParkDetailScreen, { api, params: { parkId: park.id } });
  await screen.findByRole('heading', { name: park.name });
  return { ...result, park };
}

test('shows the known facts', async () => {
  await renderPark({ surface: 'concrete', admission: 'free', hoursNote: '9:00 to sunset' });

  expect(screen.getByLabelText('Surface: Concrete')).toBeOnTheScreen();
  expect(screen.getByLabelText('Admission: Free')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours: 9:00 to sunset')).toBeOnTheScreen();
});

test('words imported opening hours', async () => {
  await renderPark({ hoursNote: 'Mo-Fr 15:00-20:00; Su off' });

  expect(screen.getByText('Mon–Fri 3 PM–8 PM Sun closed')).toBeOnTheScreen();
});

test('shows unknown facts as unknown', async () => {
  await renderPark();

  expect(screen.getByLabelText('Admission: Unknown')).toBeOnTheScreen();
  expect(screen.queryByText('No')).toBeNull();
});

test('lists a confirmed amenity with the features', async () => {
  await renderPark({ kidFriendly: true, indoor: false });

  expect(screen.getByLabelText('Features')).toHaveTextContent('Kid-friendly');
});

test('gives the distance and the compass direction', async () => {
  await renderPark({ lat: 34.087, lng: -118.4751 });

  expect(await screen.findByText('6.9 mi north of you')).toBeOnTheScreen();
});

test('opens the check-in', async () => {
  const { park, onNavigate } = await renderPark();

  await pressButton('Check in');

  expect(onNavigate).toHaveBeenCalledWith('CheckIn', { parkId: park.id });
});

test.each(['closed', 'pending'] as const)('a %s park takes no check-in', async (status) => {
  await renderPark({ status });

  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

test("opens directions in the platform's maps app", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderPark({ lat: 41.5, lng: -2.25 });

  await pressButton('Directions');

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=41.5,-2.25',
      android: 'https://www.google.com/maps/dir/?api=1&destination=41.5,-2.25',
    }),
  );
});

test('shares the name and a deep link as plain text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderPark({ id: 'abc', name: "Paine's Park" });

  await pressButton('More');
  await pressButton('Share');

  const message =
    "Paine's Park, Los Angeles, California. Open it in Rollcall: rollcall://parks/abc";
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
});

test('marks the park as saved before the server answers', async () => {
  await renderPark();
  api.on('put', '/saved-parks/{id}', () => new Promise(() => {}));

  await pressButton('Save park');

  expect(await screen.findByLabelText('Remove from saved parks')).toBeOnTheScreen();
});

test('rolls a refused save back and says why', async () => {
  await renderPark();
  api.on('put', '/saved-parks/{id}', () => {
    throw new MemoryApiError(400, 'bad_request');
  });

  await pressButton('Save park');

  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Save park')).toBeOnTheScreen();
});

test("a merged park's link saves the surviving park", async () => {
  const survivor = createPark({ id: 'survivor' });
  mountParks(api, [survivor]);
  api.on('get', '/parks/{id}', () => survivor);
  await renderScreen(ParkDetailScreen, { api, params: { parkId: 'merged' } });
  await waitFor(() => expect(api.requests.map(({ url }) => url)).toContain('/parks/survivor'));

  fireEvent.press(await screen.findByLabelText('Save park'));

  expect(await screen.findByLabelText('Remove from saved parks')).toBeOnTheScreen();
});

test('explains a link to an unknown park', async () => {
  mountParks(api, []);

  await renderScreen(ParkDetailScreen, { api, params: { parkId: 'missing' } });

  expect(await screen.findByText('Park not found')).toBeOnTheScreen();
});

test('a viewed park appears under the empty search box', async () => {
  await renderPark({ name: 'Burnside' });
  screen.unmount();
  mountParks(api, []);
  await renderScreen(ExploreScreen, { api });

  fireEvent(await screen.findByLabelText('Search parks or cities'), 'focus');

  expect(await screen.findByText('Recently viewed')).toBeOnTheScreen();
  expect(screen.getByText('Burnside')).toBeOnTheScreen();
});
