import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '@/lib/api/ApiError';
import { accountApi } from '@/lib/api/account';
import { startAuthSession } from './authSession';

export const REDIRECT_PATH = 'auth';

/**
 * Runs OpenID Connect's authorization code flow with PKCE and a nonce in the system browser, and
 * has the server exchange the code. Closing the browser is not an error.
 */
export async function signIn(): Promise<void> {
  const { authorizationEndpoint, clientId, scopes } = await accountApi.getSignInProvider();
  const redirectUri = makeRedirectUri({ path: REDIRECT_PATH });
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes,
    // Otherwise the provider's cookie would sign the last rider back in on a shared phone.
    prompt: Prompt.Login,
    extraParams: { nonce },
  });

  const result = await request.promptAsync({ authorizationEndpoint });
  if (result.type !== 'success' && result.type !== 'error') return;

  const { code } = result.params;
  const { codeVerifier } = request;
  if (result.type === 'error' || !code || !codeVerifier) {
    const message = `The provider returned no usable code: ${result.error?.code}.`;
    throw new ApiError(401, { code: 'sign_in_failed', message });
  }
  const { token } = await accountApi.signIn({ code, codeVerifier, nonce, redirectUri });
  await startAuthSession(token);
}
