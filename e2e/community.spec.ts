import type { Page } from '@playwright/test';
import { pressButton } from './support/buttons';
import { chooseOptions, openPark, openParkMenuItem, postConditions } from './support/community';
import { expect, test } from './support/fixtures';
import { START_TIME } from './support/settings';

const HOUR_MS = 60 * 60 * 1000;

function getTimeAfterStart(hours: number): string {
  return new Date(Date.parse(START_TIME) + hours * HOUR_MS).toISOString();
}

function searchParks(page: Page, text: string): Promise<void> {
  return page.getByPlaceholder('Search parks or cities').fill(text);
}

test('acceptance 7: Review opens the existing review for editing', async ({
  page,
  app,
  server,
}) => {
  await openPark({ app, server }, 'newcomer', 'venice');
  await pressButton(page, 'Write a review');
  await chooseOptions(page, '4 stars');
  await page.getByRole('textbox', { name: 'Your review' }).fill('The snake run is so much fun.');
  await pressButton(page, 'Post review');
  await expect(page.getByTestId('review-card').first()).toContainText('The snake run');

  await pressButton(page, 'Edit your review');

  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue(
    'The snake run is so much fun.',
  );
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
});

test('acceptance 8: a report from 7 hours ago is not shown', async ({ page, app, server }) => {
  const park = await server.findPark('stoner skate');
  await postConditions({ app, server }, 'maya_rolls', park, 'Freshly waxed ledges');
  await app.setClock(getTimeAfterStart(5));
  await app.signIn('free', `/parks/${park.id}`);
  await expect(page.getByText('Freshly waxed ledges')).toBeVisible();

  await app.setClock(getTimeAfterStart(7));
  await app.signIn('pro', `/parks/${park.id}`);

  await expect(page.getByText('No reports in the last 6 hours')).toBeVisible();
  await expect(page.getByText('Freshly waxed ledges')).toBeHidden();
});

test('acceptance 10: a submitted park is found only after approval', async ({ page, app }) => {
  await app.setPosition({ lat: 34.0049, lng: -118.4312 });
  await app.signIn('newcomer', '/submit-park');
  await pressButton(page, 'My location');
  await expect(page.getByText('Los Angeles, California')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Zephyr Bowl');
  await pressButton(page, 'Submit park');
  await expect(page.getByText('In review')).toBeVisible();

  await app.signIn('free');
  await searchParks(page, 'Zephyr');
  await expect(page.getByText('No parks found')).toBeVisible();

  await app.signIn('mod', '/moderation');
  await pressButton(page, /Zephyr Bowl/);
  await pressButton(page, 'Approve');
  await expect(page.getByRole('tab', { name: 'Parks · 3' })).toBeVisible();

  await app.signIn('free');
  await searchParks(page, 'Zephyr');
  await expect(page.getByTestId('park-card')).toHaveText([/Zephyr Bowl/]);
});

test('a posted condition report shows on Park Detail', async ({ page, app, server }) => {
  await openPark({ app, server }, 'free', 'venice');
  await pressButton(page, 'Report conditions');
  await chooseOptions(page, 'Packed', 'Mixed', 'Debris');
  await pressButton(page, 'Post report');

  await expect(page.getByText('You · just now')).toBeVisible();
});

test('an approved edit changes the park', async ({ page, app, server }) => {
  const park = await openPark({ app, server }, 'free', 'el dorado');
  await pressButton(page, /Know this park/);
  await chooseOptions(page, 'Asphalt');
  await pressButton(page, 'Send suggestion');
  await expect(page.getByText('Suggestion sent')).toBeVisible();

  await app.signIn('mod', '/moderation');
  await page.getByRole('tab', { name: 'Edits' }).click();
  const card = page.getByTestId('edit-card').filter({ hasText: park.name });
  await card.getByRole('button', { name: 'Approve' }).click();
  await card.getByRole('link').waitFor({ state: 'hidden' });

  await app.signIn('pro', `/parks/${park.id}`);
  await expect(page.getByLabel('Surface: Asphalt')).toBeVisible();
});

test('a hidden review leaves the park until it is unhidden', async ({ page, app, server }) => {
  await app.signIn('mod', '/moderation');
  await page.getByRole('tab', { name: 'Reports' }).click();
  const card = page.getByTestId('flag-card').filter({ hasText: 'CHEAP DECKS' });
  await card.getByRole('button', { name: 'Hide' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Hide' }).click();
  await expect(card).toBeHidden();

  const park = await server.findPark('lafayette');
  await app.signIn('free', `/parks/${park.id}/reviews`);
  await expect(page.getByTestId('review-card').first()).toBeVisible();
  await expect(page.getByText('CHEAP DECKS')).toBeHidden();

  await app.signIn('mod', '/moderation/history');
  await pressButton(page, 'Unhide');
  await expect(page.getByText('Review · Visible again')).toBeVisible();

  await app.signIn('pro', `/parks/${park.id}/reviews`);
  await expect(page.getByText('CHEAP DECKS')).toBeVisible();
});

test('a reported duplicate is merged into its neighbour', async ({ page, app, server }) => {
  const duplicate = await openPark({ app, server }, 'free', 'west la courthouse');
  await openParkMenuItem(page, 'Report a problem');
  await chooseOptions(page, 'Duplicate');
  await pressButton(page, 'Send report');
  await expect(page.getByText('Report sent')).toBeVisible();

  await app.signIn('mod', '/moderation');
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByTestId('flag-card').first().hover();
  await page.mouse.wheel(0, 5000);
  const card = page.getByTestId('flag-card').filter({ hasText: duplicate.name });
  await card.getByRole('button', { name: 'Check park' }).click();
  await pressButton(page, /Merge into this park: Stoner/);
  await pressButton(page, 'Merge parks');
  await expect(page.getByRole('tab', { name: 'Reports · 5' })).toBeVisible();

  await app.signIn('pro', `/parks/${duplicate.id}`);
  await expect(page.getByRole('heading', { name: 'Stoner Skate Plaza' })).toBeVisible();
});
