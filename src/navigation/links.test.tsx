import { emitLink, setLaunchUrl } from '@dev/testing/links';
import { createPopulatedApi, friend, park, session, user } from '@dev/testing/populatedApi';
import { findSignIn, findTabs, getRootNavigation, renderApp } from '@dev/testing/renderApp';
import { createToken } from '@dev/testing/tokens';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { endAuthSession, startAuthSession } from '@/lib/auth/authSession';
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
    setLaunchUrl(`rollcall://${path}`);
    renderApp({ api: createPopulatedApi(), user, token: null });
    await findSignIn();

    await act(() => startAuthSession(createToken(user.id)));

    const { routes } = await waitFor(() => getRootNavigation().getState());
    expect(routes.map(({ name }) => name)).toEqual(['Tabs', routeName]);
  },
);

test('a link to Log with an invalid date opens the whole log', async () => {
  setLaunchUrl('rollcall://log?date=yesterday');

  renderApp({ api: createPopulatedApi(), user });

  expect(await screen.findByText(String(session.notes))).toBeOnTheScreen();
});

describe('a link', () => {
  const findAbout = () => screen.findByRole('heading', { name: 'About and credits' });

  test('opens from a cold start, with the tabs beneath it', async () => {
    setLaunchUrl('rollcall://about');
    renderApp();
    await findAbout();

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await findTabs()).toBeOnTheScreen();
  });

  test('opens while the app is running', async () => {
    renderApp();
    await findTabs();

    await emitLink('rollcall://about');

    expect(await findAbout()).toBeOnTheScreen();
  });

  test('that arrives on Sign-in opens afterwards', async () => {
    renderApp({ token: null });
    await findSignIn();
    await emitLink('rollcall://about');
    await emitLink('rollcall://auth?code=1');

    await act(() => startAuthSession(createToken(user.id)));

    expect(await findAbout()).toBeOnTheScreen();
  });

  test('does not open again at the next sign-in', async () => {
    setLaunchUrl('rollcall://about');
    renderApp();
    await findAbout();

    await act(() => endAuthSession());
    await act(() => startAuthSession(createToken(user.id)));

    await findTabs();
    expect(screen.queryByText('About and credits')).toBeNull();
  });

  test('to no screen opens the tabs', async () => {
    setLaunchUrl('rollcall://nowhere/1');

    renderApp();

    expect(await findTabs()).toBeOnTheScreen();
  });
});
