import type { Locator, Page } from '@playwright/test';

export function getParkCards(page: Page): Locator {
  return page.getByTestId('park-card').filter({ visible: true });
}

export function searchParks(page: Page, text: string): Promise<void> {
  return page.getByRole('searchbox', { name: 'Search parks or cities' }).fill(text);
}

/** Opens the picker of the row or field `label`, and chooses `name` through its search box. */
export async function chooseOption(page: Page, label: string, name: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}, `) }).click();
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill(name);
  await page.getByRole('radio', { name }).first().click();
}
