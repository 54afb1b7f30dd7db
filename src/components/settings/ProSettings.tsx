import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StreakFreezeRow } from '@/components/account/StreakFreezeRow';
import { ListGroup, ListRow } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useRestorePurchases } from '@/hooks/pro/useRestorePurchases';
import { useFormat } from '@/hooks/useFormat';
import { BusyRow } from './BusyRow';

export function ProSettings() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { proUntil } = useMe();
  const restore = useRestorePurchases();

  return (
    <ListGroup>
      <ListRow
        icon={Sparkles}
        title={t('pro.title')}
        subtitle={
          proUntil ? t('pro.activeUntil', { date: formatDate(proUntil) }) : t('pro.upgrade')
        }
        onPress={() => navigation.navigate('Paywall')}
      />
      <StreakFreezeRow />
      <BusyRow
        icon={RotateCcw}
        title={t('pro.restore')}
        isBusy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </ListGroup>
  );
}
