import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';
import { translateErrorCode } from '@/lib/i18n/errorMessage';
import type { Refusal } from '@/lib/offline/outboxTypes';

/** Replaces a screen of the active session once that session has closed or was refused. */
export function NoActiveSession({ refusal }: { refusal?: Refusal | null }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  return (
    <Screen scroll header="close" title={t('detail.title')}>
      <EmptyState
        sky="night"
        icon={refusal ? CircleAlert : TimerOff}
        title={t(refusal ? 'active.refused' : 'active.none.title')}
        message={
          refusal ? translateErrorCode(refusal.code, refusal.params) : t('active.none.message')
        }
        actionLabel={t('active.none.action')}
        onAction={() => navigation.navigate('Tabs', { screen: 'Log' }, { pop: true })}
      />
    </Screen>
  );
}
