import type { Page } from '@playwright/test';
import { VIEWPORTS } from '../screenshots/variants';
import { pressButton } from '../support/buttons';
import {
  chooseOptions,
  moderateTarget,
  openPark,
  openParkMenuItem,
  postConditions,
} from '../support/community';
import { defineScenes } from '../support/defineScenes';
import { expect, type Fixtures } from '../support/fixtures';
import { checkInFromExplore, endSession } from '../support/sessionSteps';

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openParkPage({ app, server }: Fixtures, query: string, page: 'reviews' | 'photos') {
  const park = await server.findPark(query);
  await app.signIn('free', `/parks/${park.id}/${page}`);
}

defineScenes('community', {
  'park-photos': async ({ page, ...fixtures }) => {
    await openPark(fixtures, 'free', 'the cove');
    await waitForText(page, 'Lessons in the shallow end');
  },
  'park-conditions': async ({ page, ...fixtures }) => {
    await openPark(fixtures, 'free', 'venice');
    await pressButton(page, 'Show 2 earlier reports');
    await scrollToText(page, 'Quiet');
  },
  'park-reviews': async ({ page, ...fixtures }) => {
    await openPark(fixtures, 'free', 'the cove');
    await waitForText(page, 'Your review');
    await scrollToText(page, 'free');
  },
  'park-without-contributions': async ({ page, app, server }) => {
    const park = await server.sendAs<{ id: string }>('newcomer', 'POST', '/parks', {
      name: 'Zephyr Bowl',
      lat: 34.0049,
      lng: -118.4312,
    });
    await moderateTarget({ server }, 'approve', 'park', park.id);
    await app.signIn('free', `/parks/${park.id}`);
    await scrollToText(page, 'Ridden here? Be the first to rate it.');
  },
  'park-sections-error': async ({ page, ...fixtures }) => {
    await fixtures.app.failRequests(/\/(rating|reviews|conditions)$/);
    await openPark(fixtures, 'free', 'venice');
    await waitForText(page, 'Something went wrong');
    await scrollToText(page, 'Reviews');
  },

  reviews: async ({ page, ...fixtures }) => {
    await openParkPage(fixtures, 'venice', 'reviews');
    await expect(page.getByTestId('review-card').first()).toBeVisible();
  },
  'reviews-no-match': async ({ page, ...fixtures }) => {
    await openParkPage(fixtures, 'venice', 'reviews');
    await chooseOptions(page, '1 star');
    await waitForText(page, 'No 1-star reviews');
  },
  'reviews-loading': async ({ page, ...fixtures }) => {
    await fixtures.app.stallRequests(/\/(rating|reviews)$/);
    await openParkPage(fixtures, 'venice', 'reviews');
    await waitForText(page, 'Venice Beach Skatepark');
  },
  'review-invalid': async ({ page, ...fixtures }) => {
    await page.setViewportSize(VIEWPORTS.small);
    await openPark(fixtures, 'free', 'venice');
    await pressButton(page, 'Write a review');
    await page.getByRole('radio', { name: /^4/ }).click();
    await page.getByRole('textbox').fill('Nice');
    await pressButton(page, 'Post review');
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  },
  'review-edit': async ({ page, ...fixtures }) => {
    await openPark(fixtures, 'free', 'the cove');
    await pressButton(page, 'Edit your review');
    await waitForText(page, 'Really good');
  },
  'review-delete': async ({ page, ...fixtures }) => {
    await openPark(fixtures, 'free', 'the cove');
    await pressButton(page, 'Edit your review');
    await pressButton(page, 'Delete review');
    await waitForText(page, 'Delete your review?');
  },
  'review-hidden': async ({ page, ...fixtures }) => {
    const { server } = fixtures;
    const park = await server.findPark('the cove');
    const path = `/parks/${park.id}/rating`;
    const { ownReview } = await server.sendAs<{ ownReview: { id: string } }>('free', 'GET', path);
    await moderateTarget(fixtures, 'hide', 'review', ownReview.id);
    await openPark(fixtures, 'free', 'the cove');
    await pressButton(page, 'Edit your review');
    await waitForText(page, 'Really good');
  },
  'review-offline': async ({ page, ...fixtures }) => {
    await openPark(fixtures, 'free', 'the cove');
    await pressButton(page, 'Edit your review');
    await fixtures.app.setOffline(true);
    await pressButton(page, 'Save changes');
    await waitForText(page, 'Can’t reach Rollcall');
  },

  conditions: async ({ page, ...fixtures }) => {
    await openPark(fixtures, 'free', 'venice');
    await pressButton(page, 'Report conditions');
    await chooseOptions(page, 'Busy', 'Chill', 'Dry');
  },
  'conditions-too-far': async ({ page, ...fixtures }) => {
    await openPark(fixtures, 'free', 'the cove');
    await pressButton(page, 'Report conditions');
    await waitForText(page, 'Get within');
  },
  'conditions-too-soon': async ({ page, ...fixtures }) => {
    const park = await fixtures.server.findPark('venice');
    await postConditions(fixtures, 'free', park, '');
    await openPark(fixtures, 'free', 'venice');
    await pressButton(page, 'Report conditions');
    await waitForText(page, 'You just posted conditions');
  },
  'conditions-location-denied': async ({ page, ...fixtures }) => {
    await fixtures.app.setLocationPermission('denied');
    await openPark(fixtures, 'free', 'venice');
    await pressButton(page, 'Report conditions');
    await waitForText(page, 'this needs your location');
  },

  gallery: async ({ page, ...fixtures }) => {
    await openParkPage(fixtures, 'the cove', 'photos');
    await expect(page.getByRole('button', { name: 'Open photo 9' }).locator('img')).toBeVisible();
  },
  'gallery-empty': async ({ page, ...fixtures }) => {
    await openParkPage(fixtures, 'venice', 'photos');
    await waitForText(page, 'No photos yet');
  },
  'gallery-loading': async ({ page, ...fixtures }) => {
    await fixtures.app.stallRequests(/\/photos$/);
    await openParkPage(fixtures, 'the cove', 'photos');
    await waitForText(page, 'The Cove');
  },

  submit: async ({ page, app }) => {
    await app.signIn('free', '/submit-park');
    await waitForText(page, 'Tap the map to drop a pin');
  },
  'submit-duplicate': async ({ page, app }) => {
    await app.signIn('free', '/submit-park');
    await pressButton(page, 'My location');
    await waitForText(page, 'Is it the same park?');
  },
  'submit-facts': async ({ page, app }) => {
    await app.signIn('free', '/submit-park');
    await chooseOptions(page, 'Concrete', 'Paid');
    await page.getByRole('radio', { name: 'Yes' }).first().click();
    await pressButton(page, 'Submit park');
    await waitForText(page, 'Tap the map to drop a pin on the park.');
    await scrollToText(page, 'Lit at night');
  },
  'submit-invalid': async ({ page, app }) => {
    await app.signIn('free', '/submit-park');
    await scrollToText(page, 'Photos');
    await pressButton(page, 'Submit park');
    await expect(page.getByText('Tap the map to drop a pin on the park.')).toBeInViewport();
  },
  submissions: async ({ page, app }) => {
    await app.signIn('free', '/submissions');
    await waitForText(page, 'Not approved');
  },
  'submissions-edits': async ({ page, app }) => {
    await app.signIn('free', '/submissions');
    await page.getByRole('tab', { name: 'Edits' }).click();
    await waitForText(page, 'Pin moved');
  },
  'submissions-empty': async ({ page, app }) => {
    await app.signIn('newcomer', '/submissions');
    await waitForText(page, 'Know a park we don’t?');
  },
  'suggest-edit': async ({ page, ...fixtures }) => {
    await openPark(fixtures, 'free', 'el segundo');
    await pressButton(page, /Know this park/);
    await waitForText(page, 'Send suggestion');
  },
  'park-question': async ({ page, app, server }) => {
    await app.setPosition(await server.findPark('el dorado'));
    await app.signIn('free');
    await checkInFromExplore(page);
    await endSession(page);
    await scrollToText(page, 'One quick question');
  },

  'report-park': async ({ page, ...fixtures }) => {
    await openPark(fixtures, 'free', 'venice');
    await openParkMenuItem(page, 'Report a problem');
    await chooseOptions(page, 'Wrong details');
    await waitForText(page, 'Know the right details?');
  },
  'report-review': async ({ page, ...fixtures }) => {
    await openParkPage(fixtures, 'venice', 'reviews');
    await page.getByRole('button', { name: 'Report the review' }).first().click();
    await waitForText(page, 'Report this review');
  },
  rules: async ({ page, app }) => {
    await app.signIn('free', '/community-rules');
    await waitForText(page, 'Share the park');
  },
});
