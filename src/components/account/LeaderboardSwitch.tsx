import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { SwitchRow, useToast } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useUpdatePreferences } from '@/hooks/account/useUpdatePreferences';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

/** Saves at once. It shows the new value while the request runs, and the old one if it fails. */
export function LeaderboardSwitch() {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const me = useMe();
  const { mutate, isPending, variables } = useUpdatePreferences();
  const pendingValue = isPending ? variables.isOnLeaderboards : undefined;

  return (
    <SwitchRow
      icon={Trophy}
      title={t('leaderboards.title')}
      subtitle={t('leaderboards.subtitle')}
      value={pendingValue ?? me.isOnLeaderboards}
      onChange={(isOnLeaderboards) =>
        mutate(
          { isOnLeaderboards },
          { onError: (error) => showToast(getErrorMessage(error), 'error') },
        )
      }
    />
  );
}
