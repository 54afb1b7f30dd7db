/** `npm run dev`: prepares the database, then runs every service until Ctrl-C. */
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { createDevEnvironment, LOOPBACK_ADDRESS } from './stack/environment';
import { exitWithMessage } from './stack/exitWithMessage';
import { findLanAddress, isPortFree } from './stack/network';
import { DATA_DIRECTORY, PYTHON, ROOT_DIRECTORY } from './stack/paths';
import { DEV_PORTS } from './stack/ports';
import { runPython } from './stack/runPython';

function getClientHost(isLan: boolean): string {
  if (!isLan) return LOOPBACK_ADDRESS;
  return findLanAddress() ?? exitWithMessage('--lan found no IPv4 address: connect to a network.');
}

async function checkPorts(): Promise<void> {
  for (const [name, port] of Object.entries(DEV_PORTS)) {
    if (!(await isPortFree(port))) {
      exitWithMessage(`Port ${port} (${name}) is in use: free it, or set DEV_PORT_OFFSET=100.`);
    }
  }
}

function listCommands(isLan: boolean): Record<string, string> {
  const bindAddress = isLan ? '0.0.0.0' : LOOPBACK_ADDRESS;
  const phoneHost = isLan ? 'lan' : 'localhost';
  return {
    api: `${PYTHON} -m flask --app dev.server.app run --reload -h ${bindAddress} -p ${DEV_PORTS.api}`,
    worker: `${PYTHON} -m celery -q -A rollcall.worker worker --beat --schedule .data/beat --pool solo`,
    mail: `${PYTHON} -m aiosmtpd --nosetuid --listen ${LOOPBACK_ADDRESS}:${DEV_PORTS.smtp}`,
    'sign-in': `tsx dev/oidc/start.ts --host ${bindAddress}`,
    phone: `expo start dev/phone --dev-client --host ${phoneHost} --port ${DEV_PORTS.phone}`,
    preview: `expo start dev/preview --host localhost --port ${DEV_PORTS.preview}`,
  };
}

async function startServices(): Promise<void> {
  const { lan: isLan } = parseArgs({
    options: { lan: { type: 'boolean', default: false } },
  }).values;
  const host = getClientHost(isLan);
  const environment = createDevEnvironment(host);
  await checkPorts();
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  runPython(['-m', 'dev.server.cli', 'prepare'], environment);

  console.log(`
  Preview  http://localhost:${DEV_PORTS.preview}
  API      ${environment.API_URL}
  Phone    ${isLan ? `http://${host}:${DEV_PORTS.phone}` : 'needs `npm run dev -- --lan`'}

  Ctrl-C stops everything.
`);
  const commands = Object.entries(listCommands(isLan)).map(([name, command]) => ({
    name,
    // `exec` replaces the shell, so that signals reach the service.
    command: `exec ${command}`,
    env: { ...environment, EXPO_PUBLIC_API_URL: environment.API_URL },
  }));
  await concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    padPrefix: true,
    prefixColors: 'auto',
  }).result.catch(() => {
    process.exitCode = 1;
  });
}

startServices();
