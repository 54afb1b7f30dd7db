import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';

interface EmptyLeaderboardProps {
  isFriendsScope: boolean;
  /** The rider has a value that the next recompute will rank. */
  isAwaitingRank: boolean;
}

export function EmptyLeaderboard({ isFriendsScope, isAwaitingRank }: EmptyLeaderboardProps) {
  const { t } = useTranslation('ranks');
  const navigation = useNavigation();
  const openExplore = useOpenExplore();
  const art = { sky: 'sunset', terrain: 'vert', icon: Trophy } as const;
  if (isFriendsScope) {
    return (
      <EmptyState
        {...art}
        title={t('empty.friendsTitle')}
        message={t('empty.friendsMessage')}
        actionLabel={t('findFriends')}
        onAction={() => navigation.navigate('FindFriends')}
      />
    );
  }
  return (
    <EmptyState
      {...art}
      title={t('empty.title')}
      message={t(isAwaitingRank ? 'empty.awaitingMessage' : 'empty.message')}
      actionLabel={t('findPark')}
      onAction={() => openExplore()}
    />
  );
}
