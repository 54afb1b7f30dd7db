import type { Page } from '@playwright/test';
import { getButton } from './buttons';
import { expect } from './fixtures';
import type { TestPark } from './TestServer';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export function getPositionNorthOf({ lat, lng }: TestPark, distanceMeters: number) {
  return { lat: lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE, lng };
}

/** Starts on Explore, within range of one park. */
export async function checkInFromExplore(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Check in at/ }).click();
  await expect(page.getByText('Riding now')).toBeVisible();
}

/** Starts on Active session and ends on Session Summary. */
export async function endSession(page: Page, notes = ''): Promise<void> {
  await getButton(page, 'End session').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await getButton(page, 'Save session').click();
  await expect(getButton(page, 'Done')).toBeVisible();
}

export async function takePhoto(page: Page): Promise<void> {
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Take the photo').click();
}
