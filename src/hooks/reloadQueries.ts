import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Invalidation alone would join a query's first fetch, which may predate the change. */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
