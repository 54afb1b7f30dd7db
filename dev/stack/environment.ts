import path from 'node:path';
import { OIDC_CLIENT_ID } from '../oidc/accounts';
import { DATA_DIRECTORY } from './paths';
import { DEV_PORTS } from './ports';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const DEFAULT_DATABASE_URL = 'postgresql:///rollcall_dev';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379/0';

/** Settings of the API, the worker and both bundlers. `host` is the address that clients use. */
export function createDevEnvironment(host = LOOPBACK_ADDRESS) {
  return {
    DATABASE_URL: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    REDIS_URL: process.env.REDIS_URL ?? DEFAULT_REDIS_URL,
    SECRET_KEY: process.env.SECRET_KEY ?? 'rollcall-development-key-that-is-not-a-secret',
    STORAGE_URL: process.env.STORAGE_URL ?? `file://${path.join(DATA_DIRECTORY, 'storage')}`,
    SMTP_HOST: LOOPBACK_ADDRESS,
    SMTP_PORT: String(DEV_PORTS.smtp),
    SMTP_USE_TLS: 'false',
    OIDC_ISSUER: `http://${host}:${DEV_PORTS.oidc}`,
    OIDC_CLIENT_ID,
    API_URL: `http://${host}:${DEV_PORTS.api}`,
    PYTHONUNBUFFERED: '1',
    // Poetry does not compile packages; without cached bytecode each start takes seconds longer.
    PYTHONDONTWRITEBYTECODE: '',
  };
}
