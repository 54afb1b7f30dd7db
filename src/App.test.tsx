import { createUser } from '@dev/memory-api/account';
import { createMemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { createPark, mountParks } from '@dev/memory-api/parks';
import { createSimulatedDevice } from '@dev/simulatedDevice';
import { emitAppState } from '@dev/testing/appState';
import { setDeviceTimeZone } from '@dev/testing/deviceTimeZone';
import { setLaunchUrl } from '@dev/testing/links';
import { findSignIn, findTabs, renderApp } from '@dev/testing/renderApp';
import { createToken } from '@dev/testing/tokens';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { endAuthSession, getAuthToken } from '@/lib/auth/authSession';

const user = createUser();
const CACHE_KEY = `rollcall.queries.${user.id}`;

async function waitForPersistedProfile() {
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain(user.handle));
}

afterEach(() => jest.restoreAllMocks());

describe('start', () => {
  test('without a token, Sign-in opens', async () => {
    renderApp({ token: null });

    expect(await findSignIn()).toBeOnTheScreen();
  });

  test('without a profile, Profile Setup opens', async () => {
    renderApp({ user: { ...user, handle: null, discipline: null, homeCountry: null } });

    expect(await screen.findByRole('button', { name: 'Start riding' })).toBeOnTheScreen();
  });

  test('a warm start shows the cached profile with no request answered', async () => {
    renderApp();
    await waitForPersistedProfile();
    screen.unmount();
    const api = { ...createMemoryApi(), adapter: () => new Promise<never>(() => {}) };
    setLaunchUrl('rollcall://profile');

    renderApp({ api });

    expect(await screen.findByText('Skateboard · Los Angeles')).toBeOnTheScreen();
  });

  test('a warm start lists the cached parks before the position is known', async () => {
    const api = createMemoryApi();
    mountParks(api, [createPark()]);
    renderApp({ api });
    await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('Venice'));
    screen.unmount();
    const getRecentPosition = () => new Promise<never>(() => {});
    const location = { ...createSimulatedDevice().location, getRecentPosition };

    renderApp({ dependencies: { location } });

    expect(await screen.findByText('Venice Skatepark')).toBeOnTheScreen();
  });

  test('with no cache and no connection, Retry loads the account', async () => {
    const api = createMemoryApi();
    api.isReachable = false;
    renderApp({ api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    api.isReachable = true;
    fireEvent.press(retryButton);

    expect(await findTabs()).toBeOnTheScreen();
  });

  test('the temporary files of the previous run are deleted', async () => {
    const { dependencies } = renderApp({ token: null });

    await findSignIn();

    expect(dependencies.temporaryFiles.deleteAll).toHaveBeenCalledTimes(1);
  });

  test('a database that fails to open shows the error screen', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});

    renderApp({ dependencies: { openDatabase: () => Promise.reject(new Error('disk full')) } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('the token', () => {
  test('is refreshed once it is a day old', async () => {
    const api = createMemoryApi();
    const token = createToken(user.id);
    api.on('post', '/auth/refresh', () => ({ token, user }));

    renderApp({ api, token: createToken(user.id, { ageDays: 1.1 }) });

    await waitFor(() => expect(getAuthToken()).toBe(token));
  });

  test('is not refreshed on its first day', async () => {
    const { api } = renderApp({ token: createToken(user.id, { ageDays: 0.9 }) });

    await findTabs();

    expect(api.requests.map(({ url }) => url)).not.toContain('/auth/refresh');
  });

  test('leads to Sign-in, with the reason, when it has been revoked', async () => {
    const api = createMemoryApi();
    api.on('post', '/auth/refresh', () => {
      throw new MemoryApiError(401, 'unauthorized');
    });

    renderApp({ api, token: createToken(user.id, { ageDays: 2 }) });

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  });
});

test('a sign-out clears the query cache and the image cache', async () => {
  renderApp();
  await waitForPersistedProfile();

  await act(() => endAuthSession());

  expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test.each([undefined, 'deleted'] as const)(
  'a sign-out with the reason %s deletes the temporary files',
  async (reason) => {
    const { temporaryFiles } = renderApp().dependencies;
    await findTabs();
    jest.mocked(temporaryFiles.deleteAll).mockClear();

    await act(() => endAuthSession(reason));

    expect(temporaryFiles.deleteAll).toHaveBeenCalledTimes(1);
  },
);

test('the app’s language is sent when the server has another', async () => {
  const { account } = renderApp({ user: { ...user, language: 'fr' } });

  await waitFor(() => expect(account.user.language).toBe('en'));
});

describe('the time zone', () => {
  test('is sent at start when the server has another', async () => {
    const { account } = renderApp({ user: { ...user, timeZone: 'UTC' } });

    await waitFor(() => expect(account.user.timeZone).toBe('America/Los_Angeles'));
  });

  test('is sent on return from the background after a flight', async () => {
    const { account } = renderApp();
    await findTabs();
    setDeviceTimeZone('Europe/Paris');

    await emitAppState('active');

    await waitFor(() => expect(account.user.timeZone).toBe('Europe/Paris'));
  });
});
