import type { Page } from '@playwright/test';
import { defineScenes } from '../support/defineScenes';
import { expect } from '../support/fixtures';

const REYKJAVIK = { homeCityId: 3413829 };

const getOwnRow = (page: Page) => page.getByRole('button', { name: /^Your rank/ });
const getFirstRank = (page: Page) => page.getByLabel(/^Rank 1,/);

async function openLeaderboard(page: Page, category: string, scope: string) {
  await page.getByRole('tab', { name: category }).click();
  await page.getByRole('radio', { name: scope }).click();
  await expect(getFirstRank(page)).toBeVisible();
}

defineScenes('ranks', {
  async local({ app, page }) {
    await app.signIn('free', '/ranks');
    await expect(getFirstRank(page)).toBeVisible();
    await expect(getOwnRow(page)).toBeVisible();
  },
  async friends({ app, page }) {
    await app.signIn('pro', '/ranks');
    await openLeaderboard(page, 'Streak', 'Friends');
  },
  async 'free-limit'({ app, page }) {
    await app.signIn('free', '/ranks');
    await openLeaderboard(page, 'Sessions', 'Global');
    await getFirstRank(page).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(page.getByText('30 more riders')).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
  },
  async 'own-row'({ app, page, server }) {
    await server.getOrCreateRider('newcomer', { isPro: true });
    await server.createSessions('newcomer', [{ daysAgo: 1 }]);
    await server.runTask('recompute_leaderboards');
    await app.signIn('newcomer', '/ranks');
    await openLeaderboard(page, 'Sessions', 'Global');
    await getOwnRow(page).click();
    await expect(page.getByRole('button', { name: 'Back to top' })).toBeVisible();
    await expect(page.getByText('That’s everyone.')).toBeVisible();
  },
  async 'uncounted-session-and-blocked-rider'({ app, page, server }) {
    const { id } = await server.getOrCreateRider('maya_rolls');
    await server.sendAs('free', 'PUT', `/blocks/${id}`);
    await server.createSessions('free', [{ daysAgo: 0 }]);
    await app.signIn('free', '/ranks');
    await openLeaderboard(page, 'Sessions', 'Global');
    await expect(page.getByText(/until the next update/)).toBeVisible();
  },
  async unranked({ app, page }) {
    await app.signIn('newcomer', '/ranks');
    await expect(page.getByText('Finish a session to get ranked')).toBeVisible();
  },
  async 'one-rider'({ app, page, server }) {
    await server.getOrCreateRider('newcomer', REYKJAVIK);
    await server.createSessions('newcomer', [{ daysAgo: 1 }]);
    await server.runTask('recompute_leaderboards');
    await app.signIn('newcomer', '/ranks');
    await expect(page.getByText('Nobody’s ahead of you')).toBeVisible();
  },
  async empty({ app, page }) {
    await app.signIn('newcomer', '/ranks', REYKJAVIK);
    await expect(page.getByText('First place is open')).toBeVisible();
  },
  async 'no-home-city'({ app, page }) {
    await app.signIn('newcomer', '/ranks');
    await page.getByRole('radio', { name: 'City' }).click();
    await expect(page.getByText('Where do you ride?')).toBeVisible();
  },
  async 'opted-out'({ app, page, server }) {
    await server.sendAs('free', 'PATCH', '/me', { isOnLeaderboards: false });
    await app.signIn('free', '/ranks');
    await expect(getFirstRank(page)).toBeVisible();
  },
  async help({ app, page }) {
    await app.signIn('free', '/ranks');
    await page.getByRole('button', { name: /^Updated/ }).click();
    await expect(page.getByText('Ties')).toBeVisible();
  },
  async loading({ app, page }) {
    await app.stallRequests(/^\/leaderboards/);
    await app.signIn('free', '/ranks');
    await expect(page.getByRole('tab', { name: 'Parks' })).toBeVisible();
  },
  async error({ app, page }) {
    await app.failRequests(/^\/leaderboards/);
    await app.signIn('free', '/ranks');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
  async offline({ app, page }) {
    await app.signIn('free', '/ranks');
    await expect(getFirstRank(page)).toBeVisible();
    await expect(getOwnRow(page)).toBeVisible();
    await app.setOffline(true);
    await expect(page.getByText(/You’re offline/)).toBeVisible();
  },
});
