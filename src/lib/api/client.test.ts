import { createUser } from '@dev/memory-api/account';
import { createMemoryApi, type MemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { createMemoryTokenStore, createToken } from '@dev/testing/tokens';
import { type AxiosAdapter, AxiosError, type AxiosResponse } from 'axios';
import { getAuthToken, restoreAuthSession, startAuthSession } from '@/lib/auth/authSession';
import { isOfflineAtom } from '@/lib/connection';
import type { TokenStore } from '@/lib/device/tokenStore';
import { deviceStore } from '@/lib/stores/deviceStore';
import { api } from './client';
import { configureTransport } from './transport';

const baseUrl = 'https://api.rollcall.test';
const user = createUser();
const oldToken = createToken(user.id);
const newToken = createToken(user.id);

let server: MemoryApi;
let tokenStore: TokenStore;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryApi();
  tokenStore = createMemoryTokenStore(oldToken);
  configureTransport({ baseUrl, adapter: server.adapter });
  await restoreAuthSession(tokenStore);
});

function throwApiError(status: number, code: string, params = {}) {
  return () => {
    throw new MemoryApiError(status, code, params);
  };
}

function createFailingAdapter(code?: string, response?: Partial<AxiosResponse>): AxiosAdapter {
  return async (config) => {
    throw new AxiosError('Request failed', code, config, undefined, response as AxiosResponse);
  };
}

function acceptOnlyNewToken() {
  server.on('get', '/me', ({ token }) => {
    if (token !== newToken) throw new MemoryApiError(401, 'unauthorized');
    return user;
  });
}

/** Runs `request` through its backoff delays, and resolves to its result or its error. */
async function settleRequest(request: Promise<unknown>) {
  const outcome = request.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

const updateTimeZone = () => api.patch('/me', { body: { timeZone: 'UTC' } });

describe('requests', () => {
  test('carry the bearer token and a 15 s timeout', async () => {
    const adapter = jest.fn(server.adapter);
    configureTransport({ baseUrl, adapter });

    await settleRequest(api.get('/me'));

    expect(adapter.mock.calls[0]?.[0]).toMatchObject({
      timeout: 15_000,
      headers: { Authorization: `Bearer ${oldToken}` },
    });
  });

  test('escape path parameters', async () => {
    await settleRequest(api.get('/parks/{id}', { path: { id: '../me?x' } }));

    expect(server.requests[0]?.url).toBe('/parks/..%2Fme%3Fx');
  });

  test('reject with the code and params of a refusal', async () => {
    server.on('patch', '/me', throwApiError(422, 'validation_failed', { field: 'timeZone' }));

    expect(await settleRequest(updateTimeZone())).toMatchObject({
      status: 422,
      code: 'validation_failed',
      params: { field: 'timeZone' },
    });
  });

  test('reject with the code of a binary route’s refusal', async () => {
    const data = Uint8Array.from(Buffer.from('{"code":"pro_required","message":"No Pro"}')).buffer;
    const headers = { 'content-type': 'application/json' };
    const adapter = createFailingAdapter(undefined, { status: 403, data, headers });
    configureTransport({ baseUrl, adapter });

    await expect(api.get('/me', { responseType: 'arraybuffer' })).rejects.toMatchObject({
      code: 'pro_required',
    });
  });

  test('treat a gateway error page as an outage', async () => {
    const adapter = createFailingAdapter(undefined, { status: 502, data: '<h1>Bad Gateway</h1>' });
    configureTransport({ baseUrl, adapter });

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  test('accept an empty response, whatever its content type', async () => {
    const response = {
      status: 204,
      statusText: '',
      headers: { 'content-type': 'text/html' },
      data: '',
    };
    configureTransport({ baseUrl, adapter: async (config) => ({ ...response, config }) });

    await expect(api.delete('/auth/session')).resolves.toBeFalsy();
  });

  test('treat the login page of a Wi-Fi network as no connection', async () => {
    const headers = { 'content-type': 'text/html; charset=utf-8' };
    const page = { status: 200, statusText: 'OK', headers, data: '<h1>Hotel Wi-Fi</h1>' };
    configureTransport({ baseUrl, adapter: async (config) => ({ ...page, config }) });

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });
  });
});

describe('the offline state', () => {
  test('begins when a request gets no response', async () => {
    server.isReachable = false;

    await settleRequest(api.get('/me'));

    expect(deviceStore.get(isOfflineAtom)).toBe(true);
  });

  test('ends when the server answers, even with a refusal', async () => {
    deviceStore.set(isOfflineAtom, true);
    server.on('get', '/me', throwApiError(403, 'pro_required'));

    await settleRequest(api.get('/me'));

    expect(deviceStore.get(isOfflineAtom)).toBe(false);
  });

  test('does not begin when a request is cancelled', async () => {
    deviceStore.set(isOfflineAtom, false);
    const controller = new AbortController();
    controller.abort();

    await settleRequest(api.get('/me', { signal: controller.signal }));

    expect(deviceStore.get(isOfflineAtom)).toBe(false);
  });
});

describe('token refresh', () => {
  test('five requests that get 401 together share one refresh', async () => {
    acceptOnlyNewToken();
    server.on('post', '/auth/refresh', () => ({ token: newToken, user }));

    const results = await Promise.all(Array.from({ length: 5 }, () => api.get('/me')));

    expect(results).toEqual(Array(5).fill(user));
    expect(server.requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
    expect(await tokenStore.getToken()).toBe(newToken);
  });

  test('a 503 keeps the rider signed in', async () => {
    acceptOnlyNewToken();
    server.on('post', '/auth/refresh', throwApiError(503, 'service_unavailable'));

    await expect(api.get('/me')).rejects.toMatchObject({ status: 503 });

    expect(getAuthToken()).toBe(oldToken);
  });

  test('a timeout keeps the rider signed in', async () => {
    acceptOnlyNewToken();
    const timeOut = createFailingAdapter(AxiosError.ECONNABORTED);
    configureTransport({
      baseUrl,
      adapter: (config) => (config.url === '/auth/refresh' ? timeOut : server.adapter)(config),
    });

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'timeout' });

    expect(getAuthToken()).toBe(oldToken);
  });

  test('a 401 signs the rider out', async () => {
    acceptOnlyNewToken();
    server.on('post', '/auth/refresh', throwApiError(401, 'unauthorized'));

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect([getAuthToken(), await tokenStore.getToken()]).toEqual([undefined, null]);
  });

  test('a late response does not replace the token of the next rider', async () => {
    const nextRidersToken = createToken('another-user');
    acceptOnlyNewToken();
    server.on('post', '/auth/refresh', async () => {
      await startAuthSession(nextRidersToken);
      return { token: newToken, user };
    });

    await settleRequest(api.get('/me'));

    expect(getAuthToken()).toBe(nextRidersToken);
  });
});

