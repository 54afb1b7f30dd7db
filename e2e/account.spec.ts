import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { waitUntilRiderIsPersisted } from './support/offline';
import { signInThroughProvider } from './support/signInThroughProvider';

async function downloadExport(page: Page, rowName: string) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: rowName }).click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test('a new rider signs in, sets up a profile and reaches Explore', async ({ page, app }) => {
  await app.page.goto('/');
  await signInThroughProvider(page, 'New rider');

  await page.getByRole('textbox', { name: 'Handle' }).fill('first_timer');
  await page.getByRole('radio', { name: 'Scooter' }).click();
  await page.getByRole('button', { name: /^Home city/ }).click();
  await page.getByRole('radio', { name: /^Los Angeles/ }).click();
  await page.getByRole('button', { name: 'Start riding' }).click();

  await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Scooter · Los Angeles')).toBeVisible();
});

test('a handle that differs only in case is refused on the field', async ({
  page,
  app,
  server,
}) => {
  await server.getOrCreateRider('Remy_B');
  await app.signIn('fresh', '/profile/edit');

  await page.getByRole('textbox', { name: 'Handle' }).fill('remy_b');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('That handle is taken.')).toBeVisible();
});

test('leaving Edit Profile with changes asks first', async ({ page, app }) => {
  await app.signIn('fresh', '/profile/edit');

  await page.getByRole('textbox', { name: 'Handle' }).fill('changed');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible();
});

test('the next rider sees nothing of the one who signed out', async ({ page, app }) => {
  await app.signIn('free', '/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signInThroughProvider(page, 'Pro rider');

  await expect(page.getByRole('button', { name: 'pro Edit profile' })).toBeVisible();
});

test('the app starts from its cache with the server unreachable', async ({ page, app }) => {
  await app.signIn('free', '/profile');
  await waitUntilRiderIsPersisted(page);
  await app.setServerReachable(false);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'free' })).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeVisible();
});

test('the exported log keeps a formula as text', async ({ page, app, server }) => {
  await server.getOrCreateRider('fresh');
  await server.createSessions('fresh', [{ daysAgo: 1, notes: '=1+1 at Łódź' }]);
  await app.signIn('fresh', '/settings');

  expect(await downloadExport(page, 'Export your log')).toContain(`"'=1+1 at Łódź"`);
});

test('a deleted account’s token no longer works', async ({ page, app, server }) => {
  const { token } = await app.signIn('free', '/settings/delete-account');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  const headers = { Authorization: `Bearer ${token}` };
  await expect(server.send('GET', '/me', undefined, headers)).rejects.toThrow('401');
});

test('typing in a scrolled picker shows the first matches', async ({ app, page }) => {
  await app.signIn('free', '/profile/edit');
  await page.getByRole('button', { name: /^Home country/ }).click();
  const albania = page.getByRole('radio', { name: 'Albania' });
  await albania.hover();
  await page.mouse.wheel(0, 5000);
  await expect(albania).toBeHidden();
  // react-native-web reports the end of a scroll late, and that report dismisses the keyboard.
  await page.waitForTimeout(500);

  await page.getByRole('searchbox').pressSequentially('alb', { delay: 100 });

  await expect(page.getByRole('searchbox')).toHaveValue('alb');
  await expect(albania).toBeInViewport();
});
