import { getButton } from '../support/buttons';
import { defineScenes, type Scene } from '../support/defineScenes';
import { expect } from '../support/fixtures';
import {
  checkInFromExplore,
  endSession,
  getPositionNorthOf,
  takePhoto,
} from '../support/sessionSteps';
import type { TestPark } from '../support/TestServer';

type SceneContext = Parameters<Scene>[0];

const NOTES =
  'Finally carved over the light in the deep end. Back foot further on the tail next time.';
const TRICKS = ['frontside grind', 'rock to fakie', 'axle stall'];
const AN_HOUR_LATER = '2026-12-10T16:12:08-08:00';

const expectText = ({ page }: SceneContext, text: string | RegExp) =>
  expect(page.getByText(text).last()).toBeVisible();

/** Presses Check in on Park Detail after `prepare`, and waits for `expectedText`. */
function createCheckInScene(
  expectedText: string,
  prepare: (context: SceneContext, park: TestPark) => Promise<unknown>,
): Scene {
  return async (context) => {
    const park = await context.server.findPark('venice');
    await context.app.signIn('free', `/parks/${park.id}`);
    await expect(getButton(context.page, 'Check in')).toBeVisible();
    await prepare(context, park);
    await getButton(context.page, 'Check in').click();
    await expectText(context, expectedText);
  };
}

/** Leaves `handle` on Active session, an hour in, with two tricks selected. */
async function startRiding({ app, page }: SceneContext, handle = 'free'): Promise<void> {
  await app.signIn(handle);
  await checkInFromExplore(page);
  await expect(page.getByText(/your \w+ visit/)).toBeVisible();
  for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
  await app.setClock(AN_HOUR_LATER);
  await expect(page.getByRole('timer').last()).toContainText('1:1');
}

async function openSession({ app, page, server }: SceneContext): Promise<void> {
  const [id] = await server.createSessions('free', [
    { daysAgo: 0, notes: NOTES, trickTags: TRICKS },
  ]);
  await app.signIn('free', `/sessions/${id}`);
  await expect(page.getByText(/sessions? (since|, on)|session, on/).first()).toBeVisible();
}

async function openSessionWithPhoto(context: SceneContext): Promise<void> {
  await openSession(context);
  await getButton(context.page, 'Add photo').click();
  await takePhoto(context.page);
  await expect(getButton(context.page, 'Photo 1 of 1')).toBeVisible();
}

/** Ends a session offline that overlaps one which the server has, then reconnects. */
async function queueRefusedSession(context: SceneContext): Promise<void> {
  const { app, page, server } = context;
  await app.signIn('free');
  await expectText(context, 'You’re here');
  await app.setOffline(true);
  await checkInFromExplore(page);
  await app.setClock('2026-12-10T16:30:00-08:00');
  await endSession(page, NOTES);
  await server.createSessions('free', [{ daysAgo: 0 }]);
  await app.setOffline(false);
  await expectText(context, 'This one didn’t count');
}

