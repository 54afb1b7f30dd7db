import { atom, useAtomValue } from 'jotai';
import { jwtDecode } from 'jwt-decode';
import type { TokenStore } from '@/lib/device/tokenStore';
import { deviceStore } from '@/lib/stores/deviceStore';

export interface AuthSession {
  token: string;
  userId: string;
  expiresAtMs: number;
}

/** Why a sign-in ended, when the rider did not simply sign out. */
export type EndReason = 'expired' | 'deleted';

const endReasonAtom = atom<EndReason | undefined>();
const sessionAtom = atom<AuthSession | null>(null);
const tokenAtom = atom((get) => get(sessionAtom)?.token);
const userIdAtom = atom((get) => get(sessionAtom)?.userId);

let tokenStore: TokenStore;

function decodeToken(token: string): AuthSession {
  const { sub, exp } = jwtDecode<{ sub: string; exp: number }>(token);
  return { token, userId: sub, expiresAtMs: exp * 1000 };
}

/** Loads the stored token. The server, not the device's clock, decides whether it has expired. */
export async function restoreAuthSession(store: TokenStore): Promise<void> {
  tokenStore = store;
  const token = await store.getToken();
  deviceStore.set(endReasonAtom, undefined);
  deviceStore.set(sessionAtom, token ? decodeToken(token) : null);
}

export async function startAuthSession(token: string): Promise<void> {
  deviceStore.set(sessionAtom, decodeToken(token));
  await tokenStore.setToken(token);
}

export async function endAuthSession(reason?: EndReason): Promise<void> {
  deviceStore.set(endReasonAtom, reason);
  deviceStore.set(sessionAtom, null);
  await tokenStore.deleteToken();
}

export function getAuthSession(): AuthSession | null {
  return deviceStore.get(sessionAtom);
}

export function getAuthToken(): string | undefined {
  return deviceStore.get(tokenAtom);
}

export function useAuthToken(): string | undefined {
  return useAtomValue(tokenAtom, { store: deviceStore });
}

export function useAuthUserId(): string | undefined {
  return useAtomValue(userIdAtom, { store: deviceStore });
}

export function useAuthEndReason(): EndReason | undefined {
  return useAtomValue(endReasonAtom, { store: deviceStore });
}
