import { type InfiniteData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { Page } from '@/lib/api/types';

interface PagedQueryOptions<P> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<P>;
  enabled?: boolean;
  /** Shows the previous key's rows while a new key loads, as a search box needs. */
  keepPrevious?: boolean;
  /** With `keepPrevious`, gives the rows to show while the first key loads. */
  getPlaceholder?: () => InfiniteData<P, string | null> | undefined;
  staleTime?: number;
  meta?: { persist?: boolean };
}

export interface PagedQuery<P extends Page<unknown>> {
  items: P['items'][number][];
  /** For the fields that a list carries beside its items. */
  firstPage: P | undefined;
  error: Error | null;
  hasNextPage: boolean;
  isPending: boolean;
  isPlaceholderData: boolean;
  isFetchingNextPage: boolean;
  loadMore: () => void;
  refresh: () => Promise<unknown>;
}

/** Reads a keyset-paginated list. */
export function usePagedQuery<P extends Page<unknown>>({
  fetchPage,
  keepPrevious,
  getPlaceholder,
  ...options
}: PagedQueryOptions<P>): PagedQuery<P> {
  const query = useInfiniteQuery<P, Error, InfiniteData<P>, QueryKey, string | null>({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious ? (previous) => previous ?? getPlaceholder?.() : undefined,
  });
  const { data, hasNextPage, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadMore = useCallback(async () => {
    if (!hasNextPage) return;
    // A refetch in flight absorbs this call, so the next page is requested once it has ended.
    const pageCount = data?.pages.length;
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.isSuccess && result.hasNextPage && result.data.pages.length === pageCount) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }, [data, hasNextPage, fetchNextPage]);

  return {
    items,
    firstPage: data?.pages[0],
    error: query.error,
    hasNextPage,
    isPending: query.isPending,
    isPlaceholderData: query.isPlaceholderData,
    isFetchingNextPage: query.isFetchingNextPage,
    loadMore,
    refresh: query.refetch,
  };
}
