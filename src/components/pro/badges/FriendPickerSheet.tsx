import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Divider,
  EmptyState,
  ListRow,
  PagedList,
  ProBadge,
  Sheet,
  SkeletonRows,
} from '@/components/ui';
import { useFriends } from '@/hooks/friends/useRiders';

/** Opens the comparison with the chosen friend. */
export function FriendPickerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('pro');
  const navigation = useNavigation();
  const friends = useFriends();
  return (
    <Sheet visible fullHeight title={t('compare.pickFriend')} onClose={onClose}>
      <PagedList
        query={friends}
        items={friends.items}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        skeleton={<SkeletonRows />}
        empty={
          <EmptyState
            icon={UserPlus}
            title={t('compare.noFriendsTitle')}
            message={t('compare.noFriendsMessage')}
            actionLabel={t('compare.findFriends')}
            onAction={() => {
              onClose();
              navigation.navigate('FindFriends');
            }}
          />
        }
        renderItem={({ item: { handle, isPro } }) => (
          <ListRow
            title={handle}
            leading={<Avatar handle={handle} />}
            trailing={isPro ? <ProBadge /> : null}
            onPress={() => {
              onClose();
              navigation.navigate('CompareBadges', { handle });
            }}
          />
        )}
      />
    </Sheet>
  );
}
