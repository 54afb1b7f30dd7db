import { createHash } from 'node:crypto';
import { createUser } from '@dev/memory-api/account';
import { createMemoryApi, type MemoryApi } from '@dev/memory-api/core';
import { createMemoryTokenStore, createToken } from '@dev/testing/tokens';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { configureTransport } from '@/lib/api/transport';
import type { Schemas } from '@/lib/api/types';
import { getAuthToken, restoreAuthSession } from './authSession';
import { signIn } from './signIn';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `rollcall://${path}` }));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const user = createUser();
const token = createToken(user.id);

let api: MemoryApi;
let authorizationQuery: URLSearchParams;

function redirectWith(getQuery: (state: string | null) => string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => {
    authorizationQuery = new URL(url).searchParams;
    return { type: 'success', url: `${redirectUri}?${getQuery(authorizationQuery.get('state'))}` };
  });
}

const getExchangeBody = () => api.requests.at(-1)?.body as Schemas['SignInRequest'];

beforeEach(async () => {
  api = createMemoryApi();
  api.on('get', '/auth/provider', () => ({
    authorizationEndpoint: 'https://issuer.test/authorize',
    clientId: 'rollcall',
    scopes: ['openid'],
  }));
  api.on('post', '/auth/session', () => ({ token, user }));
  configureTransport({ baseUrl: 'https://api.rollcall.test', adapter: api.adapter });
  await restoreAuthSession(createMemoryTokenStore());
  redirectWith((state) => `code=the-code&state=${state}`);
});

test('the code is exchanged for a token', async () => {
  await signIn();

  expect(getExchangeBody()).toMatchObject({ code: 'the-code', redirectUri: 'rollcall://auth' });
  expect(getAuthToken()).toBe(token);
});

test('the server gets the verifier of the challenge that the provider got', async () => {
  await signIn();

  const challenge = createHash('sha256').update(getExchangeBody().codeVerifier).digest('base64url');
  expect(authorizationQuery.get('code_challenge')).toBe(challenge);
});

test('the server and the provider get the same nonce', async () => {
  await signIn();

  expect(getExchangeBody().nonce).toBe(authorizationQuery.get('nonce'));
});

test('closing the browser is not an error', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  await signIn();

  expect(getAuthToken()).toBeUndefined();
});

test.each([
  ['a refusal', (state: string | null) => `error=access_denied&state=${state}`],
  ['another request’s state', () => 'code=the-code&state=other'],
])('a redirect with %s fails without an exchange', async (_, getQuery) => {
  redirectWith(getQuery);

  await expect(signIn()).rejects.toMatchObject({ code: 'sign_in_failed' });

  expect(api.requests.map(({ url }) => url)).toEqual(['/auth/provider']);
});
