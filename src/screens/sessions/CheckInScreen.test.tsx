import { createPark } from '@dev/memory-api/parks';
import { createSimulatedDevice } from '@dev/simulatedDevice';
import { queueCheckIn } from '@dev/testing/outboxFixtures';
import { pressButton } from '@dev/testing/pressButton';
import { renderSessionScreen, type SessionRenderOptions } from '@dev/testing/renderSessionScreen';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { emitResume } from '@/lib/connection';
import { LocationError, type Position } from '@/lib/device/location';
import { CheckInScreen } from './CheckInScreen';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

const park = createPark({ id: 'stoner', name: 'Stoner Skate Plaza' });

function getPosition(distanceMeters: number, accuracyMeters = 10): Position {
  const lat = park.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE;
  return { lat, lng: park.lng, accuracyMeters };
}

function renderCheckIn(options: SessionRenderOptions = {}) {
  return renderSessionScreen(CheckInScreen, {
    parks: [park],
    params: { parkId: park.id },
    ...options,
  });
}

function renderWithFix(getCurrentPosition: () => Promise<Position>) {
  const location = { ...createSimulatedDevice().location, getCurrentPosition };
  return renderCheckIn({ dependencies: { location } });
}

test('299 m from the park starts a session', async () => {
  const { onNavigate, records } = await renderCheckIn({ device: { position: getPosition(299) } });

  await waitFor(() => expect(records.sessions).toMatchObject([{ state: 'active' }]));
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ActiveSession'));
});

test('301 m from the park is refused with the distance', async () => {
  const { outbox } = await renderCheckIn({ device: { position: getPosition(301) } });

  expect(await screen.findByText('You’re 988 ft away')).toBeOnTheScreen();
  expect((await outbox.readState()).sessions).toEqual([]);
});

test('Directions opens the route to the park', async () => {
  await renderCheckIn({ device: { position: getPosition(2000) } });

  await pressButton('Directions');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(`${park.lat},${park.lng}`));
});

test('an accuracy of 3,000 m asks for precise location and gives no distance', async () => {
  await renderCheckIn({ device: { position: getPosition(2000, 3000) } });

  expect(await screen.findByText('Turn on precise location')).toBeOnTheScreen();
  expect(screen.queryByText(/mi away/)).toBeNull();
});

test('Retry after a timeout checks in', async () => {
  const { device, onNavigate } = await renderCheckIn({ device: { position: null } });
  await screen.findByText('Can’t get your position');

  device.setState({ position: getPosition(0) });
  await pressButton('Retry');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ActiveSession'));
});

test('a refused permission leads to Settings', async () => {
  await renderCheckIn({ device: { locationPermission: 'denied' } });

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('returning from Settings with the permission checks in', async () => {
  const { device, onNavigate } = await renderCheckIn({ device: { locationPermission: 'denied' } });
  await screen.findByText('Allow location to check in');

  device.setState({ locationPermission: 'granted' });
  await act(async () => emitResume());

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ActiveSession'));
});

test('location services that are off are named', async () => {
  await renderWithFix(() => Promise.reject(new LocationError('unavailable')));

  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
});

test('closing the screen while locating starts no session', async () => {
  let resolveFix = (_: Position) => {};
  const { outbox } = await renderWithFix(
    () =>
      new Promise((resolve) => {
        resolveFix = resolve;
      }),
  );
  await screen.findByText('Finding you');

  screen.unmount();
  await act(async () => resolveFix(getPosition(0)));

  expect((await outbox.readState()).sessions).toEqual([]);
});

test('a check-in does not wait for the park’s detail request', async () => {
  const { onNavigate } = await renderCheckIn({
    prepareApi: (api) => api.on('get', '/parks/{id}', () => new Promise(() => {})),
  });

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ActiveSession'));
});

test('a closed park refuses a check-in', async () => {
  await renderCheckIn({
    parks: [],
    prepareApi: (api) =>
      api.on('get', '/parks/{id}', () => ({ ...park, status: 'closed' as const })),
  });

  expect(await screen.findByText('This park has closed')).toBeOnTheScreen();
});

test('a check-in elsewhere ends the active session once the rider agrees', async () => {
  const { records } = await renderCheckIn({
    prepareOutbox: (outbox) => queueCheckIn(outbox, 'first'),
  });
  await screen.findByText(/Your session at Venice Skatepark is still running/);

  await pressButton('End it and check in here');

  await waitFor(() =>
    expect(records.sessions).toMatchObject([
      { state: 'active' },
      { id: 'first', state: 'completed' },
    ]),
  );
});
