import type { Page } from '@playwright/test';
import { pressButton } from '../support/buttons';
import { moderateTarget } from '../support/community';
import { defineScenes } from '../support/defineScenes';
import { expect, type Fixtures } from '../support/fixtures';

async function openQueue({ page, app }: Pick<Fixtures, 'app'> & { page: Page }, name: string) {
  await app.signIn('mod', '/moderation');
  await page.getByRole('tab', { name }).click();
}

defineScenes('moderation', {
  parks: async ({ page, app }) => {
    await openQueue({ page, app }, 'Parks');
    await expect(page.getByText('Oakwood Mini Ramp')).toBeVisible();
  },
  park: async ({ page, app }) => {
    await openQueue({ page, app }, 'Parks');
    await pressButton(page, /Oakwood Mini Ramp/);
    await expect(page.getByText('Merge into this park')).toBeVisible();
  },
  'park-reject': async ({ page, app }) => {
    await openQueue({ page, app }, 'Parks');
    await pressButton(page, /Pista del Poblenou/);
    await pressButton(page, 'Reject');
    await pressButton(page, 'Private property');
  },
  'park-merge': async ({ page, app }) => {
    await openQueue({ page, app }, 'Parks');
    await pressButton(page, /Stoner Plaza/);
    await pressButton(page, /Merge into this park: Stoner/);
    await expect(page.getByText('Merge the parks?')).toBeVisible();
  },
  edits: async ({ page, app }) => {
    await openQueue({ page, app }, 'Edits');
    await expect(page.getByText('El Segundo Skatepark')).toBeVisible();
  },
  reports: async ({ page, app }) => {
    await openQueue({ page, app }, 'Reports');
    await expect(page.getByText('CHEAP DECKS')).toBeVisible();
  },
  'reports-photo': async ({ page, app }) => {
    await openQueue({ page, app }, 'Reports');
    await page
      .getByRole('button', { name: 'Open the photo' })
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  },
  'reported-park': async ({ page, app }) => {
    await openQueue({ page, app }, 'Reports');
    await pressButton(page, 'Check park');
    await expect(page.getByRole('button', { name: 'Close park' })).toBeVisible();
  },
  history: async ({ page, app }) => {
    await openQueue({ page, app }, 'Reports');
    await page.getByRole('button', { name: 'Hide' }).first().click();
    await pressButton(page, 'Spam');
    await page.getByRole('dialog').getByRole('button', { name: 'Hide' }).click();
    await pressButton(page, 'History');
    await expect(page.getByRole('button', { name: 'Unhide' })).toBeVisible();
  },
  empty: async ({ page, app, server }) => {
    type Edits = { items: { id: string }[] };
    for (const { id } of (await server.sendAs<Edits>('mod', 'GET', '/moderation/edits')).items) {
      await moderateTarget({ server }, 'approve', 'edit', id);
    }
    await openQueue({ page, app }, 'Edits');
    await expect(page.getByText('All clear')).toBeVisible();
  },
  error: async ({ page, app }) => {
    await app.failRequests(/^\/moderation/);
    await openQueue({ page, app }, 'Parks');
    await expect(page.getByText('That didn’t load')).toBeVisible();
  },
  locked: async ({ page, app }) => {
    await app.signIn('free', '/moderation');
    await expect(page.getByText('For moderators')).toBeVisible();
  },
});
