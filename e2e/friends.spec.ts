import { getButton } from './support/buttons';
import { test as base, expect } from './support/fixtures';
import { PreviewApp } from './support/PreviewApp';
import { checkInFromExplore, endSession } from './support/sessionSteps';

/** `otherApp` is a second rider's phone: a browser context of its own. */
const test = base.extend<{ otherApp: PreviewApp }>({
  otherApp: async ({ browser, server }, use) => {
    const context = await browser.newContext();
    await use(await PreviewApp.create(await context.newPage(), server));
    await context.close();
  },
});

test('acceptance 11: a session reaches a friend’s feed, and the cheer comes back', async ({
  app,
  otherApp,
  server,
}) => {
  const [pageA, pageB] = [app.page, otherApp.page];
  const park = await server.findPark('venice');
  await server.createFriendship('rider_a', 'rider_b');
  await otherApp.signIn('rider_b', '/friends');
  await expect(pageB.getByText('All quiet so far')).toBeVisible();
  await app.signIn('rider_a');

  await checkInFromExplore(pageA);
  await endSession(pageA);
  await getButton(pageA, 'Done').click();
  await pageA.getByRole('tab', { name: 'Friends' }).click();
  await expect(pageA.getByRole('article').filter({ hasText: park.name })).toBeVisible();
  await pageB.getByRole('article').filter({ hasText: park.name }).getByRole('checkbox').click();

  await expect(pageA.getByRole('button', { name: '1 cheer: rider_b cheered' })).toBeVisible();
});

test('a request and its acceptance arrive without a reload', async ({ app, otherApp }) => {
  const [pageA, pageB] = [app.page, otherApp.page];
  await otherApp.signIn('rider_b', '/friends');
  await expect(pageB.getByText('Better with a crew')).toBeVisible();
  await app.signIn('rider_a', '/find-friends');

  await pageA.getByRole('searchbox').fill('@Rider_B');
  await pageA.getByRole('button', { name: 'Add rider_b as a friend' }).click();
  await pageB.getByRole('tab', { name: 'Requests · 1' }).click();
  await pageB.getByRole('button', { name: 'Accept rider_a’s request' }).click();

  await expect(pageA.getByRole('button', { name: /Cancel your request/ })).toBeHidden();
  await expect(pageB.getByText('No requests')).toBeVisible();
});

test('the feed is pulled on open while the socket is down', async ({ app, page, server }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await server.createFriendship('rider_a', 'rider_b');
  await app.signIn('rider_b', '/friends');
  await expect(page.getByText('All quiet so far')).toBeVisible();
  await page.getByRole('tab', { name: 'Ranks' }).click();
  await server.createSessions('rider_a', [{ daysAgo: 0 }]);

  await page.getByRole('tab', { name: 'Friends' }).last().click();

  await expect(page.getByRole('checkbox', { name: /^Cheer rider_a on/ })).toBeVisible();
});

test('a blocked friend leaves the feed', async ({ app, page, server }) => {
  await server.createFriendship('rider_a', 'rider_b');
  await server.createSessions('rider_a', [{ daysAgo: 0 }]);
  await app.signIn('rider_b', '/friends');

  await page.getByRole('button', { name: /^rider_a,/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await page
    .getByRole('dialog', { name: 'Block rider_a?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(page.getByText('Better with a crew')).toBeVisible();
});
