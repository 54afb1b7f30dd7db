import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

type ReadKind = 'list' | 'count' | 'pins' | 'countries' | 'states' | 'cities';

export const parkQueryKeys = {
  all: ['parks'],
  read: (kind: ReadKind, query: object, { canOpenPacks }: { canOpenPacks: boolean }) => [
    'parks',
    kind,
    query,
    canOpenPacks,
  ],
  detail: (parkId: string) => ['parks', 'detail', parkId],
  saved: ['parks', 'saved'],
} as const;

/** Returns a function that reloads park lists and details, after a write that changes them. */
export function useInvalidateParks(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: parkQueryKeys.all }),
    [queryClient],
  );
}
