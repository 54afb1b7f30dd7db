import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';

/** A `Screen` whose content only a moderator gets; a link can lead anyone here. */
export function ModeratorScreen(props: ComponentProps<typeof Screen>) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  if (useMe().isModerator) return <Screen {...props} />;
  return (
    <Screen scroll title={props.title}>
      <EmptyState
        sky="night"
        terrain="vert"
        icon={Lock}
        title={t('moderation.lockedTitle')}
        message={t('moderation.lockedMessage')}
        actionLabel={t('report.readRules')}
        onAction={() => navigation.navigate('CommunityRules')}
      />
    </Screen>
  );
}
