import { Image } from 'expo-image';
import { useEffect } from 'react';
import { getAuthSession } from '@/lib/auth/authSession';
import { useDependencies } from '@/lib/dependencies';
import { deletePersistedQueries } from '@/lib/query/persistence';

/**
 * Removes the rider's cached data from the device when their sign-in ends, whether they signed out
 * or the token was revoked. The outbox stays, and syncs when they return.
 */
export function useSignOutCleanup(userId: string): void {
  const { fileSharer } = useDependencies();

  useEffect(
    () => () => {
      if (getAuthSession()?.userId === userId) return;
      void deletePersistedQueries(userId);
      void Image.clearMemoryCache();
      void Image.clearDiskCache();
      fileSharer.deleteSharedFiles();
    },
    [userId, fileSharer],
  );
}
