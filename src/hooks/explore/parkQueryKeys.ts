import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

export const parkQueryKeys = {
  all: ['parks'],
  list: (query: object) => ['parks', 'list', query],
  count: (query: object) => ['parks', 'count', query],
  pins: (query: object) => ['parks', 'pins', query],
  facets: (level: 'country' | 'state' | 'city', query: object) => ['parks', level, query],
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
