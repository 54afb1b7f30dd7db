import type { Page } from '@playwright/test';
import { getButton } from '../support/buttons';
import { defineScenes, type Scene } from '../support/defineScenes';
import { expect } from '../support/fixtures';

const STATS_PATH = '/log?view=stats';

async function scrollToTop(page: Page, text: string): Promise<void> {
  await page
    .getByText(text)
    .evaluate((element) => element.parentElement?.parentElement?.scrollIntoView());
}

function showText(handle: string, path: string, text: string | RegExp): Scene {
  return async ({ app, page }) => {
    await app.signIn(handle, path);
    await expect(page.getByText(text).first()).toBeVisible();
  };
}

function showLoading(path: string, apiPath: RegExp): Scene {
  return async ({ app, page }) => {
    await app.stallRequests(apiPath);
    await app.signIn('pro', path);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  };
}

function showError(path: string, apiPath: RegExp): Scene {
  return async ({ app, page }) => {
    await app.failRequests(apiPath);
    await app.signIn('pro', path);
    await expect(getButton(page, 'Retry')).toBeVisible();
  };
}

function showBadgeSheet(name: RegExp): Scene {
  return async ({ app, page }) => {
    await app.signIn('free', '/badges');
    await getButton(page, name).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  };
}

function showStateMap(homeCountry: string): Scene {
  return async ({ app, page, server }) => {
    await server.getOrCreateRider('traveller', { isPro: true, homeCountry });
    const path = `/parks?country=${homeCountry}`;
    const { items } = await server.sendAs<{ items: { id: string }[] }>('traveller', 'GET', path);
    const visits = items.slice(0, 2).map(({ id }, index) => ({ daysAgo: index + 2, parkId: id }));
    await server.createSessions('traveller', [{ daysAgo: 1 }, ...visits]);
    await app.signIn('traveller', STATS_PATH);
    await expect(page.getByRole('img', { name: /^Map of/ })).toBeVisible();
    await scrollToTop(page, 'Parks by state');
  };
}

function showReviewCard(position: number): Scene {
  return async ({ app, page }) => {
    await app.signIn('pro', '/year-in-review');
    for (let step = 1; step < position; step++) await getButton(page, 'Next card').click();
    await expect(page.getByRole('progressbar', { name: `Card ${position} of 6` })).toBeVisible();
  };
}

defineScenes('pro', {
  badges: showText('pro', '/badges', /of 28 unlocked/),
  'badges-free': showText('free', '/badges', 'Show every badge'),
  'badges-empty': showText('fresh', '/badges', 'No badges yet'),
  'badges-loading': showLoading('/badges', /^\/badges/),
  'badges-error': showError('/badges', /^\/badges/),
  'badge-unlocked': showBadgeSheet(/^Hooked/),
  'badge-locked': showBadgeSheet(/^Ten Parks/),

  'compare-friends': async ({ app, page }) => {
    await app.signIn('free', '/badges');
    await getButton(page, 'Compare').click();
    await expect(getButton(page, /maya_rolls/)).toBeVisible();
  },
  compare: showText('free', '/riders/maya_rolls/badges', /Only maya_rolls/),
  'compare-stranger': showText('fresh', '/riders/maya_rolls/badges', 'For friends only'),

  stats: showText('pro', STATS_PATH, 'California'),
  'stats-lists': async ({ app, page }) => {
    await app.signIn('pro', STATS_PATH);
    await expect(page.getByText('California')).toBeVisible();
    await scrollToTop(page, 'Most ridden parks');
  },
  'stats-day': async ({ app, page }) => {
    await app.signIn('pro', STATS_PATH);
    await getButton(page, 'Browse days').click();
    await expect(page.getByRole('dialog').getByText(/min| h/)).toBeVisible();
  },
  'stats-free': showText('free', STATS_PATH, 'Your year, day by day'),
  'stats-empty': showText('fresh', STATS_PATH, 'Nothing to count yet'),
  'stats-loading': showLoading(STATS_PATH, /^\/stats/),
  'stats-error': showError(STATS_PATH, /^\/stats/),
  'stats-offline': async ({ app, page }) => {
    await app.signIn('pro', STATS_PATH);
    await expect(page.getByText('California')).toBeVisible();
    await app.setOffline(true);
    await expect(page.getByText(/You’re offline/)).toBeVisible();
  },

  'map-us': async ({ app, page }) => {
    await app.signIn('pro', STATS_PATH);
    await page.getByRole('img', { name: /^Map of/ }).click({ position: { x: 110, y: 95 } });
    await expect(page.getByText('Colorado')).toBeVisible();
    await scrollToTop(page, 'Parks by state');
  },
  'map-france': showStateMap('FR'),
  'map-new-zealand': showStateMap('NZ'),
  'map-singapore': showStateMap('SG'),
  'map-all-states': async ({ app, page }) => {
    await app.signIn('pro', STATS_PATH);
    await getButton(page, 'All states').click();
    await expect(page.getByRole('dialog').getByText('California')).toBeVisible();
  },

  paywall: showText('free', '/pro', 'Save 37%'),
  'paywall-benefit': showText('free', '/pro?benefit=freeze', 'Save 37%'),
  'paywall-declined': async ({ app, page }) => {
    await app.signIn('free', '/pro?benefit=history');
    await expect(page.getByText('Save 37%')).toBeVisible();
    await page.evaluate('window.rollcallBilling.isDeclining = true');
    await getButton(page, /^Continue/).click();
    await expect(page.getByText(/payment was declined/)).toBeVisible();
  },
  'paywall-subscribed': showText('pro', '/pro', /You have Pro until/),

  freeze: async ({ app, page, server }) => {
    await server.getOrCreateRider('rester', { isPro: true });
    await server.createSessions(
      'rester',
      [40, 38, 6, 4, 3, 2].map((daysAgo) => ({ daysAgo })),
    );
    await app.signIn('rester', '/streak-freeze');
    await expect(page.getByText('1 of 2 held')).toBeVisible();
  },
  'freeze-free': showText('free', '/streak-freeze', 'Miss a day, keep your streak'),

  'review-sessions': showReviewCard(1),
  'review-time': showReviewCard(2),
  'review-parks': showReviewCard(3),
  'review-tricks': showReviewCard(4),
  'review-badges': showReviewCard(5),
  'review-summary': showReviewCard(6),
  'review-locked': showText('free', '/year-in-review', /It comes with Pro/),
  'review-not-ready': async ({ app, page }) => {
    await app.signIn('newcomer', '/year-in-review', { isPro: true });
    await expect(page.getByText('Your story is being written')).toBeVisible();
  },
});
