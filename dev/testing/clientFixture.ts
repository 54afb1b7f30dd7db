import { type AxiosAdapter, AxiosError, type AxiosResponse } from 'axios';
import type { ErrorParams } from '@/lib/api/ApiError';
import { configureTransport } from '@/lib/api/transport';
import { restoreAuthSession } from '@/lib/auth/authSession';
import { createUser } from '../memory-api/account';
import { createMemoryApi, MemoryApiError } from '../memory-api/core';
import { createMemoryTokenStore, createToken } from './tokens';

export function setAdapter(adapter: AxiosAdapter): void {
  configureTransport({ baseUrl: 'https://api.rollcall.test', adapter });
}

/** Points the API client at an in-memory API with no route, as a signed-in rider. */
export async function createClientFixture() {
  const server = createMemoryApi();
  const user = createUser();
  const token = createToken(user.id);
  const tokenStore = createMemoryTokenStore(token);
  setAdapter(server.adapter);
  await restoreAuthSession(tokenStore);
  return { server, user, token, tokenStore };
}

export function createFailingHandler(status: number, code: string, params?: ErrorParams) {
  return () => {
    throw new MemoryApiError(status, code, params);
  };
}

export function createFailingAdapter(
  code?: string,
  response?: Partial<AxiosResponse>,
): AxiosAdapter {
  return async (config) => {
    throw new AxiosError('Request failed', code, config, undefined, response as AxiosResponse);
  };
}

/** Runs `request` through its backoff on fake timers, and resolves to its result or its error. */
export async function settleRequest(request: Promise<unknown>): Promise<unknown> {
  const outcome = request.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}
