import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmSheet, ListRow } from '@/components/ui';
import { useUnsyncedCount } from '@/hooks/sessions/useOutbox';
import { signOut } from '@/lib/auth/signOut';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  const unsyncedCount = useUnsyncedCount();
  const { mutate, isPending } = useMutation({ mutationFn: signOut });

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        loading={isPending}
        onConfirm={mutate}
        onClose={() => setIsConfirming(false)}
      >
        {unsyncedCount > 0 && (
          <Banner
            tone="warning"
            icon={CloudOff}
            message={t('signOut.unsynced', { count: unsyncedCount })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
