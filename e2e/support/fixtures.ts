import { test as base, expect } from '@playwright/test';
import { PreviewApp } from './PreviewApp';
import { getApiUrl } from './settings';
import { TestServer } from './TestServer';

export interface Fixtures {
  server: TestServer;
  app: PreviewApp;
}

export const test = base.extend<Fixtures>({
  server: async ({ request }, use, { parallelIndex }) => {
    const server = new TestServer(getApiUrl(parallelIndex), request);
    await server.reset();
    await use(server);
  },
  app: async ({ page, server }, use) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await use(await PreviewApp.create(page, server));
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
