import { MemoryApiError } from '@dev/memory-api/core';
import {
  createClientFixture,
  createFailingAdapter,
  createFailingHandler,
  setAdapter,
  settleRequest,
} from '@dev/testing/clientFixture';
import { createToken } from '@dev/testing/tokens';
import { startAuthSession } from '@/lib/auth/authSession';
import { api } from './client';

const updateTimeZone = () => api.patch('/me', { body: { timeZone: 'UTC' } });

beforeEach(() => jest.useFakeTimers());

test('a write succeeds once the connection returns', async () => {
  const { server, user } = await createClientFixture();
  server.on('patch', '/me', () => user);
  server.isReachable = false;
  setTimeout(() => {
    server.isReachable = true;
  }, 500);

  expect(await settleRequest(updateTimeZone())).toEqual(user);
});

test('a write is attempted three times', async () => {
  const { server } = await createClientFixture();
  server.on('patch', '/me', createFailingHandler(503, 'service_unavailable'));

  await settleRequest(updateTimeZone());

  expect(server.requests).toHaveLength(3);
});

test('a refused write is not repeated', async () => {
  const { server } = await createClientFixture();
  server.on('patch', '/me', createFailingHandler(422, 'validation_failed'));

  await settleRequest(updateTimeZone());

  expect(server.requests).toHaveLength(1);
});

test('a read is not repeated', async () => {
  const { server } = await createClientFixture();
  server.on('get', '/me', createFailingHandler(503, 'service_unavailable'));

  await settleRequest(api.get('/me'));

  expect(server.requests).toHaveLength(1);
});

test('a retry waits as long as Retry-After asks', async () => {
  const adapter = jest.fn(
    createFailingAdapter(undefined, { status: 429, headers: { 'retry-after': '10' } }),
  );
  setAdapter(adapter);

  const outcome = updateTimeZone().catch((error) => error);
  await jest.advanceTimersByTimeAsync(9999);
  const earlyCallCount = adapter.mock.calls.length;
  await settleRequest(outcome);

  expect([earlyCallCount, adapter.mock.calls.length]).toEqual([1, 2]);
});

test('a write is never repeated as a rider who signed in since', async () => {
  const { server, token } = await createClientFixture();
  server.on('patch', '/me', async () => {
    await startAuthSession(createToken('another-user'));
    throw new MemoryApiError(503, 'service_unavailable');
  });

  await settleRequest(updateTimeZone());

  expect(server.requests.map((request) => request.token)).toEqual([token]);
});
