import type { Page } from '@playwright/test';
import { defineScenes } from '../support/defineScenes';
import { expect } from '../support/fixtures';

const getCards = (page: Page) => page.getByRole('article');

async function openProfileMenu(page: Page) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await expect(page.getByRole('button', { name: 'Report' })).toBeVisible();
}

defineScenes('friends', {
  async feed({ app, page }) {
    await app.signIn('free', '/friends');
    await page.getByRole('checkbox', { checked: false }).first().click();
    await expect(page.getByRole('checkbox', { checked: true }).first()).toBeVisible();
  },
  async 'feed-review'({ app, page, server }) {
    const park = await server.findPark('venice');
    const handle = 'the_longest_handle20';
    await server.createFriendship('newcomer', handle);
    await server.sendAs(handle, 'PUT', `/parks/${park.id}/review`, {
      stars: 4,
      text: 'The snake run is as good as they say. Come early, and bring a broom for the sand.',
    });
    await app.signIn('newcomer', '/friends');
    await expect(page.getByText(/The snake run/)).toBeVisible();
  },
  async 'feed-photos'({ app, page, server }) {
    await server.createFriendship('newcomer', 'maya_rolls');
    await app.signIn('newcomer', '/friends');
    const photo = page.getByRole('button', { name: 'Photo 3 of 3 by maya_rolls' });
    await photo.scrollIntoViewIfNeeded();
    await expect(photo.locator('img')).toBeVisible();
  },
  async 'feed-only-own'({ app, page, server }) {
    await server.createSessions('newcomer', [
      { daysAgo: 0, trickTags: ['ollie', 'キックフリップ'] },
    ]);
    await app.signIn('newcomer', '/friends');
    await expect(page.getByText('It’s only you in here so far.')).toBeVisible();
  },
  async cheerers({ app, page, server }) {
    await server.createSessions('free', [{ daysAgo: -0.04 }]);
    const { items } = await server.sendAs<{ items: { id: string }[] }>('free', 'GET', '/feed');
    for (const handle of ['pro', 'maya_rolls', 'bowl_troll']) {
      await server.sendAs(handle, 'PUT', `/feed/${items[0]?.id}/cheer`);
    }
    await app.signIn('free', '/friends');
    await getCards(page)
      .first()
      .getByRole('button', { name: /^3 cheers/ })
      .click();
    await expect(page.getByRole('dialog').getByText('maya_rolls')).toBeVisible();
  },
  async 'feed-empty'({ app, page }) {
    await app.signIn('newcomer', '/friends');
    await expect(page.getByText('Better with a crew')).toBeVisible();
  },
  async 'feed-loading'({ app, page }) {
    await app.stallRequests(/^\/feed/);
    await app.signIn('free', '/friends');
    await expect(page.getByRole('tab', { name: 'Requests · 2' })).toBeVisible();
  },
  async 'feed-error'({ app, page }) {
    await app.failRequests(/^\/feed/);
    await app.signIn('free', '/friends');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
  async 'feed-offline'({ app, page }) {
    await app.signIn('pro', '/friends');
    await expect(getCards(page).first()).toBeVisible();
    await app.setOffline(true);
    await expect(page.getByText(/You’re offline/)).toBeVisible();
  },
  async list({ app, page }) {
    await app.signIn('pro', '/friends');
    await page.getByRole('tablist', { name: 'Show' }).getByRole('tab', { name: 'Friends' }).click();
    await expect(page.getByText('7 friends')).toBeVisible();
  },
  async 'list-empty'({ app, page }) {
    await app.signIn('newcomer', '/friends');
    await page.getByRole('tablist', { name: 'Show' }).getByRole('tab', { name: 'Friends' }).click();
    await expect(page.getByText('No friends yet')).toBeVisible();
  },
  async requests({ app, page }) {
    await app.signIn('free', '/friends');
    await page.getByRole('tab', { name: /^Requests/ }).click();
    await expect(page.getByText('zoe_grinds')).toBeVisible();
  },
  async 'requests-empty'({ app, page }) {
    await app.signIn('newcomer', '/friends');
    await page.getByRole('tab', { name: 'Requests' }).click();
    await expect(page.getByText('No requests')).toBeVisible();
  },
  async find({ app, page }) {
    await app.signIn('free', '/find-friends');
    await expect(page.getByText('Find your crew')).toBeVisible();
  },
  async 'find-results'({ app, page, server }) {
    await server.createFriendship('the_longest_handle20', 'free', 'pending');
    await server.createFriendship('free', 'theo_tre', 'pending');
    await server.createFriendship('free', 'tara_tuck');
    await app.signIn('free', '/find-friends');
    await page.getByRole('searchbox', { name: 'Search by handle' }).fill('t');
    await expect(page.getByText('theo_tre')).toBeVisible();
  },
  async 'find-no-match'({ app, page }) {
    await app.signIn('free', '/find-friends');
    await page.getByRole('searchbox', { name: 'Search by handle' }).fill('nobody');
    await expect(page.getByText('No riders found')).toBeVisible();
  },
  async 'profile-stranger'({ app, page }) {
    await app.signIn('free', '/riders/the_longest_handle20');
    await expect(page.getByRole('button', { name: 'Add friend' })).toBeVisible();
  },
  async 'profile-friend'({ app, page }) {
    await app.signIn('free', '/riders/pro');
    await expect(page.getByRole('button', { name: 'Compare' })).toBeVisible();
  },
  async 'profile-request'({ app, page, server }) {
    await server.createFriendship('newcomer', 'free', 'pending');
    await app.signIn('free', '/riders/newcomer');
    await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  },
  async 'profile-menu'({ app, page }) {
    await app.signIn('free', '/riders/maya_rolls');
    await openProfileMenu(page);
  },
  async 'profile-block'({ app, page }) {
    await app.signIn('free', '/riders/maya_rolls');
    await openProfileMenu(page);
    await page.getByRole('button', { name: 'Block' }).click();
    await expect(page.getByText('Block maya_rolls?')).toBeVisible();
  },
  async 'profile-loading'({ app, page }) {
    await app.stallRequests(/^\/riders/);
    await app.signIn('free', '/riders/maya_rolls');
    await expect(page.getByRole('heading', { name: 'Rider' })).toBeVisible();
  },
  async 'profile-missing'({ app, page }) {
    await app.signIn('free', '/riders/nobody');
    await expect(page.getByText('Rider not found')).toBeVisible();
  },
  async blocked({ app, page, server }) {
    for (const handle of ['curb_carl', 'the_longest_handle20']) {
      const { id } = await server.getOrCreateRider(handle);
      await server.sendAs('free', 'PUT', `/blocks/${id}`);
    }
    await app.signIn('free', '/blocked-riders');
    await expect(page.getByText('curb_carl')).toBeVisible();
  },
  async 'blocked-empty'({ app, page }) {
    await app.signIn('free', '/blocked-riders');
    await expect(page.getByText('Nobody’s blocked')).toBeVisible();
  },
  async 'park-friends'({ app, page, server }) {
    const park = await server.findPark('venice');
    await app.signIn('free', `/parks/${park.id}`);
    await page.getByRole('button', { name: /rode here/ }).click();
    await expect(page.getByText('Friends who rode here')).toBeVisible();
  },
});
