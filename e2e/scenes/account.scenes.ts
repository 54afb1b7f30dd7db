import { pressButton } from '../support/buttons';
import { defineScenes, type Scene } from '../support/defineScenes';
import { expect } from '../support/fixtures';
import { signInThroughProvider } from '../support/signInThroughProvider';

function showScreen(handle: string, path: string, expectedText: string): Scene {
  return async ({ app, page }) => {
    await app.signIn(handle, path);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  };
}

defineScenes('account', {
  'sign-in': async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('Sign in to Rollcall')).toBeVisible();
  },
  'sign-in-offline': async ({ app, page }) => {
    await app.setOffline(true);
    await page.goto('/');
    await pressButton(page, /Sign in to Rollcall/);
    await expect(page.getByText('Can’t reach Rollcall')).toBeVisible();
  },
  'profile-setup': async ({ page }) => {
    await page.goto('/');
    await signInThroughProvider(page, 'New rider');
    await expect(page.getByText('Start riding')).toBeVisible();
  },
  'profile-setup-invalid': async ({ page }) => {
    await page.goto('/');
    await signInThroughProvider(page, 'New rider');
    await page.getByRole('textbox', { name: 'Handle' }).fill('rémy b');
    await pressButton(page, /Start riding/);
    await expect(page.getByText('Pick what you ride.')).toBeVisible();
  },
  'start-error': async ({ app, page }) => {
    await app.setServerReachable(false);
    await app.signIn('free');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
  'profile-pro': showScreen('pro', '/profile', 'of 2 held'),
  'profile-free': showScreen('free', '/profile', 'With Pro'),
  'profile-new': showScreen('WWWWWWWWWWWWWWWWWWWW', '/profile', 'With Pro'),
  'edit-profile': showScreen('free', '/profile/edit', 'Los Angeles'),
  settings: showScreen('pro', '/settings', 'Restore purchases'),
  'settings-end': async ({ app, page }) => {
    await app.signIn('free', '/settings');
    await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  },
  'settings-language': async ({ app, page }) => {
    await app.signIn('free', '/settings');
    await pressButton(page, /Language/);
    await expect(page.getByRole('radio', { name: 'English' })).toBeVisible();
  },
  'sign-out': async ({ app, page }) => {
    await app.signIn('free', '/settings');
    await pressButton(page, /Sign out/);
    await expect(page.getByText('Sign out?')).toBeVisible();
  },
  about: showScreen('free', '/about', 'OpenStreetMap'),
  'delete-account': showScreen('pro', '/settings/delete-account', 'Gone for good'),
  'delete-account-confirm': async ({ app, page }) => {
    await app.signIn('free', '/settings/delete-account');
    await pressButton(page, /Delete my account/);
    await expect(page.getByText('Delete for good')).toBeVisible();
  },
});
