import { useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { emitResume, isOfflineAtom } from '@/lib/connection';
import { deviceStore } from '@/lib/stores/deviceStore';

export function useConnection(): { isOffline: boolean; retry: () => Promise<void> } {
  const queryClient = useQueryClient();
  const isOffline = useAtomValue(isOfflineAtom, { store: deviceStore });
  const retry = useCallback(() => {
    emitResume();
    return queryClient.refetchQueries({ type: 'active' });
  }, [queryClient]);
  return { isOffline, retry };
}
