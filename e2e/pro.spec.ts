import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { checkInFromExplore, endSession } from './support/sessionSteps';

const STATS_PATH = '/log?view=stats';
const PNG_SIGNATURE = '89504e47';

/** Starts on the Paywall. */
async function buyMonthlyPlan(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await getButton(page, 'Continue · $3.99 a month').click();
}

test('older sessions appear after a purchase and hide again after a lapse', async ({
  page,
  app,
  server,
}) => {
  await server.createSessions('rider', [
    { daysAgo: 10, notes: 'Recent session' },
    { daysAgo: 45, notes: 'Old session' },
  ]);
  await app.signIn('rider', '/log');
  await expect(page.getByText('Recent session')).toBeVisible();
  await expect(page.getByText('Old session')).toBeHidden();

  await page.getByRole('button', { name: /1 older session/ }).click();
  await expect(page.getByText('Every session, note and photo.')).toBeVisible();
  await buyMonthlyPlan(page);
  await expect(page.getByText('Old session')).toBeVisible();

  await server.sendAs('rider', 'DELETE', '/dev/purchases');
  await app.setClock('2026-12-10T16:00:00-08:00');
  await page.reload();
  await expect(page.getByText('1 older session')).toBeVisible();
  await expect(page.getByText('Old session')).toBeHidden();
});

test('a bought freeze covers a missed day, which stays covered after a lapse', async ({
  page,
  app,
  server,
}) => {
  await server.createSessions(
    'rider',
    [6, 5, 4, 3, 2].map((daysAgo) => ({ daysAgo })),
  );
  await app.signIn('rider', '/streak-freeze');
  await getButton(page, 'Go Pro').click();
  await buyMonthlyPlan(page);
  await expect(page.getByText('2 of 2 held')).toBeVisible();

  // The browser's clock trails the server's, and the session must start within the Pro period.
  await app.setClock('2026-12-10T15:30:00-08:00');
  await page.getByRole('button', { name: 'Find a park' }).click();
  await checkInFromExplore(page);
  await endSession(page);
  await expect(page.getByText('A freeze covered Wednesday. You have 1 left.')).toBeVisible();

  await server.sendAs('rider', 'DELETE', '/dev/purchases');
  await app.setClock('2026-12-10T17:00:00-08:00');
  await page.goto('/streak-freeze');
  await expect(getButton(page, 'Go Pro')).toBeVisible();
  await expect(page.getByText('Wednesday, December 9, 2026')).toBeVisible();
  expect(await server.sendAs('rider', 'GET', '/me')).toMatchObject({
    currentStreak: 6,
    freezesAvailable: 0,
  });
});

test('stats unlock with a purchase and lock when its period runs out', async ({ page, app }) => {
  await app.signIn('free', STATS_PATH);

  await page.getByRole('button', { name: /Your year, day by day/ }).click();
  await buyMonthlyPlan(page);
  await expect(page.getByText('Last 12 months')).toBeVisible();

  await app.setClock('2027-01-09T16:00:00-08:00');
  await app.signIn('free', STATS_PATH);
  await expect(page.getByText('Your year, day by day')).toBeVisible();
});

test('a first session unlocks a badge that can be pinned to the profile', async ({ page, app }) => {
  await app.signIn('rider');
  await checkInFromExplore(page);
  await endSession(page);
  await expect(page.getByText('Badge unlocked · Common')).toBeVisible();

  await page.goto('/profile');
  await page.getByRole('button', { name: /Pin your favourites/ }).click();
  await page.getByRole('button', { name: /^First Drop/ }).click();
  await getButton(page, 'Pin to profile').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'First Drop')).toBeVisible();
});

test('a tapped heatmap day lists its session', async ({ page, app, server }) => {
  await server.getOrCreateRider('rider', { isPro: true });
  await server.createSessions('rider', [{ daysAgo: 0, trickTags: ['nosegrind'] }]);
  await app.signIn('rider', STATS_PATH);

  // Today is a Thursday: the fifth row of the last of 53 columns.
  await page.getByRole('img', { name: /^Calendar/ }).click({ position: { x: 891, y: 93 } });

  await expect(page.getByRole('dialog')).toContainText('nosegrind');
});

test('a state opens its unvisited parks in Explore', async ({ page, app, server }) => {
  await server.getOrCreateRider('rider', { isPro: true });
  await server.createSessions('rider', [{ daysAgo: 1 }]);
  await app.signIn('rider', STATS_PATH);

  await page.getByRole('button', { name: /^California, 1 of/ }).click();

  const parkCards = page.getByTestId('park-card');
  await expect(parkCards.filter({ hasText: 'The Cove' })).toBeVisible();
  await expect(parkCards.filter({ hasText: 'Venice Beach Skatepark' })).toHaveCount(0);
});

test('a Year in Review card is shared as a PNG', async ({ page, app }) => {
  await app.signIn('pro', '/year-in-review');
  await expect(getButton(page, 'Share')).toBeVisible();
  const downloadEvent = page.waitForEvent('download');

  await getButton(page, 'Share').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('rollcall-2026.png');
  expect((await readFile(await download.path())).toString('hex', 0, 4)).toBe(PNG_SIGNATURE);
});