defineScenes('sessions', {
  'check-in-nearby': async (context) => {
    await context.app.signIn('free');
    await expectText(context, 'You’re here');
  },
  'check-in-too-far': createCheckInScene('You’re 1.2 mi away', ({ app }, park) =>
    app.setPosition(getPositionNorthOf(park, 2000)),
  ),
  'check-in-imprecise': createCheckInScene('Turn on precise location', ({ app }, park) =>
    app.setPosition({ ...park, accuracyMeters: 3000 }),
  ),
  'check-in-timeout': createCheckInScene('Can’t get your position', ({ app }) =>
    app.setPosition(null),
  ),
  'check-in-denied': createCheckInScene('Allow location to check in', ({ app }) =>
    app.setLocationPermission('denied'),
  ),
  'check-in-active-elsewhere': async (context) => {
    const { app, page, server } = context;
    await startRiding(context);
    const park = await server.findPark('stoner');
    await app.setPosition(park);
    await page.goto(`/parks/${park.id}`);
    await getButton(page, 'Check in').click();
    await expectText(context, 'Still riding somewhere else?');
  },
  active: (context) => startRiding(context),
  'active-add-trick': async (context) => {
    await startRiding(context);
    await getButton(context.page, 'Add trick').click();
    await context.page.getByRole('textbox', { name: 'Trick name' }).fill('flip');
  },
  'active-discard': async (context) => {
    await startRiding(context);
    await getButton(context.page, 'Discard session').click();
    await expectText(context, 'Discard this session?');
  },
  'active-none': async (context) => {
    await context.app.signIn('free', '/active-session');
    await expectText(context, 'No session running');
  },
  'active-bar': async (context) => {
    await startRiding(context);
    await context.page.goto('/log');
    await expectText(context, /December · /);
  },
  camera: async (context) => {
    await startRiding(context);
    await getButton(context.page, 'Take a photo').click();
    await expect(getButton(context.page, 'Take the photo')).toBeEnabled();
  },
  end: async (context) => {
    const { page } = context;
    await startRiding(context);
    await takePhoto(page);
    await getButton(page, 'End session').click();
    await page.getByRole('textbox', { name: 'Notes' }).fill(NOTES);
    await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  },
  'summary-freeze-and-badge': async (context) => {
    await context.server.getOrCreateRider('rider', { isPro: true });
    await context.server.createSessions(
      'rider',
      [7, 6, 5, 4, 3, 2].map((daysAgo) => ({ daysAgo })),
    );
    await startRiding(context, 'rider');
    await endSession(context.page);
    await expectText(context, 'A freeze covered Wednesday');
  },
  'summary-first-session': async (context) => {
    await startRiding(context, 'rider');
    await endSession(context.page);
    await expectText(context, 'Want a nudge?');
  },
  'summary-offline': async (context) => {
    await startRiding(context);
    await context.app.setOffline(true);
    await endSession(context.page);
    await expectText(context, 'It’s safe on this phone');
  },
  'summary-refused': queueRefusedSession,
  log: async (context) => {
    await context.app.signIn('free', '/log');
    await expectText(context, /December · /);
  },
  'log-upgrade': async (context) => {
    await context.server.createSessions('rider', [
      { daysAgo: 1, notes: NOTES, trickTags: TRICKS },
      { daysAgo: 45 },
      { daysAgo: 50 },
    ]);
    await context.app.signIn('rider', '/log');
    await expectText(context, '2 older sessions');
  },
  'log-empty': async (context) => {
    await context.app.signIn('rider', '/log');
    await expectText(context, 'Your first session awaits');
  },
  'log-loading': async ({ app, page }) => {
    await app.stallRequests(/^\/sessions$/);
    await app.signIn('free', '/log');
    await expect(page.getByRole('progressbar')).toBeVisible();
  },
  'log-error': async ({ app, page }) => {
    await app.failRequests(/^\/sessions$/);
    await app.signIn('free', '/log');
    await expect(getButton(page, 'Retry')).toBeVisible();
  },
  'log-waiting': async (context) => {
    await startRiding(context);
    await context.app.setOffline(true);
    await endSession(context.page, NOTES);
    await getButton(context.page, 'Done').click();
    await expectText(context, 'Waiting to sync');
  },
  'log-refused': async (context) => {
    await queueRefusedSession(context);
    await getButton(context.page, 'Done').click();
    await expectText(context, 'Only on this phone');
  },
  'log-no-matches': async (context) => {
    await context.app.signIn('free', '/log');
    await context.page.getByRole('searchbox').fill('mctwist');
    await expectText(context, 'No sessions match');
  },
  'log-trick-picker': async (context) => {
    await context.app.signIn('pro', '/log');
    await getButton(context.page, 'Trick').click();
    await expectText(context, /^Since /);
  },
  'log-trick-history': async (context) => {
    await context.app.signIn('pro', '/log');
    await getButton(context.page, 'Trick').click();
    await context.page.getByRole('dialog').getByRole('radio').first().click();
    await expectText(context, 'First tried');
  },
  detail: openSession,
  'detail-photos': openSessionWithPhoto,
  'detail-refused': async (context) => {
    await queueRefusedSession(context);
    await getButton(context.page, 'Done').click();
    await context.page.getByText(NOTES).click();
    await expectText(context, 'This session didn’t count');
  },
  'detail-locked': async (context) => {
    const [id] = await context.server.createSessions('free', [{ daysAgo: 45 }]);
    await context.app.signIn('free', `/sessions/${id}`);
    await expectText(context, 'This one is further back');
  },
  'detail-delete': async (context) => {
    await openSession(context);
    await getButton(context.page, 'Delete session').click();
    await expectText(context, 'Current streak');
  },
  edit: async (context) => {
    await openSession(context);
    await getButton(context.page, 'Edit').click();
    await expect(getButton(context.page, 'Save')).toBeVisible();
  },
  'photo-viewer': async (context) => {
    await openSessionWithPhoto(context);
    await getButton(context.page, 'Photo 1 of 1').click();
    await expect(context.page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  },
});
