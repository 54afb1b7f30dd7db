import path from 'node:path';
import { createDevEnvironment, LOOPBACK_ADDRESS } from '../../dev/stack/environment';
import { DATA_DIRECTORY } from '../../dev/stack/paths';
import { TEST_PORTS } from '../../dev/stack/ports';

/** Every test starts at this instant: Thursday 10 December 2026, 15:00 in Los Angeles. */
export const START_TIME = '2026-12-10T23:00:00Z';

/** Where the device starts: on the sand, next to the skatepark at Venice Beach. */
export const START_POSITION = { lat: 33.987, lng: -118.4751, accuracyMeters: 10 };

/** Each Playwright worker has its own API process and database. */
export const WORKER_COUNT = Number(process.env.E2E_WORKERS ?? 1);

export const PREVIEW_URL = `http://localhost:${TEST_PORTS.preview}`;
export const OIDC_ISSUER = `http://${LOOPBACK_ADDRESS}:${TEST_PORTS.oidc}`;

export function getApiUrl(workerIndex: number): string {
  return `http://${LOOPBACK_ADDRESS}:${TEST_PORTS.api + workerIndex}`;
}

export function createApiEnvironment(workerIndex: number): Record<string, string> {
  const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql:///rollcall_test');
  databaseUrl.pathname = databaseUrl.pathname.replace(/_test$/, `_e2e${workerIndex}_test`);
  const redisUrl = new URL(process.env.TEST_REDIS_URL ?? 'redis://127.0.0.1:6379');
  // Redis databases 0 and 1 belong to `npm run dev` and pytest.
  redisUrl.pathname = `/${2 + workerIndex}`;
  return {
    ...createDevEnvironment(),
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl.href,
    STORAGE_URL: `file://${path.join(DATA_DIRECTORY, `e2e-storage-${workerIndex}`)}`,
    SMTP_PORT: String(TEST_PORTS.smtp),
    OIDC_ISSUER,
    RATE_LIMITS_ENABLED: 'false',
    LOG_LEVEL: 'WARNING',
  };
}
