import type { Page } from '@playwright/test';
import { VIEWPORTS } from './screenshots/variants';
import { expect, test } from './support/fixtures';

const getRankRow = (page: Page, rank: number) =>
  page.getByRole('button', { name: new RegExp(`^Rank ${rank},`) });
const getOwnRow = (page: Page) => page.getByRole('button', { name: /^Your rank/ });

async function openGlobalSessions(page: Page) {
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await page.getByRole('radio', { name: 'Global' }).click();
  await getRankRow(page, 4).hover();
}

async function scrollToText(page: Page, text: string) {
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(page.getByText(text)).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [100] });
}

test('acceptance 6: a free rider’s list stops at row 50 and shows their own rank', async ({
  app,
  page,
}) => {
  await app.signIn('free', '/ranks');
  await openGlobalSessions(page);

  // The seed ranks 80 riders.
  await scrollToText(page, '30 more riders');

  await expect(getRankRow(page, 50)).toBeVisible();
  await expect(getRankRow(page, 51)).toHaveCount(0);
  await expect(getOwnRow(page)).toHaveAccessibleName(/^Your rank: [67]\d\..* 23 sessions/);
});

test('a Pro rider scrolls to the last rank', async ({ app, page }) => {
  await app.signIn('pro', '/ranks');
  await openGlobalSessions(page);

  await scrollToText(page, 'That’s everyone.');

  await expect(getRankRow(page, 80)).toBeVisible();
});

test('a Pro rider jumps to their own row', async ({ app, page, server }) => {
  await server.getOrCreateRider('newcomer', { isPro: true });
  await server.createSessions('newcomer', [{ daysAgo: 1 }]);
  await server.runTask('recompute_leaderboards');
  await app.signIn('newcomer', '/ranks');
  await openGlobalSessions(page);

  await getOwnRow(page).click();

  await expect(getRankRow(page, 81)).toHaveAccessibleName('Rank 81, newcomer, 1 session');
  await expect(getRankRow(page, 81)).toBeInViewport();
});

test('a rider sets a home city on the local leaderboard', async ({ app, page }) => {
  await app.signIn('newcomer', '/ranks');

  await page.getByRole('radio', { name: 'City' }).click();
  await page.getByRole('button', { name: /Home city/ }).click();
  await page.getByRole('searchbox').fill('los angeles');
  await page.getByRole('dialog').getByText('Los Angeles', { exact: true }).click();

  await expect(page.getByRole('radio', { name: 'Los Angeles' })).toBeChecked();
  await expect(getRankRow(page, 1)).toBeVisible();
});

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  test(`all four scopes are on a ${size} screen`, async ({ app, page }) => {
    await page.setViewportSize(viewport);

    await app.signIn('free', '/ranks');

    await expect(page.getByRole('radio')).toHaveCount(4);
    await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
  });
}
