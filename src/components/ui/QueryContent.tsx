import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  /** Shows an error as a banner, for a section of a screen. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, cached data included, or else its error or a skeleton. */
export function QueryContent<Data>({
  query,
  skeleton,
  compact,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <ErrorState compact={compact} error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
