import { useMutation, useQueryClient } from '@tanstack/react-query';
import { meQueryKey, useMe } from '@/hooks/account/useMe';
import { accountApi } from '@/lib/api/account';

export function useSetHomeCity() {
  const queryClient = useQueryClient();
  const { handle, discipline, homeCountry } = useMe();
  return useMutation({
    mutationFn: (homeCityId: number) =>
      accountApi.saveProfile({ handle, discipline, homeCountry, homeCityId }),
    onSuccess(user) {
      queryClient.setQueryData(meQueryKey, user);
      void queryClient.invalidateQueries({ queryKey: ['leaderboards'] });
    },
  });
}
