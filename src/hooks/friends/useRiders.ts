import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { friendsApi, type RequestDirection } from '@/lib/api/friends';
import { friendQueryKeys } from './friendQueryKeys';

export function useFriends() {
  return usePagedQuery({ queryKey: friendQueryKeys.friends, fetchPage: friendsApi.listFriends });
}

export function useFriendRequests(direction: RequestDirection) {
  return usePagedQuery({
    queryKey: friendQueryKeys.requests(direction),
    fetchPage: (cursor, signal) => friendsApi.listRequests(direction, cursor, signal),
  });
}

/** How many requests wait for the rider's answer. */
export function useFriendRequestCount(): number {
  return useFriendRequests('received').firstPage?.totalCount ?? 0;
}

export function useRiderSearch(text: string) {
  return usePagedQuery({
    queryKey: friendQueryKeys.search(text),
    fetchPage: (cursor, signal) => friendsApi.searchRiders(text, cursor, signal),
    keepPrevious: true,
    meta: { persist: false },
  });
}

export function useBlockedRiders() {
  return usePagedQuery({
    queryKey: friendQueryKeys.blocked,
    fetchPage: friendsApi.listBlockedRiders,
  });
}

export function usePublicProfile(handle: string) {
  return useQuery({
    queryKey: friendQueryKeys.profile(handle),
    queryFn: ({ signal }) => friendsApi.getProfile(handle, signal),
    staleTime: 0,
  });
}

export function useParkFriends(parkId: string) {
  return useQuery({
    queryKey: friendQueryKeys.park(parkId),
    queryFn: ({ signal }) => friendsApi.listParkFriends(parkId, signal),
  });
}
