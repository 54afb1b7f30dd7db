import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius } from '@/constants';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** One card-shaped block is shown for each height while the query loads. */
  skeletonHeights: number[];
  /** Shows an error as a banner, for a section of a screen. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, cached data included, or else its error or a skeleton. */
export function QueryContent<Data>(props: QueryContentProps<Data>) {
  const { query, skeletonHeights, compact, children } = props;
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <ErrorState compact={compact} error={query.error} onRetry={query.refetch} />;
  return (
    <SkeletonGroup>
      {[...skeletonHeights.entries()].map(([key, height]) => (
        <Skeleton key={key} height={height} borderRadius={radius.card} />
      ))}
    </SkeletonGroup>
  );
}
