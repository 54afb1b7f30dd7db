import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { getAuthSession } from '@/lib/auth/authSession';
import { useDependencies } from '@/lib/dependencies';
import { useDatabases } from '@/lib/offline/databases';
import { clearParkCache } from '@/lib/offline/parks/cache';
import { deletePersistedQueries } from '@/lib/query/persistence';
import { deleteExploreState } from '@/lib/stores/explore';

/**
 * Removes the rider's cached data from the device when their sign-in ends, whether they signed out
 * or the token was revoked. The outbox stays, and syncs when they return.
 */
export function useSignOutCleanup(userId: string): void {
  const { temporaryFiles } = useDependencies();
  const queryClient = useQueryClient();
  const { parks } = useDatabases();

  useEffect(
    () => () => {
      if (getAuthSession()?.userId === userId) return;
      queryClient.clear();
      void deletePersistedQueries(userId);
      void clearParkCache(parks);
      void deleteExploreState();
      void Image.clearMemoryCache();
      void Image.clearDiskCache();
      temporaryFiles.deleteAll();
    },
    [userId, temporaryFiles, parks, queryClient],
  );
}
