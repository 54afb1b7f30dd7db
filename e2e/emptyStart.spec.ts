import { expect, test } from './support/fixtures';

const EMPTY_STATES = [
  { path: '/log', title: 'Your first session awaits', action: 'Find a park', target: '/explore' },
  { path: '/badges', title: 'No badges yet', action: 'Find a park', target: '/explore' },
  {
    path: '/friends',
    title: 'Better with a crew',
    action: 'Find friends',
    target: '/find-friends',
  },
];

for (const { path, title, action, target } of EMPTY_STATES) {
  test(`acceptance 12: ${path} of a new account is empty and leads to ${target}`, async ({
    app,
    page,
  }) => {
    await app.signIn('newcomer', path);

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await page.getByRole('button', { name: action }).click();

    await expect(page).toHaveURL(new RegExp(target));
  });
}
