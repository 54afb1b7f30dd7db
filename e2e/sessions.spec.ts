import type { Page } from '@playwright/test';
import type { Schemas } from '../src/lib/api/types';
import { VIEWPORTS } from './screenshots/variants';
import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { waitUntilRiderIsPersisted } from './support/offline';
import {
  checkInFromExplore,
  endSession,
  getPositionNorthOf,
  takePhoto,
} from './support/sessionSteps';
import type { TestServer } from './support/TestServer';

const getMe = (server: TestServer) => server.sendAs<Schemas['Me']>('rider', 'GET', '/me');

async function listSessions(server: TestServer) {
  return (await server.sendAs<Schemas['LogPage']>('rider', 'GET', '/sessions')).items;
}

async function getActiveSession(server: TestServer) {
  const { session } = await server.sendAs<Schemas['ActiveSession']>(
    'rider',
    'GET',
    '/sessions/active',
  );
  return session;
}

const getSessionCard = (page: Page, text: string) =>
  page.getByRole('button').filter({ hasText: text });

const createDays = (daysAgoList: number[]) => daysAgoList.map((daysAgo) => ({ daysAgo }));

test('acceptance 1: a check-in 200 m from a park becomes a session in Log', async ({
  page,
  app,
  server,
}) => {
  const park = await server.findPark('venice');
  await app.setPosition(getPositionNorthOf(park, 200));
  await app.signIn('rider', `/parks/${park.id}`);

  await getButton(page, 'Check in').click();
  await expect(page.getByText('your 1st visit')).toBeVisible();
  await page.getByRole('checkbox', { name: 'kickflip' }).click();
  await endSession(page, 'Cleared the hip');

  await expect(page.getByRole('group', { name: 'Sessions: 1' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Parks: 1' })).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getSessionCard(page, 'Cleared the hip')).toContainText('kickflip');
  expect(await getMe(server)).toMatchObject({ totalSessions: 1, parksVisited: 1 });
});

test('acceptance 2: a check-in 2 km from a park is refused with the distance', async ({
  page,
  app,
  server,
}) => {
  const park = await server.findPark('venice');
  await app.setPosition(getPositionNorthOf(park, 2000));
  await app.signIn('rider', `/parks/${park.id}`);

  await getButton(page, 'Check in').click();

  await expect(page.getByText('You’re 1.2 mi away')).toBeVisible();
  expect(await getActiveSession(server)).toBeNull();
  expect(await listSessions(server)).toEqual([]);
});

test('acceptance 3: a Pro rider’s last freeze covers a missed day', async ({
  page,
  app,
  server,
}) => {
  await server.getOrCreateRider('rider', { isPro: true });
  // The missed date 5 days ago spends the first of the month's two freezes.
  await server.createSessions('rider', createDays([7, 6, 4, 3, 2]));
  expect(await getMe(server)).toMatchObject({ currentStreak: 5, freezesAvailable: 1 });
  await app.signIn('rider');

  await checkInFromExplore(page);
  await endSession(page);

  await expect(page.getByText('A freeze covered Wednesday. You have 0 left.')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByText('6-day streak')).toBeVisible();
  expect(await getMe(server)).toMatchObject({ currentStreak: 6, freezesAvailable: 0 });
});

test('acceptance 4: a free rider’s streak restarts after a missed day', async ({
  page,
  app,
  server,
}) => {
  await server.createSessions('rider', createDays([6, 5, 4, 3, 2]));
  expect(await getMe(server)).toMatchObject({ longestStreak: 5 });
  await app.signIn('rider');

  await checkInFromExplore(page);
  await endSession(page);

  await expect(page.getByText('A new streak starts here')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByText('1-day streak')).toBeVisible();
});

test('acceptance 5: a free rider’s Log ends after 30 days with an upgrade card', async ({
  page,
  app,
  server,
}) => {
  await server.createSessions('rider', [
    { daysAgo: 10, notes: 'Recent session' },
    { daysAgo: 45, notes: 'Old session' },
  ]);
  await app.signIn('rider', '/log');

  await expect(page.getByText('Recent session')).toBeVisible();
  await expect(page.getByText('1 older session')).toBeVisible();
  await expect(page.getByText('Old session')).toBeHidden();
});

test('acceptance 9: a session in airplane mode syncs with its photo on reconnecting', async ({
  page,
  app,
  server,
}) => {
  await app.signIn('rider');
  await expect(page.getByText('You’re here')).toBeVisible();
  await waitUntilRiderIsPersisted(page);
  await app.setOffline(true);

  await checkInFromExplore(page);
  await takePhoto(page);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await endSession(page, 'No signal in the bowl');
  await getButton(page, 'Done').click();
  await expect(getSessionCard(page, 'No signal in the bowl')).toContainText('Waiting to sync');
  await page.reload();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await expect(page.getByText('1-day streak')).toBeVisible();
  await app.setOffline(false);

  await expect(page.getByText('Today counts. See you tomorrow')).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toBeHidden();
  await expect
    .poll(() => listSessions(server))
    .toMatchObject([{ notes: 'No signal in the bowl', photoIds: [expect.any(String)] }]);
  expect(await getMe(server)).toMatchObject({ totalSessions: 1, parksVisited: 1 });
});

test('the active session and its draft survive a restart', async ({ page, app }) => {
  await app.signIn('rider');
  await checkInFromExplore(page);
  await getButton(page, 'End session').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Almost had it 🛹');
  await getButton(page, 'Back').click();
  await getButton(page, 'Minimize').click();

  await page.goto('/ranks');
  await page.getByRole('button', { name: /^Open your session/ }).click();
  await getButton(page, 'End session').click();

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Almost had it 🛹');
});

test('a forgotten session closes with its draft and can be corrected', async ({
  page,
  app,
  server,
}) => {
  await app.signIn('rider');
  await checkInFromExplore(page);
  await page.getByRole('checkbox', { name: 'ollie' }).click();
  await expect(page.getByRole('checkbox', { name: 'ollie' })).toBeChecked();
  await expect.poll(() => getActiveSession(server)).not.toBeNull();

  await app.setClock('2026-12-11T09:00:00-08:00');
  await page.goto('/log');
  await getSessionCard(page, 'Auto-closed').click();
  await getButton(page, 'Set end').click();
  await page.getByRole('radio', { name: '1 h 30 min' }).click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listSessions(server))
    .toMatchObject([{ isAutoClosed: false, trickTags: ['ollie'] }]);
  await getButton(page, 'Back').click();
  await expect(getSessionCard(page, 'ollie')).toContainText('1 h 30 min');
});

test('deleting a session announces and then shortens the streak', async ({ page, app, server }) => {
  await server.createSessions('rider', [
    { daysAgo: 3 },
    { daysAgo: 2, notes: 'Rained out' },
    { daysAgo: 1 },
  ]);
  await app.signIn('rider', '/log');

  await getSessionCard(page, 'Rained out').click();
  await getButton(page, 'Delete session').click();
  await expect(page.getByRole('dialog')).toContainText('Current streak3 → 1');
  await getButton(page, 'Delete').click();

  await expect(page.getByText('1-day streak')).toBeVisible();
  await expect(page.getByText('Rained out')).toBeHidden();
});

test('a large PNG from the library is stored as a 2,048 px JPEG', async ({ page, app, server }) => {
  const [sessionId] = await server.createSessions('rider', [{ daysAgo: 1 }]);
  await app.signIn('rider', `/sessions/${sessionId}`);
  const dataUri = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 1200, height: 2400 }).toDataURL(),
  );
  const buffer = Buffer.from(dataUri.replace(/^.*,/, ''), 'base64');

  await getButton(page, 'Add photo').click();
  const chooser = page.waitForEvent('filechooser');
  const upload = page.waitForResponse(
    (response) => response.url().endsWith('/photos') && response.request().method() === 'POST',
  );
  await getButton(page, 'Choose from library').click();
  await (await chooser).setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer });

  expect(await (await upload).json()).toMatchObject({ width: 1024, height: 2048 });
});

