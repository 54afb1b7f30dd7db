import { useMutation } from '@tanstack/react-query';
import { usePackStorage } from '@/hooks/offline/usePacks';
import { useOutbox } from '@/hooks/sessions/useOutbox';
import { hasErrorCode } from '@/lib/api/ApiError';
import { accountApi } from '@/lib/api/account';
import { endAuthSession } from '@/lib/auth/authSession';
import { deleteAllPacks } from '@/lib/offline/packs/downloads';

/** Deletes the account, then what a sign-out would have left on the device. */
export function useDeleteAccount() {
  const outbox = useOutbox();
  const packStorage = usePackStorage();
  const deleteDeviceData = () => Promise.all([outbox.deleteAll(), deleteAllPacks(packStorage)]);

  return useMutation({
    mutationFn: accountApi.deleteAccount,
    onSuccess: () => Promise.all([endAuthSession('deleted'), deleteDeviceData()]),
    async onError(error) {
      // When the first response is lost, the retry finds the token already revoked.
      if (hasErrorCode(error, 'unauthorized')) await deleteDeviceData();
    },
  });
}
