import { createMemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ProfileSetupScreen } from './ProfileSetupScreen';

const NO_PERMISSION = { locationPermission: 'undetermined' } as const;

function submitProfile(handle: string) {
  fireEvent.changeText(screen.getByLabelText('Handle'), handle);
  fireEvent.press(screen.getByRole('radio', { name: 'BMX' }));
  fireEvent.press(screen.getByRole('button', { name: 'Start riding' }));
}

test('the home country starts as the region of the device', async () => {
  await renderScreen(ProfileSetupScreen);

  expect(screen.getByRole('button', { name: 'Home country, United States' })).toBeOnTheScreen();
});

test('the place at a permitted position fills in the home with one tap', async () => {
  const api = createMemoryApi();
  api.on('get', '/geo/reverse', () => ({
    country: 'ES',
    state: { id: 'ES-CT', name: 'Catalonia' },
    city: { id: 3128760, name: 'Barcelona' },
    timeZone: 'Europe/Madrid',
  }));
  await renderScreen(ProfileSetupScreen, { api });

  fireEvent.press(await screen.findByRole('button', { name: 'Use Barcelona, Catalonia' }));

  expect(screen.getByRole('button', { name: 'Home country, Spain' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Home state.*Catalonia$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Home city.*Barcelona$/ })).toBeOnTheScreen();
});

test('the form does not ask for the location permission', async () => {
  const { device } = await renderScreen(ProfileSetupScreen, { device: NO_PERMISSION });

  expect(device.getState().locationPermission).toBe('undetermined');
});

test.each(['Sky_9', ' Sky_9 ', '@Sky_9'])('%p is saved as Sky_9', async (handle) => {
  const { account } = await renderScreen(ProfileSetupScreen);

  submitProfile(handle);

  await waitFor(() => expect(account.user).toMatchObject({ handle: 'Sky_9', discipline: 'bmx' }));
});

test.each([
  ['', /3 to 20 characters/],
  ['ab', /3 to 20 characters/],
  ['a'.repeat(21), /3 to 20 characters/],
  ['rémy', /no spaces or accents/],
  ['sky brown', /no spaces or accents/],
])('%p is refused with its cause', async (handle, expectedMessage) => {
  const { api } = await renderScreen(ProfileSetupScreen, { device: NO_PERMISSION });

  submitProfile(handle);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('a discipline is required', async () => {
  await renderScreen(ProfileSetupScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Start riding' }));

  expect(await screen.findByText('Pick what you ride.')).toBeOnTheScreen();
});

test('a taken handle is shown on the field, in place of its hint', async () => {
  const { api } = await renderScreen(ProfileSetupScreen);
  api.on('post', '/profile', () => {
    throw new MemoryApiError(409, 'handle_taken');
  });

  submitProfile('remy');

  expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
  expect(screen.queryByText(/It’s public/)).toBeNull();
});

test('a failed save says why and keeps the handle', async () => {
  const { api } = await renderScreen(ProfileSetupScreen);
  api.isReachable = false;

  submitProfile('Sky_9');

  expect(await screen.findByText(/Can’t reach Rollcall/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('Sky_9');
});
