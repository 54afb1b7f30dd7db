import { defineConfig } from '@playwright/test';
import { PYTHON, ROOT_DIRECTORY } from '../dev/stack/paths';
import { TEST_PORTS } from '../dev/stack/ports';
import { findChromium } from './support/findChromium';
import { createApiEnvironment, PREVIEW_URL, START_TIME, WORKER_COUNT } from './support/settings';
import { SHARED_SERVERS } from './support/sharedServers';

const apiServers = Array.from({ length: WORKER_COUNT }, (_, workerIndex) => ({
  name: 'api',
  command: `${PYTHON} -m dev.server.e2e --port ${TEST_PORTS.api + workerIndex} --start-time ${START_TIME}`,
  env: createApiEnvironment(workerIndex),
  port: TEST_PORTS.api + workerIndex,
}));

const sharedServers = SHARED_SERVERS.map((server) => ({
  ...server,
  reuseExistingServer: !process.env.CI,
}));

export default defineConfig({
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'scenes', testMatch: '*.scenes.ts' },
  ],
  webServer: [...sharedServers, ...apiServers].map((server) => ({
    ...server,
    cwd: ROOT_DIRECTORY,
    timeout: 300_000,
  })),
  globalSetup: './support/servePreview.ts',
  outputDir: '../test-results',
  workers: WORKER_COUNT,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
});
