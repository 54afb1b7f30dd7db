import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { Linking } from 'react-native';
import { useDependencies } from '@/lib/dependencies';
import type { LocationPermission, Position } from '@/lib/device/location';

const locationQueryKey = ['location'] as const;
const permissionQueryKey = [...locationQueryKey, 'permission'];
const positionQueryKey = [...locationQueryKey, 'position'];

interface LocationState {
  /** Undefined until the system has answered. */
  permission: LocationPermission | undefined;
  position: Position | undefined;
  /** True until there is a position, or it is known that there will be none. */
  isLocating: boolean;
  requestPermission: () => Promise<LocationPermission>;
  openSettings: () => Promise<void>;
  refresh: () => Promise<void>;
}

const openSettings = () => Linking.openSettings();

/** The rider's recent position, shared by all screens and read again on return to the app. */
export function useLocation(): LocationState {
  const { location } = useDependencies();
  const queryClient = useQueryClient();

  const permission = useQuery({
    queryKey: permissionQueryKey,
    queryFn: () => location.getPermission(),
    staleTime: 0,
    meta: { persist: false },
  });
  const isGranted = permission.data === 'granted';
  const position = useQuery({
    queryKey: positionQueryKey,
    queryFn: () => location.getRecentPosition(),
    enabled: isGranted,
    meta: { persist: false },
  });

  const requestPermission = useCallback(async () => {
    const result = await location.requestPermission();
    queryClient.setQueryData(permissionQueryKey, result);
    return result;
  }, [location, queryClient]);
  const refresh = useCallback(
    () => queryClient.invalidateQueries({ queryKey: locationQueryKey }),
    [queryClient],
  );

  return {
    permission: permission.data,
    position: isGranted ? position.data : undefined,
    isLocating: permission.isPending || (isGranted && position.isPending),
    requestPermission,
    openSettings,
    refresh,
  };
}
