import { api } from './client';
import type { Schemas } from './types';

export type User = Schemas['Me'];
export type Profile = Schemas['ProfileRequest'];
export type Preferences = Schemas['PreferencesRequest'];

export const accountApi = {
  getSignInProvider: () => api.get('/auth/provider'),
  // An authorization code works once, so a retry could only fail.
  signIn: (body: Schemas['SignInRequest']) => api.post('/auth/session', { body, retry: false }),
  signOut: () => api.delete('/auth/session', { retry: false, timeoutMs: 3000 }),
  getMe: (signal?: AbortSignal) => api.get('/me', { signal }),
  saveProfile: (body: Profile) => api.post('/profile', { body }),
  updatePreferences: (body: Preferences) => api.patch('/me', { body }),
  exportLog: () => api.get('/me/export/log'),
  exportAccount: () => api.get('/me/export/account'),
  deleteAccount: () => api.delete('/me'),
};