describe('backoff', () => {
  test('a write succeeds once the connection returns', async () => {
    server.on('patch', '/me', () => user);
    server.isReachable = false;
    setTimeout(() => {
      server.isReachable = true;
    }, 500);

    expect(await settleRequest(updateTimeZone())).toEqual(user);
  });

  test('a write is attempted three times', async () => {
    server.on('patch', '/me', throwApiError(503, 'service_unavailable'));

    await settleRequest(updateTimeZone());

    expect(server.requests).toHaveLength(3);
  });

  test('a refused write is not repeated', async () => {
    server.on('patch', '/me', throwApiError(422, 'validation_failed'));

    await settleRequest(updateTimeZone());

    expect(server.requests).toHaveLength(1);
  });

  test('a read is not repeated', async () => {
    server.on('get', '/me', throwApiError(503, 'service_unavailable'));

    await settleRequest(api.get('/me'));

    expect(server.requests).toHaveLength(1);
  });

  test('a retry waits as long as Retry-After asks', async () => {
    const adapter = jest.fn(
      createFailingAdapter(undefined, { status: 429, headers: { 'retry-after': '10' } }),
    );
    configureTransport({ baseUrl, adapter });

    const outcome = updateTimeZone().catch((error) => error);
    await jest.advanceTimersByTimeAsync(9999);
    const earlyCallCount = adapter.mock.calls.length;
    await settleRequest(outcome);

    expect([earlyCallCount, adapter.mock.calls.length]).toEqual([1, 2]);
  });

  test('a write is never repeated as a rider who signed in since', async () => {
    server.on('patch', '/me', async () => {
      await startAuthSession(createToken('another-user'));
      throw new MemoryApiError(503, 'service_unavailable');
    });

    await settleRequest(updateTimeZone());

    expect(server.requests.map(({ token }) => token)).toEqual([oldToken]);
  });
});
