import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, PagedList, Row } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import { LEADERBOARD_PAGE_SIZE, useLeaderboard } from '@/hooks/ranks/useLeaderboard';
import type { LeaderboardItem, LeaderboardSelection } from '@/lib/api/leaderboards';
import { getItemKey, splitPodium } from '@/lib/ranks/leaderboardItems';
import { EmptyLeaderboard } from './EmptyLeaderboard';
import { LeaderboardFooter } from './LeaderboardFooter';
import { LeaderboardRow } from './LeaderboardRow';
import { LeaderboardSkeleton } from './LeaderboardSkeleton';
import { OptedOutBanner } from './OptedOutBanner';
import { OwnRankBar } from './OwnRankBar';
import { Podium } from './Podium';

/** How many riders a jump shows above the rider's own row. */
const JUMP_CONTEXT_ROW_COUNT = 2;

/** Key it by `selection` and the Pro status, which both reset the rank that it starts from. */
export function Leaderboard({ selection }: { selection: LeaderboardSelection }) {
  const { category, scope } = selection;
  const { t } = useTranslation('ranks');
  const navigation = useNavigation();
  const openExplore = useOpenExplore();
  const me = useMe();
  const listRef = useRef<FlashListRef<LeaderboardItem>>(null);
  const [fromRank, setFromRank] = useState(1);
  const leaderboard = useLeaderboard(selection, fromRank);
  const { items, standing } = leaderboard;
  const { podiumItems, rowItems } = splitPodium(items);
  const lastItem = items.at(-1);
  const isOptedOut = !me.isOnLeaderboards && scope !== 'friends';

  function startAtRank(rank: number) {
    setFromRank(rank > LEADERBOARD_PAGE_SIZE / 2 ? rank : 1);
  }

  function showOwnRow() {
    const rank = standing?.position?.rank;
    const isOwn = (item: LeaderboardItem) => item.rider?.id === me.id;
    if (rank === undefined) {
      openExplore();
    } else if (podiumItems.some(isOwn)) {
      listRef.current?.scrollToTop({ animated: true });
    } else if (rowItems.some(isOwn)) {
      const index = rowItems.findIndex(isOwn);
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    } else if (me.isPro) {
      startAtRank(rank - JUMP_CONTEXT_ROW_COUNT);
    } else if (leaderboard.firstPage?.isLimited) {
      navigation.navigate('Paywall', { benefit: 'leaderboards' });
    }
  }

  const header =
    fromRank === 1 ? (
      lastItem && <Podium items={podiumItems} category={category} />
    ) : (
      <Row wrap justify="center">
        <Chip icon={ChevronsUp} label={t('jump.top')} onPress={() => startAtRank(1)} />
        <Chip
          icon={ChevronUp}
          label={t('jump.higher')}
          onPress={() => startAtRank(fromRank - LEADERBOARD_PAGE_SIZE / 2)}
        />
      </Row>
    );
  const empty = (
    <EmptyLeaderboard
      isFriendsScope={scope === 'friends'}
      isAwaitingRank={!isOptedOut && Boolean(standing?.currentValue)}
    />
  );

  return (
    <>
      <PagedList
        key={fromRank}
        ref={listRef}
        query={leaderboard}
        items={rowItems}
        keyExtractor={getItemKey}
        renderItem={({ item }) => (
          <LeaderboardRow
            item={item}
            category={category}
            isOwn={item.rider?.id === me.id}
            showsCountry={scope === 'global' || scope === 'friends'}
          />
        )}
        ItemSeparatorComponent={null}
        header={header}
        skeleton={<LeaderboardSkeleton hasPodium={fromRank === 1} />}
        empty={empty}
        // A leaderboard that fits on the podium has no rows, but is not empty.
        {...(lastItem && { ListEmptyComponent: null })}
        footer={
          lastItem && (
            <LeaderboardFooter
              scope={scope}
              lastShownRank={lastItem.rank}
              riderCount={standing?.riderCount ?? 0}
              isLimited={Boolean(leaderboard.firstPage?.isLimited)}
            />
          )
        }
      />
      {isOptedOut ? (
        <OptedOutBanner />
      ) : (
        standing &&
        standing.riderCount > 0 && (
          <OwnRankBar standing={standing} category={category} onPress={showOwnRow} />
        )
      )}
    </>
  );
}
