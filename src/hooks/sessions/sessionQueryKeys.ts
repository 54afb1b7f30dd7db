import type { QueryClient } from '@tanstack/react-query';
import { reloadQueries } from '@/hooks/reloadQueries';
import type { LogQuery } from '@/lib/api/sessions';

export const sessionQueryKeys = {
  all: ['sessions'],
  log: (query: LogQuery) => ['sessions', 'log', query],
  detail: (sessionId: string) => ['sessions', 'detail', sessionId],
  calendar: ['sessions', 'calendar'],
  tricks: ['sessions', 'tricks'],
  parks: ['sessions', 'parks'],
  // Outside `all`: a summary never changes, and a preview is read anew for each confirmation.
  summary: (sessionId: string) => ['sessionSummary', sessionId],
  deletionPreview: (sessionId: string) => ['sessionDeletionPreview', sessionId],
} as const;

/**
 * A session or photo shows in most of the app: counts, badges, stats, parks and the feed. So every
 * query becomes stale; the promise waits only for those of sessions.
 */
export function invalidateAfterSessionChange(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'sessions' });
  return reloadQueries(queryClient, sessionQueryKeys.all);
}
