import { useMemo } from 'react';
import { useParkStore } from '@/hooks/offline/useParkStore';
import { createParkDirectory } from '@/lib/parks/directory';

export function useParkDirectory() {
  const store = useParkStore();
  return useMemo(() => createParkDirectory(store), [store]);
}
