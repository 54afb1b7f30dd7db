import { useQuery } from '@tanstack/react-query';
import { parkQueryKeys } from './parkQueryKeys';
import { useParkDirectory } from './useParkDirectory';

/** The park with `parkId`, or the park that it was merged into. */
export function usePark(parkId: string) {
  const directory = useParkDirectory();
  return useQuery({
    queryKey: parkQueryKeys.detail(parkId),
    queryFn: ({ signal }) => directory.getPark(parkId, signal),
  });
}
