import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Icon,
  PagedList,
  Row,
  SectionHeader,
  SkeletonCards,
  Text,
} from '@/components/ui';
import { useFriends } from '@/hooks/friends/useRiders';
import { useFormat } from '@/hooks/useFormat';
import type { RiderListItem } from '@/lib/api/friends';
import { RiderCard } from './RiderCard';
import { ShareProfileRow } from './ShareProfileRow';

function FriendRow({ friend }: { friend: RiderListItem }) {
  const { t } = useTranslation(['friends', 'common']);
  const { formatNumber } = useFormat();
  const discipline = t(`common:disciplines.${friend.discipline}`);
  const parks = t('row.parks', { count: friend.parksVisited });
  return (
    <RiderCard rider={friend} subtitle={`${discipline} · ${parks}`}>
      {friend.currentStreak > 0 && (
        <Row
          accessible
          role="group"
          aria-label={t('row.streak', { count: friend.currentStreak })}
          gap="xs"
        >
          <Icon icon={Flame} size={18} color="streak" filled />
          <Text variant="numeral">{formatNumber(friend.currentStreak)}</Text>
        </Row>
      )}
    </RiderCard>
  );
}

export function FriendList() {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const friends = useFriends();
  const count = friends.firstPage?.totalCount;
  return (
    <PagedList
      query={friends}
      items={friends.items}
      keyExtractor={(friend) => friend.id}
      renderItem={({ item }) => <FriendRow friend={item} />}
      header={count ? <SectionHeader title={t('friendCount', { count })} /> : null}
      footer={friends.items.length > 0 && <ShareProfileRow />}
      skeleton={<SkeletonCards thumbnailSize={40} />}
      empty={
        <EmptyState
          title={t('empty.friendsTitle')}
          message={t('empty.friendsMessage')}
          actionLabel={t('findFriends')}
          onAction={() => navigation.navigate('FindFriends')}
          sky="ocean"
          terrain="miniRamp"
          icon={Users}
        />
      }
    />
  );
}
