import { io } from 'socket.io-client';
import { getAuthToken } from '@/lib/auth/authSession';
import { emitResume } from '@/lib/connection';
import { connectSocket } from './connectSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.mock('@/lib/auth/authSession');

function openSocket(baseUrl = 'https://api.rollcall.test') {
  const handlers = new Map<string, (payload?: unknown) => void>();
  const socket = {
    connected: false,
    on: handlers.set.bind(handlers),
    connect: jest.fn(),
    disconnect: jest.fn().mockReturnThis(),
  };
  jest.mocked(io).mockReturnValue(socket as never);
  const events = { 'activity:new': jest.fn(), 'cheer:new': jest.fn(), 'friend:request': jest.fn() };
  const listeners = { events, onConnect: jest.fn(), onRevoked: jest.fn() };
  const close = connectSocket(baseUrl, listeners);
  const [url, options] = jest.mocked(io).mock.lastCall ?? [];
  return { close, handlers, listeners, options, socket, url };
}

test('uses the websocket transport only', () => {
  expect(openSocket().options?.transports).toEqual(['websocket']);
});

test.each([
  ['https://api.rollcall.test', '/socket.io'],
  ['https://api.rollcall.test/v1/', '/v1/socket.io'],
])('the API at %s has its socket at %s', (baseUrl, path) => {
  const { url, options } = openSocket(baseUrl);

  expect([url, options?.path]).toEqual(['https://api.rollcall.test', path]);
});

test('a handshake carries the token that is current at that time', () => {
  jest.mocked(getAuthToken).mockReturnValue('first-token');
  const authenticate = openSocket().options?.auth as (send: jest.Mock) => void;
  const sendAuth = jest.fn();

  jest.mocked(getAuthToken).mockReturnValue('refreshed-token');
  authenticate(sendAuth);

  expect(sendAuth).toHaveBeenCalledWith({ token: 'refreshed-token' });
});

test.each([
  ['io server disconnect', 1],
  ['transport close', 0],
])('a disconnection by "%s" reports %i revocations', (reason, revocationCount) => {
  const { handlers, listeners } = openSocket();

  handlers.get('disconnect')?.(reason);

  expect(listeners.onRevoked).toHaveBeenCalledTimes(revocationCount);
});

test('a socket that is down reconnects on resume', () => {
  const { socket } = openSocket();

  emitResume();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('a closed socket stays closed on resume', () => {
  const { close, socket } = openSocket();

  close();
  emitResume();

  expect(socket.connect).not.toHaveBeenCalled();
});
