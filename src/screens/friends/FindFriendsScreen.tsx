import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestControls } from '@/components/friends/RequestControls';
import { RiderCard } from '@/components/friends/RiderCard';
import { EmptyState, PagedList, Screen, SearchField, SkeletonCards } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useRiderSearch } from '@/hooks/friends/useRiders';
import { useShareProfile } from '@/hooks/friends/useShareProfile';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { RiderListItem } from '@/lib/api/friends';
import { HANDLE_MAX_LENGTH } from '@/lib/auth/profileSchema';
import { memoByValue } from '@/lib/query/memoByValue';

/** Accepts a handle with or without "@", or a pasted profile link. */
function extractHandle(text: string): string {
  const linkedHandle = /riders\/(\w+)/.exec(text)?.[1];
  return (linkedHandle ?? text).trim().replace(/^@/, '').slice(0, HANDLE_MAX_LENGTH);
}

const ResultRow = memoByValue(({ rider }: { rider: RiderListItem }) => (
  <RiderCard rider={rider}>
    <RequestControls rider={rider} />
  </RiderCard>
));

function SearchResults({ handle, onShare }: { handle: string; onShare: () => void }) {
  const { t } = useTranslation('friends');
  const search = useRiderSearch(handle);
  return (
    <PagedList
      query={search}
      items={search.items}
      keyExtractor={(rider) => rider.id}
      renderItem={({ item }) => <ResultRow rider={item} />}
      automaticallyAdjustKeyboardInsets
      skeleton={<SkeletonCards thumbnailSize={40} />}
      empty={
        <EmptyState
          title={t('find.noMatchTitle')}
          message={t('find.noMatchMessage', { query: handle })}
          actionLabel={t('share.own')}
          onAction={onShare}
          sky="night"
          terrain="stairs"
          icon={Search}
        />
      }
    />
  );
}

export function FindFriendsScreen() {
  const { t } = useTranslation('friends');
  const me = useMe();
  const shareProfile = useShareProfile(me.handle);
  const [searchText, setSearchText] = useState('');
  const handle = useDebouncedValue(extractHandle(searchText));

  return (
    <Screen
      title={t('findFriends')}
      scroll={!handle}
      controls={
        <SearchField
          placeholder={t('find.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="none"
        />
      }
    >
      {handle ? (
        <SearchResults handle={handle} onShare={shareProfile} />
      ) : (
        <EmptyState
          title={t('find.introTitle')}
          message={t('find.introMessage', { handle: me.handle })}
          actionLabel={t('share.own')}
          onAction={shareProfile}
          sky="sunset"
          terrain="miniRamp"
          icon={UserPlus}
        />
      )}
    </Screen>
  );
}
