import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { type RideSession, type SessionEdit, sessionsApi } from '@/lib/api/sessions';
import type { Page } from '@/lib/api/types';
import { invalidateAfterSessionChange, sessionQueryKeys } from './sessionQueryKeys';
import { useOutbox } from './useOutbox';

function findLoggedSession(queryClient: QueryClient, sessionId: string): RideSession | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<{ session: RideSession }>>>({
      queryKey: sessionQueryKeys.log({}),
    })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(({ session }) => session.id === sessionId)?.session;
}

/** Starts from Log's copy of the session, so that it opens at once and with no signal. */
export function useSession(sessionId: string, { enabled = true } = {}) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: sessionQueryKeys.detail(sessionId),
    queryFn: ({ signal }) => sessionsApi.getSession(sessionId, signal),
    initialData: () => findLoggedSession(queryClient, sessionId),
    initialDataUpdatedAt: 0,
    enabled,
  });
}

export function useSessionSummary(sessionId: string, { enabled = true } = {}) {
  return useQuery({
    queryKey: sessionQueryKeys.summary(sessionId),
    queryFn: ({ signal }) => sessionsApi.getSummary(sessionId, signal),
    staleTime: 'static',
    enabled,
    meta: { persist: false },
  });
}

export function useEditSession(sessionId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: SessionEdit) => sessionsApi.editSession(sessionId, changes),
    onSuccess(session) {
      queryClient.setQueryData(sessionQueryKeys.detail(sessionId), session);
      void invalidateAfterSessionChange(queryClient);
    },
  });
}

export function useDeletionPreview(sessionId: string) {
  return useQuery({
    queryKey: sessionQueryKeys.deletionPreview(sessionId),
    queryFn: ({ signal }) => sessionsApi.previewDeletion(sessionId, signal),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useDeleteSession(sessionId: string) {
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  return useMutation({
    async mutationFn() {
      await sessionsApi.deleteSession(sessionId);
      await outbox.removeSessionPhotos(sessionId);
    },
    onSuccess: () => void invalidateAfterSessionChange(queryClient),
  });
}
