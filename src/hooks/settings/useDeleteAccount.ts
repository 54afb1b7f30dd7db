import { useMutation } from '@tanstack/react-query';
import { usePackDownloads } from '@/hooks/offline/usePackDownloads';
import { useOutbox } from '@/hooks/sessions/useOutbox';
import { useReminderSettings } from '@/hooks/sessions/useReminderSettings';
import { hasErrorCode } from '@/lib/api/ApiError';
import { accountApi } from '@/lib/api/account';
import { endAuthSession } from '@/lib/auth/authSession';

/** Deletes the account, then what a sign-out would have left on the device. */
export function useDeleteAccount() {
  const outbox = useOutbox();
  const downloads = usePackDownloads();
  const { deleteSettings } = useReminderSettings();
  const deleteDeviceData = () =>
    Promise.all([outbox.deleteAll(), downloads.removeAll(), deleteSettings()]);

  return useMutation({
    mutationFn: accountApi.deleteAccount,
    onSuccess: () => Promise.all([endAuthSession('deleted'), deleteDeviceData()]),
    async onError(error) {
      // When the first response is lost, the retry finds the token already revoked.
      if (hasErrorCode(error, 'unauthorized')) await deleteDeviceData();
    },
  });
}
