import { queueEndedSession } from '@dev/testing/outboxFixtures';
import { renderScreen } from '@dev/testing/renderScreen';
import { renderSessionScreen } from '@dev/testing/renderSessionScreen';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { getAuthToken } from '@/lib/auth/authSession';
import { getSettings, restoreSettings } from '@/lib/stores/settings';
import { SettingsScreen } from './SettingsScreen';

jest.mock('expo-web-browser');

const pressRow = (name: RegExp) => fireEvent.press(screen.getByRole('button', { name }));

async function confirmSignOut() {
  pressRow(/Sign out/);
  await screen.findByText('Sign out?');
  fireEvent.press(
    within(screen.getByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }),
  );
}

test('the chosen theme survives a restart', async () => {
  await renderScreen(SettingsScreen);

  pressRow(/Theme/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Light' }));
  await act(restoreSettings);

  expect(getSettings().theme).toBe('light');
});

test('the log is shared as a CSV file that Excel reads as UTF-8', async () => {
  const { api, dependencies } = await renderScreen(SettingsScreen);
  api.on('get', '/me/export/log', () => '"Date","Park"');

  pressRow(/Export your log/);

  await waitFor(() =>
    expect(dependencies.fileSharer.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ type: 'csv', content: '\uFEFF"Date","Park"' }),
    ),
  );
});

test('a failed export says why', async () => {
  const { api } = await renderScreen(SettingsScreen);
  api.isReachable = false;

  pressRow(/Download all your data/);

  expect(await screen.findByText(/Can’t reach Rollcall/)).toBeOnTheScreen();
});

test('signing out revokes the token on the server', async () => {
  const { api } = await renderScreen(SettingsScreen);

  await confirmSignOut();

  await waitFor(() => expect(getAuthToken()).toBeUndefined());
  expect(api.requests.at(-1)).toMatchObject({ method: 'delete', url: '/auth/session' });
});

test('signing out works with no connection', async () => {
  const { api } = await renderScreen(SettingsScreen);
  api.isReachable = false;

  await confirmSignOut();

  await waitFor(() => expect(getAuthToken()).toBeUndefined());
});

test('signing out warns of a session that has not synced', async () => {
  await renderSessionScreen(SettingsScreen, {
    isReachable: false,
    prepareOutbox: (outbox) => queueEndedSession(outbox, 'session-1'),
  });

  pressRow(/Sign out/);

  expect(await screen.findByText(/1 session or photo hasn’t synced yet/)).toBeOnTheScreen();
});

test('only the operator’s pages that are set are listed, and they open', async () => {
  const links = { support: 'https://rollcall.test/support' };
  await renderScreen(SettingsScreen, { dependencies: { links } });

  fireEvent.press(screen.getByRole('link'));

  expect(openBrowserAsync).toHaveBeenCalledWith(links.support);
});
