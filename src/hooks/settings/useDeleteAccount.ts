import { useMutation } from '@tanstack/react-query';
import { useOutbox } from '@/hooks/sessions/useOutbox';
import { accountApi } from '@/lib/api/account';
import { endAuthSession } from '@/lib/auth/authSession';

/** Deletes the account, then what a sign-out would have left on the device. */
export function useDeleteAccount() {
  const outbox = useOutbox();
  return useMutation({
    async mutationFn() {
      await accountApi.deleteAccount();
      await outbox.deleteAll();
      await endAuthSession('deleted');
    },
  });
}
