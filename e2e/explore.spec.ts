import type { Page } from '@playwright/test';
import { getButton } from './support/buttons';
import { chooseOption, getParkCards, searchParks } from './support/explore';
import { expect, test } from './support/fixtures';

function getParkCard(page: Page, name: string) {
  return getParkCards(page).filter({ hasText: name });
}

test('lists the nearest park first', async ({ app, page }) => {
  await app.signIn('rider');

  await expect(getParkCards(page).first()).toContainText('Venice Beach Skatepark');
});

test('loads more parks on scrolling', async ({ app, page }) => {
  await app.signIn('rider');
  await getParkCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getParkCard(page, 'Burnside Skatepark')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});

test('sorts the home country by name without location permission', async ({ app, page }) => {
  await app.setLocationPermission('denied');

  await app.signIn('rider', '/', { homeCountry: 'GB' });

  await expect(page.getByText(/Allow location in Settings/)).toBeVisible();
  await expect(getParkCards(page).first()).toContainText('BaySixty6');
});

test('filters by country, state and city, and keeps them after a restart', async ({
  app,
  page,
}) => {
  await app.signIn('rider');
  await getButton(page, 'Filters').click();
  await chooseOption(page, 'Country', 'Spain');
  await chooseOption(page, 'State', 'Catalonia');
  await chooseOption(page, 'City', 'Barcelona');
  await page.getByRole('button', { name: /^Show \d+ parks/ }).click();

  await page.reload();

  await expect(getButton(page, 'Remove filter: Barcelona')).toBeVisible();
  await expect(getParkCard(page, 'MACBA')).toBeVisible();
  await expect(getParkCards(page).filter({ hasNotText: 'Barcelona, Catalonia' })).toHaveCount(0);
});

test('lists the parks with an unknown value when none is confirmed', async ({ app, page }) => {
  await app.signIn('rider');
  await searchParks(page, 'El Segundo');

  await getButton(page, 'Free').click();

  await expect(page.getByText('Might match · not confirmed')).toBeVisible();
  await expect(getParkCard(page, 'El Segundo Skatepark')).toBeVisible();
});

test('finds a park without its accents', async ({ app, page }) => {
  await app.signIn('rider');

  await searchParks(page, 'LODZ');

  await expect(getParkCard(page, 'Skatepark Łódź Widzew')).toBeVisible();
});

test('choosing a city moves the map there', async ({ app, page }) => {
  await app.signIn('rider');
  await page.getByRole('tab', { name: 'Map' }).click();
  await searchParks(page, 'barcelna');

  await page.getByRole('button', { name: /^Barcelona/ }).click();

  await expect(getButton(page, 'MACBA')).toBeVisible();
});

test('opens a park from its map pin', async ({ app, page }) => {
  await app.signIn('rider');
  await page.getByRole('tab', { name: 'Map' }).click();

  await getButton(page, 'Venice Beach Skatepark').click();
  await getParkCard(page, 'Venice Beach Skatepark').click();

  await expect(page.getByRole('heading', { name: 'Venice Beach Skatepark' })).toBeVisible();
});

test('"Friends rode here" keeps only the parks that a friend rode', async ({
  app,
  page,
  server,
}) => {
  const { id } = await server.findPark('Southbank');
  await server.createSessions('friend', [{ daysAgo: 1, parkId: id }]);
  await server.createFriendship('rider', 'friend');
  await app.signIn('rider');

  await getButton(page, 'Friends rode here').click();

  await expect(getParkCards(page)).toHaveText([/Southbank Undercroft/]);
});

test('a viewed park opens with no signal after a restart', async ({ app, page, server }) => {
  const { id } = await server.findPark('Southbank');
  await app.signIn('rider', `/parks/${id}`);
  await expect(getButton(page, 'Directions')).toBeVisible();
  await app.setOffline(true);
  await page.goto('/');

  await searchParks(page, 'southbank');
  await getParkCard(page, 'Southbank Undercroft').click();

  await expect(page.getByText(/mi northeast of you/)).toBeVisible();
});

test('saves a park that was opened from a link', async ({ app, page, server }) => {
  const { id } = await server.findPark('MACBA');
  await app.signIn('rider', `/parks/${id}`);

  await getButton(page, 'Save park').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Saved').click();

  await expect(page.getByRole('heading', { name: 'Barcelona, Spain' })).toBeVisible();
  await expect(getParkCards(page)).toHaveText([/MACBA/]);
});
