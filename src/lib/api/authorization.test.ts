import { MemoryApiError } from '@dev/memory-api/core';
import {
  createClientFixture,
  createFailingAdapter,
  createFailingHandler,
  setAdapter,
  settleRequest,
} from '@dev/testing/clientFixture';
import { createToken } from '@dev/testing/tokens';
import { AxiosError } from 'axios';
import { getAuthToken, startAuthSession } from '@/lib/auth/authSession';
import { api } from './client';

/** The API accepts only `newToken`, which the rider does not have yet. */
async function createExpiredTokenFixture() {
  const fixture = await createClientFixture();
  const newToken = createToken(fixture.user.id);
  fixture.server.on('get', '/me', ({ token }) => {
    if (token !== newToken) throw new MemoryApiError(401, 'unauthorized');
    return fixture.user;
  });
  return { ...fixture, newToken };
}

beforeEach(() => jest.useFakeTimers());

test('five requests that get 401 together share one refresh', async () => {
  const { server, user, newToken, tokenStore } = await createExpiredTokenFixture();
  server.on('post', '/auth/refresh', () => ({ token: newToken, user }));

  const results = await Promise.all(Array.from({ length: 5 }, () => api.get('/me')));

  expect(results).toEqual(Array(5).fill(user));
  expect(server.requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
  expect(await tokenStore.getToken()).toBe(newToken);
});

test('a refresh that gets 503 keeps the rider signed in', async () => {
  const { server, token } = await createExpiredTokenFixture();
  server.on('post', '/auth/refresh', createFailingHandler(503, 'service_unavailable'));

  await expect(api.get('/me')).rejects.toMatchObject({ status: 503 });

  expect(getAuthToken()).toBe(token);
});

test('a refresh that times out keeps the rider signed in', async () => {
  const { server, token } = await createExpiredTokenFixture();
  const timeOut = createFailingAdapter(AxiosError.ECONNABORTED);
  setAdapter((config) => (config.url === '/auth/refresh' ? timeOut : server.adapter)(config));

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'timeout' });

  expect(getAuthToken()).toBe(token);
});

test('a refresh that gets 401 signs the rider out', async () => {
  const { server, tokenStore } = await createExpiredTokenFixture();
  server.on('post', '/auth/refresh', createFailingHandler(401, 'unauthorized'));

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect([getAuthToken(), await tokenStore.getToken()]).toEqual([undefined, null]);
});

test('a late response does not replace the token of the next rider', async () => {
  const { server, user, newToken } = await createExpiredTokenFixture();
  const nextRidersToken = createToken('another-user');
  server.on('post', '/auth/refresh', async () => {
    await startAuthSession(nextRidersToken);
    return { token: newToken, user };
  });

  await settleRequest(api.get('/me'));

  expect(getAuthToken()).toBe(nextRidersToken);
});
