import { io } from 'socket.io-client';
import { getAuthToken } from '@/lib/auth/authSession';
import { subscribeToResume } from '@/lib/connection';
import type { ConnectRealtime } from './realtime';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export const connectSocket: ConnectRealtime = (baseUrl, { events, onConnect, onRevoked }) => {
  // Socket.IO would read a path in the URL as a namespace.
  const { origin, pathname } = new URL(baseUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    // Polling would need sticky sessions on the server.
    transports: ['websocket'],
    // A function runs on every handshake, so a reconnection carries the current token.
    auth: (sendAuth) => sendAuth({ token: getAuthToken() }),
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    forceNew: true,
  });

  socket.on('connect', onConnect);
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') onRevoked();
  });
  for (const [name, listener] of Object.entries(events)) socket.on(name, listener);

  // Socket.IO does not retry a refused handshake, and its backoff can outlast an outage.
  const unsubscribeFromResume = subscribeToResume(() => {
    if (!socket.connected) socket.disconnect().connect();
  });

  return () => {
    unsubscribeFromResume();
    socket.disconnect();
  };
};
