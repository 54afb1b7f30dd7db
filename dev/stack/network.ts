import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { LOOPBACK_ADDRESS } from './environment';

export function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_ADDRESS, () => server.close(() => resolve(true)));
  });
}

/** This computer's first IPv4 address on a local network. */
export function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}
