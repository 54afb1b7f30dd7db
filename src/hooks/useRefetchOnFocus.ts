import { useFocusEffect } from '@react-navigation/native';
import { type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** A tab stays mounted, so its queries need this to reload. `filters` must be a stable object. */
export function useRefetchOnFocus(filters: QueryFilters): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ ...filters, type: 'active' }, { cancelRefetch: false });
    }, [queryClient, filters]),
  );
}
