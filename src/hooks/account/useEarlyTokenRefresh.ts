import { useEffect } from 'react';
import { ApiError } from '@/lib/api/ApiError';
import { refreshToken } from '@/lib/api/authorization';
import { getAuthSession } from '@/lib/auth/authSession';
import { subscribeToResume } from '@/lib/connection';

/** A token lasts 30 days, so this refreshes one that is a day old. */
const MIN_REMAINING_LIFETIME_MS = 29 * 24 * 60 * 60 * 1000;

async function refreshTokenIfDue(): Promise<void> {
  const session = getAuthSession();
  if (!session || session.expiresAtMs - Date.now() > MIN_REMAINING_LIFETIME_MS) return;
  try {
    await refreshToken(session.token);
  } catch (error) {
    // The current token stays in use, and the next resume tries again.
    if (!(error instanceof ApiError)) throw error;
  }
}

/** Refreshes an ageing token in the background, at start and on every resume. */
export function useEarlyTokenRefresh(): void {
  useEffect(() => {
    void refreshTokenIfDue();
    return subscribeToResume(refreshTokenIfDue);
  }, []);
}
