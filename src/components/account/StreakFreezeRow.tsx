import { useNavigation } from '@react-navigation/native';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useStreak } from '@/hooks/sessions/useStreak';

const MAX_FREEZE_COUNT = 2;

export function StreakFreezeRow() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isPro } = useMe();
  const { freezesAvailable } = useStreak();

  return (
    <ListRow
      icon={Snowflake}
      title={t('profile.streakFreeze')}
      value={
        isPro
          ? t('profile.freezesHeld', { held: freezesAvailable, max: MAX_FREEZE_COUNT })
          : t('profile.withPro')
      }
      onPress={() => navigation.navigate('StreakFreeze')}
    />
  );
}
