import type { Schemas } from '../src/lib/api/types';
import { getButton } from './support/buttons';
import { chooseOption, getParkCards, searchParks } from './support/explore';
import { expect, test } from './support/fixtures';
import {
  downloadPack,
  openOfflineMaps,
  reopenAfterLapse,
  SOUTHBANK,
  waitUntilRiderIsPersisted,
} from './support/offline';
import type { PreviewApp } from './support/PreviewApp';
import type { TestServer } from './support/TestServer';

async function downloadPackAndDisconnect(app: PreviewApp, server: TestServer): Promise<void> {
  await openOfflineMaps({ app, server });
  await downloadPack(app.page);
  await waitUntilRiderIsPersisted(app.page);
  await app.setOffline(true);
}

test('a downloaded country can be browsed and ridden after a restart with no signal', async ({
  app,
  page,
  server,
}) => {
  await downloadPackAndDisconnect(app, server);
  await app.setPosition(SOUTHBANK);
  await page.goto('/');

  await getButton(page, 'Filters').click();
  await chooseOption(page, 'Country', 'United Kingdom');
  await chooseOption(page, 'State', 'England');
  await chooseOption(page, 'City', 'London');
  await getButton(page, 'Show 6 parks').click();
  await getParkCards(page).filter({ hasText: 'Southbank Undercroft' }).click();
  await expect(page.getByText('Open 24 hours')).toBeVisible();
  await getButton(page, 'Check in').filter({ visible: true }).last().click();
  await getButton(page, 'End session').click();
  await getButton(page, 'Save session').click();
  await getButton(page, 'Done').click();
  await app.setOffline(false);

  await expect
    .poll(async () => (await server.sendAs<Schemas['LogPage']>('rider', 'GET', '/sessions')).items)
    .toMatchObject([{ park: { name: 'Southbank Undercroft' } }]);
});

test('a download that a restart interrupts continues by itself', async ({ app, page, server }) => {
  await openOfflineMaps({ app, server });
  await app.stallRequests(/\/parts\//);
  const partRequest = page.waitForRequest(/\/parts\//);
  await getButton(page, 'Download United Kingdom').click();
  await partRequest;

  await page.unrouteAll();
  await page.reload();

  await expect(page.getByText(/^Saved /)).toBeVisible();
});

test('a pack locks when Pro lapses offline, and opens on renewal', async ({
  app,
  page,
  server,
}) => {
  await downloadPackAndDisconnect(app, server);

  await reopenAfterLapse(app);
  await expect(page.getByText('Your maps are locked')).toBeVisible();
  await page.goto('/');
  await searchParks(page, 'Southbank');
  await expect(getButton(page, 'Offline maps')).toBeVisible();

  await server.sendAs('rider', 'POST', '/dev/purchases', { planId: 'monthly' });
  await page.goto('/offline-maps');
  await expect(page.getByText('Locked', { exact: true })).toBeVisible();
  await app.setOffline(false);

  await expect(page.getByText(/^Saved /)).toBeVisible();
});
