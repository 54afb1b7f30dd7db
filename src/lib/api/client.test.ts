import {
  createClientFixture,
  createFailingAdapter,
  createFailingHandler,
  setAdapter,
  settleRequest,
} from '@dev/testing/clientFixture';
import { isOfflineAtom } from '@/lib/connection';
import { deviceStore } from '@/lib/stores/deviceStore';
import { api } from './client';

const updateTimeZone = () => api.patch('/me', { body: { timeZone: 'UTC' } });

beforeEach(() => jest.useFakeTimers());

describe('requests', () => {
  test('carry the bearer token and a 15 s timeout', async () => {
    const { server, token } = await createClientFixture();
    const adapter = jest.fn(server.adapter);
    setAdapter(adapter);

    await settleRequest(api.get('/me'));

    expect(adapter.mock.calls[0]?.[0]).toMatchObject({
      timeout: 15_000,
      headers: { Authorization: `Bearer ${token}` },
    });
  });

  test('escape path parameters', async () => {
    const { server } = await createClientFixture();
    await settleRequest(api.get('/parks/{id}', { path: { id: '../me?x' } }));

    expect(server.requests[0]?.url).toBe('/parks/..%2Fme%3Fx');
  });

  test('reject with the code and params of a refusal', async () => {
    const { server } = await createClientFixture();
    server.on(
      'patch',
      '/me',
      createFailingHandler(422, 'validation_failed', { field: 'timeZone' }),
    );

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
    setAdapter(adapter);

    await expect(api.get('/me', { responseType: 'arraybuffer' })).rejects.toMatchObject({
      code: 'pro_required',
    });
  });

  test('treat a gateway error page as an outage', async () => {
    const adapter = createFailingAdapter(undefined, { status: 502, data: '<h1>Bad Gateway</h1>' });
    setAdapter(adapter);

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  test('accept an empty response, whatever its content type', async () => {
    const response = {
      status: 204,
      statusText: '',
      headers: { 'content-type': 'text/html' },
      data: '',
    };
    setAdapter(async (config) => ({ ...response, config }));

    await expect(api.delete('/auth/session')).resolves.toBeFalsy();
  });

  test('treat the login page of a Wi-Fi network as no connection', async () => {
    const headers = { 'content-type': 'text/html; charset=utf-8' };
    const page = { status: 200, statusText: 'OK', headers, data: '<h1>Hotel Wi-Fi</h1>' };
    setAdapter(async (config) => ({ ...page, config }));

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });
  });
});

describe('the offline state', () => {
  test('begins when a request gets no response', async () => {
    const { server } = await createClientFixture();
    server.isReachable = false;

    await settleRequest(api.get('/me'));

    expect(deviceStore.get(isOfflineAtom)).toBe(true);
  });

  test('ends when the server answers, even with a refusal', async () => {
    const { server } = await createClientFixture();
    deviceStore.set(isOfflineAtom, true);
    server.on('get', '/me', createFailingHandler(403, 'pro_required'));

    await settleRequest(api.get('/me'));

    expect(deviceStore.get(isOfflineAtom)).toBe(false);
  });

  test('does not begin when a request is cancelled', async () => {
    await createClientFixture();
    deviceStore.set(isOfflineAtom, false);
    const controller = new AbortController();
    controller.abort();

    await settleRequest(api.get('/me', { signal: controller.signal }));

    expect(deviceStore.get(isOfflineAtom)).toBe(false);
  });
});
