import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback } from 'react';
import { accountApi, type User } from '@/lib/api/account';
import { useRequiredContext } from '@/lib/useRequiredContext';

type ProfileField = 'handle' | 'discipline' | 'homeCountry';

/** A user who has finished Profile Setup. */
export type Me = User & { [Field in ProfileField]: NonNullable<User[Field]> };

export const meQueryKey = ['me'] as const;

export const MeContext = createContext<Me | null>(null);
MeContext.displayName = 'MeContext';

export function hasProfile(user: User): user is Me {
  return user.handle !== null;
}

export function useMeQuery() {
  return useQuery({ queryKey: meQueryKey, queryFn: ({ signal }) => accountApi.getMe(signal) });
}

/** The signed-in rider. Every screen after Profile Setup can rely on it. */
export function useMe(): Me {
  return useRequiredContext(MeContext);
}

export function useInvalidateMe(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: meQueryKey }), [queryClient]);
}
