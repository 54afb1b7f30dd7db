import type { Page } from '@playwright/test';

/** From Sign-in, picks one of the dev provider's accounts in its popup. */
export async function signInThroughProvider(page: Page, accountTitle: string) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in to Rollcall' }).click();
  await (await popupPromise).getByRole('button', { name: accountTitle }).click();
}
