import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Feed } from '@/components/feed/Feed';
import { FriendList } from '@/components/friends/FriendList';
import { RequestList } from '@/components/friends/RequestList';
import { IconButton, Screen, SegmentedControl } from '@/components/ui';
import { friendQueryKeys } from '@/hooks/friends/friendQueryKeys';
import { useFriendRequestCount } from '@/hooks/friends/useRiders';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { TabScreenProps } from '@/navigation/types';

const FRIEND_QUERIES = { queryKey: friendQueryKeys.all };

export function FriendsScreen({ navigation }: TabScreenProps<'Friends'>) {
  const { t } = useTranslation('friends');
  const [view, setView] = useState<'activity' | 'friends' | 'requests'>('activity');
  const count = useFriendRequestCount();
  // The socket may be down, and no event announces an item that was deleted or hidden.
  useRefetchOnFocus(FRIEND_QUERIES);

  return (
    <Screen
      header="large"
      title={t('title')}
      action={
        <IconButton
          icon={UserPlus}
          variant="accent"
          label={t('addFriends')}
          onPress={() => navigation.navigate('FindFriends')}
        />
      }
      controls={
        <SegmentedControl
          label={t('views.label')}
          value={view}
          onChange={setView}
          options={[
            { value: 'activity', label: t('views.activity') },
            { value: 'friends', label: t('views.friends') },
            {
              value: 'requests',
              label: count > 0 ? t('views.requestsWithCount', { count }) : t('views.requests'),
            },
          ]}
        />
      }
    >
      {view === 'activity' && <Feed />}
      {view === 'friends' && <FriendList />}
      {view === 'requests' && <RequestList />}
    </Screen>
  );
}
