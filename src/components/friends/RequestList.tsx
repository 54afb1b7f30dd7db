import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, SectionHeader, SkeletonCards } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useFriendRequests } from '@/hooks/friends/useRiders';
import { useShareProfile } from '@/hooks/friends/useShareProfile';
import type { RequestDirection, RiderListItem } from '@/lib/api/friends';
import { RequestControls } from './RequestControls';
import { RiderCard } from './RiderCard';
import { ShareProfileRow } from './ShareProfileRow';

/** A direction stands for its section's header. */
type RequestListItem = RequestDirection | RiderListItem;

function buildSection(direction: RequestDirection, riders: RiderListItem[]): RequestListItem[] {
  return riders.length > 0 ? [direction, ...riders] : [];
}

/** Every received request, then every sent one. */
export function RequestList() {
  const { t } = useTranslation('friends');
  const shareProfile = useShareProfile(useMe().handle);
  const received = useFriendRequests('received');
  const sent = useFriendRequests('sent');

  const query = {
    ...(received.hasNextPage ? received : sent),
    isPending: received.isPending || sent.isPending,
    error: received.error ?? sent.error,
    refresh: () => Promise.all([received.refresh(), sent.refresh()]),
  };
  const items = [
    ...buildSection('received', received.items),
    ...buildSection('sent', received.hasNextPage ? [] : sent.items),
  ];

  return (
    <PagedList
      query={query}
      items={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : `${item.relationship}-${item.id}`)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={t(`requests.${item}`)} />
        ) : (
          <RiderCard rider={item}>
            <RequestControls rider={item} />
          </RiderCard>
        )
      }
      footer={items.length > 0 && <ShareProfileRow />}
      skeleton={<SkeletonCards count={3} thumbnailSize={40} />}
      empty={
        <EmptyState
          title={t('empty.requestsTitle')}
          message={t('empty.requestsMessage')}
          actionLabel={t('share.own')}
          onAction={shareProfile}
          sky="night"
          terrain="pumpTrack"
          icon={Inbox}
        />
      }
    />
  );
}
