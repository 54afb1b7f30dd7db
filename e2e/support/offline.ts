import type { Page } from '@playwright/test';
import { getButton } from './buttons';
import { expect, type Fixtures } from './fixtures';
import type { PreviewApp } from './PreviewApp';

export const SOUTHBANK = { lat: 51.5068, lng: -0.1165 };

/** Builds the United Kingdom's pack, and opens Offline Maps as the Pro rider `rider`. */
export async function openOfflineMaps({ app, server }: Fixtures): Promise<void> {
  await server.runTask('build_offline_pack', 'GB');
  await server.getOrCreateRider('rider', { homeCountry: 'GB' });
  await server.sendAs('rider', 'POST', '/dev/purchases', { planId: 'monthly' });
  // Nothing is cached from a list, so every park on the device comes from the pack.
  await app.failRequests(/^\/parks/);
  await app.signIn('rider', '/offline-maps');
}

export async function downloadPack(page: Page): Promise<void> {
  await getButton(page, 'Download United Kingdom').click();
  await expect(page.getByText(/^Saved /)).toBeVisible();
}

/** Moves past the end of the monthly plan. The token is as old by then, so it is replaced. */
export async function reopenAfterLapse(app: PreviewApp): Promise<void> {
  await app.setClock('2027-01-15T12:00:00Z');
  await app.signIn('rider', '/offline-maps');
}

/** Waits until the rider and their Pro end date are in device storage, as a restart needs. */
export async function waitUntilRiderIsPersisted(page: Page): Promise<void> {
  await page.waitForFunction(() => Object.values(localStorage).join().includes('proUntil'));
}
