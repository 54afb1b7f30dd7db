import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import Provider, { type Account } from 'oidc-provider';
import { NEW_RIDER_LOGIN, OIDC_CLIENT_ID } from './accounts';
import { LOGIN_PAGE } from './loginPage';

const APP_REDIRECT_URI = /^(rollcall:\/\/|http:\/\/(localhost|127\.0\.0\.1):\d+(\/|$))/;
const HOUR_SECONDS = 60 * 60;
const CENTURY_SECONDS = 100 * 365 * 24 * HOUR_SECONDS;

function createAccount(subject: string): Account {
  return {
    accountId: subject,
    // With this `iat` and its long lifetime, an ID token is valid wherever tests set the API's clock.
    claims: () => ({ sub: subject, iat: 1, email: `${subject}@example.com`, email_verified: true }),
  };
}

function createSigningKey() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return privateKey.export({ format: 'jwk' });
}

function addLoginPage(provider: Provider): void {
  provider.use(async (context, next) => {
    if (!context.path.startsWith('/interaction/')) return next();
    if (context.method === 'GET') {
      context.body = LOGIN_PAGE;
      return;
    }
    const login = new URLSearchParams(await text(context.req)).get('login') ?? NEW_RIDER_LOGIN;
    const accountId = login === NEW_RIDER_LOGIN ? randomUUID() : login;
    const grant = new provider.Grant({ accountId, clientId: OIDC_CLIENT_ID });
    grant.addOIDCScope('openid email profile');
    const result = { login: { accountId }, consent: { grantId: await grant.save() } };
    context.status = 303;
    context.redirect(await provider.interactionResult(context.req, context.res, result));
  });
}

/** An OpenID Connect provider for one public client, which must use PKCE. It asks no password. */
export function createProvider(issuer: string): Provider {
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: OIDC_CLIENT_ID,
        application_type: 'native',
        redirect_uris: ['http://localhost'],
        token_endpoint_auth_method: 'none',
      },
    ],
    claims: { openid: ['sub', 'iat'], email: ['email', 'email_verified'], profile: [] },
    conformIdTokenClaims: false,
    // The session cookie never reaches the authorization endpoint, so each sign-in offers a choice.
    cookies: { keys: [randomUUID()], long: { path: '/session' } },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, subject) => createAccount(subject),
    jwks: { keys: [createSigningKey()] },
    ttl: {
      AccessToken: HOUR_SECONDS,
      Grant: HOUR_SECONDS,
      IdToken: CENTURY_SECONDS,
      Interaction: HOUR_SECONDS,
      Session: HOUR_SECONDS,
    },
  });
  provider.Client.prototype.redirectUriAllowed = (uri) => APP_REDIRECT_URI.test(uri);
  addLoginPage(provider);
  return provider;
}
