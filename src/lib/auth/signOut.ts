import { accountApi } from '@/lib/api/account';
import { endAuthSession } from './authSession';

/** Revokes the token if the server can be reached, and forgets it either way. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([accountApi.signOut()]);
  await endAuthSession();
}
