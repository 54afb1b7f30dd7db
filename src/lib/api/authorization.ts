import type { AxiosRequestConfig } from 'axios';
import {
  type AuthSession,
  endAuthSession,
  getAuthSession,
  startAuthSession,
} from '@/lib/auth/authSession';
import { ApiError } from './ApiError';
import { sendRequest } from './transport';
import type { ResponseOf } from './types';

const refreshesByToken = new Map<string, Promise<void>>();

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

async function exchangeToken(token: string): Promise<void> {
  const isCurrent = () => getAuthSession()?.token === token;
  try {
    const request = { method: 'post', url: '/auth/refresh' };
    const response = await sendRequest<ResponseOf<'/auth/refresh', 'post'>>(request, token);
    if (isCurrent()) await startAuthSession(response.token);
  } catch (error) {
    if (isUnauthorized(error) && isCurrent()) await endAuthSession('expired');
    throw error;
  }
}

/** Replaces `token`; concurrent calls share one request. Only a 401 signs the rider out. */
export function refreshToken(token: string): Promise<void> {
  const refresh =
    refreshesByToken.get(token) ??
    exchangeToken(token).finally(() => refreshesByToken.delete(token));
  refreshesByToken.set(token, refresh);
  return refresh;
}

function requireAuthSession(userId: string): AuthSession {
  const session = getAuthSession();
  if (session?.userId === userId) return session;
  throw new ApiError(401, { code: 'unauthorized', message: `User ${userId} has signed out.` });
}

/** Sends `request` as `userId`, never as a rider who signed in since, refreshing after a 401. */
export async function sendAsUser<Data>(request: AxiosRequestConfig, userId: string): Promise<Data> {
  const { token } = requireAuthSession(userId);
  try {
    return await sendRequest(request, token);
  } catch (error) {
    if (!isUnauthorized(error)) throw error;
    if (requireAuthSession(userId).token === token) await refreshToken(token);
    return sendRequest(request, requireAuthSession(userId).token);
  }
}
