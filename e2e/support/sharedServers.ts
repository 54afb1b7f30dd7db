import { LOOPBACK_ADDRESS } from '../../dev/stack/environment';
import { PYTHON } from '../../dev/stack/paths';
import { TEST_PORTS } from '../../dev/stack/ports';
import { OIDC_ISSUER } from './settings';

interface SharedServer {
  name: string;
  command: string;
  port: number;
  env?: Record<string, string>;
}

/** The servers that hold no test data, and so can stay up between runs. */
export const SHARED_SERVERS: SharedServer[] = [
  {
    name: 'bundler',
    // Without development mode a page loads faster, and no overlay covers a screenshot.
    command: `npx expo start dev/preview --no-dev --host localhost --port ${TEST_PORTS.bundler}`,
    // Keeps Expo from downloading and opening its debugger.
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    port: TEST_PORTS.bundler,
  },
  {
    name: 'sign-in',
    command: 'node --import tsx dev/oidc/start.ts',
    env: { OIDC_ISSUER },
    port: TEST_PORTS.oidc,
  },
  {
    name: 'mail',
    command: `${PYTHON} -m aiosmtpd --nosetuid --listen ${LOOPBACK_ADDRESS}:${TEST_PORTS.smtp}`,
    port: TEST_PORTS.smtp,
  },
];
