import type { Page } from '@playwright/test';
import { pressButton } from './buttons';
import type { Fixtures } from './fixtures';
import type { TestPark } from './TestServer';

/** Signs `handle` in on the Park Detail of the first park that `query` finds. */
export async function openPark({ app, server }: Fixtures, handle: string, query: string) {
  const park = await server.findPark(query);
  await app.signIn(handle, `/parks/${park.id}`);
  return park;
}

export async function chooseOptions(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('radio', { name }).click();
}

export async function openParkMenuItem(page: Page, name: string): Promise<void> {
  await pressButton(page, 'More');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export function postConditions({ server }: Fixtures, handle: string, park: TestPark, note: string) {
  const position = { lat: park.lat, lng: park.lng, accuracyMeters: 10 };
  const report = { crowd: 'quiet', vibe: 'chill', surface: 'dry', note, position };
  return server.sendAs(handle, 'POST', `/parks/${park.id}/conditions`, report);
}

export function moderateTarget(
  { server }: Pick<Fixtures, 'server'>,
  type: string,
  targetType: string,
  targetId: string,
) {
  const path = `/moderation/actions/${crypto.randomUUID()}`;
  return server.sendAs('mod', 'PUT', path, { type, targetType, targetId });
}
