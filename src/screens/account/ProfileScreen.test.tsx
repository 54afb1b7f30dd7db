import { createMemoryApi } from '@dev/memory-api/core';
import { createPark, mountParks } from '@dev/memory-api/parks';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, within } from '@testing-library/react-native';
import { ProfileScreen } from './ProfileScreen';

test.each([true, false])('Moderation is listed only for a moderator: %p', async (isModerator) => {
  await renderScreen(ProfileScreen, { me: { isModerator } });

  expect(screen.queryByRole('button', { name: 'Moderation' }) !== null).toBe(isModerator);
});

test('a Pro rider sees the freezes held', async () => {
  await renderScreen(ProfileScreen, { me: { isPro: true, freezesAvailable: 1 } });

  expect(screen.getByText('1 of 2 held')).toBeOnTheScreen();
});

test('a rider without a home city is shown with their country', async () => {
  await renderScreen(ProfileScreen, { me: { homeCity: null, homeCountry: 'BR' } });

  expect(screen.getByText('Skateboard · Brazil')).toBeOnTheScreen();
});

test('Saved parks shows its count', async () => {
  const api = createMemoryApi();
  mountParks(api, [createPark({ saved: true })]);

  await renderScreen(ProfileScreen, { api });

  const row = screen.getByRole('button', { name: /Saved parks/ });
  expect(await within(row).findByText('1')).toBeOnTheScreen();
});
