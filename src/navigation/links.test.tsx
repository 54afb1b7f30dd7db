import { createPopulatedApi, friend, park, session, user } from '@dev/testing/populatedApi';
import { getRootNavigation, renderApp } from '@dev/testing/renderApp';
import { createToken } from '@dev/testing/tokens';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { startAuthSession } from '@/lib/auth/authSession';
import { linkConfig } from './linkConfig';

const { Tabs: _tabs, ...pathConfigs } = linkConfig?.screens ?? {};

const LINKS = Object.entries(pathConfigs).map(([routeName, config]) => ({
  routeName,
  path: String(typeof config === 'string' ? config : config.path)
    .replace(':parkId', park.id)
    .replace(':sessionId', session.id)
    .replace(':handle', friend.handle),
}));

test.each(LINKS)(
  'a start from $path while signed out opens $routeName over the tabs after sign-in',
  async ({ path, routeName }) => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`rollcall://${path}`);
    renderApp({ api: createPopulatedApi(), user, token: null });
    await screen.findByRole('button', { name: 'Sign in to Rollcall' });

    await act(() => startAuthSession(createToken(user.id)));

    const { routes } = await waitFor(() => getRootNavigation().getState());
    expect(routes.map(({ name }) => name)).toEqual(['Tabs', routeName]);
  },
);

test('a link to Log with an invalid date opens the whole log', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('rollcall://log?date=yesterday');

  renderApp({ api: createPopulatedApi(), user });

  expect(await screen.findByText(String(session.notes))).toBeOnTheScreen();
});