test('a double tap enlarges a photo in the viewer', async ({ page, app }) => {
  await app.signIn('rider');
  await checkInFromExplore(page);
  await takePhoto(page);
  await getButton(page, 'Photo 1 of 1').click();
  const photo = page.getByRole('img', { name: 'Photo 1 of 1' });
  const getPhotoWidth = async () => (await photo.boundingBox())?.width ?? 0;
  const fittedWidth = await getPhotoWidth();

  await photo.dblclick({ delay: 50 });

  await expect.poll(getPhotoWidth).toBeCloseTo(2.5 * fittedWidth);
});

test.describe('on a small screen', () => {
  test.use({ viewport: VIEWPORTS.small });

  test('Retry is in view when Log fails to load', async ({ app, page }) => {
    await app.failRequests(/^\/sessions$/);

    await app.signIn('free', '/log');

    await expect(getButton(page, 'Retry')).toBeInViewport({ ratio: 1 });
  });

  test('a search with no match has its action in view', async ({ app, page }) => {
    await app.signIn('free', '/log');

    await page.getByRole('searchbox').fill('mctwist');

    await expect(getButton(page, 'Show all sessions')).toBeInViewport({ ratio: 1 });
  });
});

test('a session shows the cover photo of its park in Log', async ({ app, page }) => {
  await app.signIn('free', '/log');

  await expect(getSessionCard(page, 'Culver City').first().locator('img')).toBeVisible();
});

test('a toast leaves the header uncovered', async ({ app, page }) => {
  await app.signIn('free');
  await checkInFromExplore(page);
  await getButton(page, 'Discard session').click();
  await getButton(page, 'Discard').click();
  const headerButton = await getButton(page, 'Add a park').boundingBox();

  await expect
    .poll(async () => (await page.getByRole('alert').boundingBox())?.y)
    .toBeGreaterThan((headerButton?.y ?? 0) + (headerButton?.height ?? 0));
});

test('Log keeps its scroll position behind a session', async ({ app, page }) => {
  await app.signIn('pro', '/log');
  await getSessionCard(page, 'Yesterday').hover();
  await page.mouse.wheel(0, 1500);
  const card = getSessionCard(page, 'Sat, Nov 28');
  await card.scrollIntoViewIfNeeded();
  const initialBox = await card.boundingBox();

  await card.click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await expect.poll(() => card.boundingBox()).toEqual(initialBox);
});
