import { useNavigation } from '@react-navigation/native';
import HandMetal from 'lucide-react-native/icons/hand-metal';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, PagedList, Text } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import { useFeed } from '@/hooks/friends/useFeed';
import { useFriends } from '@/hooks/friends/useRiders';
import { CheerersSheet } from './CheerersSheet';
import { FeedCard } from './FeedCard';
import { FeedSkeleton } from './FeedSkeleton';

export function Feed() {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const openExplore = useOpenExplore();
  const me = useMe();
  const feed = useFeed();
  const friendCount = useFriends().firstPage?.totalCount;
  const [cheerersActivityId, setCheerersActivityId] = useState<string | null>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const hasItems = feed.items.length > 0;

  const findFriends = {
    actionLabel: t('findFriends'),
    onAction: () => navigation.navigate('FindFriends'),
  };
  const emptyContent = friendCount
    ? {
        title: t('empty.quietTitle'),
        message: t('empty.quietMessage'),
        actionLabel: t('empty.findPark'),
        onAction: () => openExplore(),
      }
    : { title: t('empty.activityTitle'), message: t('empty.activityMessage'), ...findFriends };

  return (
    <>
      <PagedList
        query={feed}
        items={feed.items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <FeedCard
            item={item}
            isOwn={item.actor.id === me.id}
            onShowCheerers={setCheerersActivityId}
          />
        )}
        // A live item appears at the top, but does not move the rows that the rider is reading.
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
        header={
          hasItems &&
          friendCount === 0 && (
            <Banner icon={UserPlus} message={t('feed.onlyYou')} {...findFriends} />
          )
        }
        footer={
          hasItems && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('feed.end')}
            </Text>
          )
        }
        skeleton={<FeedSkeleton />}
        empty={<EmptyState sky="rose" terrain="bowl" icon={HandMetal} {...emptyContent} />}
      />
      {cheerersActivityId && (
        <CheerersSheet
          activityId={cheerersActivityId}
          onClose={() => setCheerersActivityId(null)}
        />
      )}
    </>
  );
}
