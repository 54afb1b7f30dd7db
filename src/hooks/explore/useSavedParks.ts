import { useMutation, useQueryClient } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { type ParkDetail, parksApi } from '@/lib/api/parks';
import { parkQueryKeys } from './parkQueryKeys';
import { useParkDirectory } from './useParkDirectory';

/** The rider's saved parks, ordered by country, city and name. */
export function useSavedParks() {
  const directory = useParkDirectory();
  return usePagedQuery({ queryKey: parkQueryKeys.saved, fetchPage: directory.listSavedParks });
}

/** Saves or unsaves the park of `usePark(parkId)` at once, and rolls back on failure. */
export function useSetParkSaved(parkId: string) {
  const queryClient = useQueryClient();
  const queryKey = parkQueryKeys.detail(parkId);

  function setCachedSaved(saved: boolean) {
    queryClient.setQueryData<ParkDetail>(queryKey, (park) => park && { ...park, saved });
  }

  return useMutation({
    mutationKey: queryKey,
    // Quick toggles reach the server in the order that they were made.
    scope: { id: `saved-park-${parkId}` },
    mutationFn: (saved: boolean) => (saved ? parksApi.savePark : parksApi.unsavePark)(parkId),
    onMutate: async (saved) => {
      await queryClient.cancelQueries({ queryKey });
      setCachedSaved(saved);
    },
    onError: (_error, saved) => setCachedSaved(!saved),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: parkQueryKeys.saved });
      // Reloading updates the offline copy, but would undo a toggle that is still queued.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
