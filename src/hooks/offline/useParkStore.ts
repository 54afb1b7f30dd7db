import { useMemo } from 'react';
import { useDatabases } from '@/lib/offline/databases';
import { createParkStore, type ParkStore } from '@/lib/offline/parkStore';
import { useCanOpenPacks } from './useCanOpenPacks';

export function useParkStore(): ParkStore {
  const { parks: database } = useDatabases();
  const canOpenPacks = useCanOpenPacks();
  return useMemo(() => createParkStore({ database, canOpenPacks }), [database, canOpenPacks]);
}
