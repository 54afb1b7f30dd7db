import { useQueryClient } from '@tanstack/react-query';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { ProfileLinks } from '@/components/account/ProfileLinks';
import { ProfileHeader } from '@/components/friends/ProfileHeader';
import { BadgeShowcase } from '@/components/pro/BadgeShowcase';
import { IconButton, Screen } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useStreak } from '@/hooks/sessions/useStreak';
import { useFormat } from '@/hooks/useFormat';
import type { TabScreenProps } from '@/navigation/types';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation('account');
  const queryClient = useQueryClient();
  const { formatCountry } = useFormat();
  const me = useMe();
  const streak = useStreak();

  return (
    <Screen
      scroll
      header="large"
      title={t('profile.title')}
      action={
        <IconButton
          icon={Settings}
          label={t('profile.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <ProfileHeader
        rider={{ ...me, currentStreak: streak.length }}
        homeName={me.homeCity?.name ?? formatCountry(me.homeCountry)}
      />
      <BadgeShowcase />
      <ProfileLinks />
    </Screen>
  );
}
