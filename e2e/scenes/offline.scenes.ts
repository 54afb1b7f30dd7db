import type { Page } from '@playwright/test';
import { getButton } from '../support/buttons';
import { defineScenes } from '../support/defineScenes';
import { expect, type Fixtures } from '../support/fixtures';
import {
  downloadPack,
  openOfflineMaps,
  reopenAfterLapse,
  SOUTHBANK,
  waitUntilRiderIsPersisted,
} from '../support/offline';

/** Listed beside the one real pack, because drawing their tiles would take minutes. */
const OTHER_PACKS = [
  { country: 'US', parkCount: 3120, bytes: 11_400_000 },
  { country: 'AU', parkCount: 1480, bytes: 4_100_000 },
  { country: 'BA', parkCount: 1, bytes: 610_000 },
  { country: 'FR', parkCount: 3790, bytes: 3_300_000 },
  { country: 'VC', parkCount: 2, bytes: 420_000 },
];

async function openCountryList({ app, page, server }: Fixtures & { page: Page }): Promise<void> {
  await page.route(`${server.url}/offline-packs`, async (route) => {
    const response = await route.fetch();
    const others = OTHER_PACKS.map((pack) => ({ ...pack, version: '1' }));
    await route.fulfill({
      response,
      json: { items: [...(await response.json()).items, ...others] },
    });
  });
  await openOfflineMaps({ app, server });
  await expect(page.getByText('United States')).toBeVisible();
}

/** Lets the first two parts of a pack through, and passes the others to `handleLater`. */
async function interceptLaterParts(page: Page, handleLater: Parameters<Page['route']>[1]) {
  let partCount = 0;
  await page.route(/\/parts\//, (route, request) => {
    partCount += 1;
    return partCount <= 2 ? route.fallback() : handleLater(route, request);
  });
}

defineScenes('offline', {
  countries: openCountryList,

  async downloading(fixtures) {
    const { page } = fixtures;
    await openCountryList(fixtures);
    await interceptLaterParts(page, () => undefined);
    await getButton(page, 'Download United Kingdom').click();
    await expect(page.getByText(/^Downloading · [1-9]\d%/)).toBeVisible();
  },

  async paused(fixtures) {
    const { page } = fixtures;
    await openCountryList(fixtures);
    await interceptLaterParts(page, (route) => route.abort('internetdisconnected'));
    await getButton(page, 'Download United Kingdom').click();
    await expect(page.getByText(/^Paused at/)).toBeVisible();
  },

  async downloaded(fixtures) {
    await openCountryList(fixtures);
    await downloadPack(fixtures.page);
  },

  async 'storage-full'({ app, page, server }) {
    await page.addInitScript(() => {
      navigator.storage.estimate = async () => ({ quota: 8e6, usage: 0 });
    });
    await openOfflineMaps({ app, server });
    await getButton(page, 'Download United Kingdom').click();
    await expect(page.getByText(/low on space/)).toBeVisible();
  },

  async delete({ app, page, server }) {
    await openOfflineMaps({ app, server });
    await downloadPack(page);
    await getButton(page, 'Delete United Kingdom').click();
    await expect(getButton(page, 'Delete map')).toBeVisible();
  },

  async lapsed({ app, page, server }) {
    await openOfflineMaps({ app, server });
    await downloadPack(page);
    await reopenAfterLapse(app);
    await expect(page.getByText('Your maps are locked')).toBeVisible();
  },

  async locked({ app, page }) {
    await app.signIn('free', '/offline-maps');
    await expect(page.getByText('Offline maps come with Pro')).toBeVisible();
  },

  async empty({ app, page }) {
    await app.signIn('pro', '/offline-maps');
    await expect(page.getByText('Maps are on their way')).toBeVisible();
  },

  async loading({ app, page }) {
    await app.stallRequests(/^\/offline-packs/);
    await app.signIn('pro', '/offline-maps');
    await expect(page.getByText('Ride with no signal')).toBeVisible();
  },

  async error({ app, page }) {
    await app.failRequests(/^\/offline-packs/);
    await app.signIn('pro', '/offline-maps');
    await expect(getButton(page, 'Retry')).toBeVisible();
  },

  async 'map-tiles'({ app, page, server }) {
    await openOfflineMaps({ app, server });
    await downloadPack(page);
    await waitUntilRiderIsPersisted(page);
    await app.setOffline(true);
    await app.setPosition(SOUTHBANK);
    await page.goto('/');
    await page.getByRole('tab', { name: 'Map' }).click();
    await expect(page.getByTestId('offline-tile').first()).toBeVisible();
    await page.mouse.move(60, 500);
    await page.mouse.wheel(0, 1200);
    await expect(page.getByRole('button', { name: /6 parks/ })).toBeVisible();
  },
});
