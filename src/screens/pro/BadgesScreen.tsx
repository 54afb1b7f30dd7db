import Award from 'lucide-react-native/icons/award';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeGrid } from '@/components/pro/badges/BadgeGrid';
import { BadgeSheet } from '@/components/pro/badges/BadgeSheet';
import { CollectionSummary } from '@/components/pro/badges/CollectionSummary';
import { skeletons } from '@/components/pro/skeletons';
import { UpgradeCard } from '@/components/pro/UpgradeCard';
import { EmptyState, QueryContent, Screen } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import { useBadgeCollection, useSetPinnedBadges } from '@/hooks/pro/useBadges';
import { type BadgeStatus, MAX_PINNED_BADGES } from '@/lib/api/badges';
import { triggerHaptic } from '@/lib/haptics';

function Collection({ items }: { items: BadgeStatus[] }) {
  const { t } = useTranslation('pro');
  const { isPro, pinnedBadgeIds } = useMe();
  const openExplore = useOpenExplore();
  const setPinnedBadges = useSetPinnedBadges();
  const [openStatus, setOpenStatus] = useState<BadgeStatus>();
  const unlockedCount = items.filter(({ unlockedAt }) => unlockedAt).length;
  const badges = items.map(({ badge }) => badge);

  function changePins(badgeIds: string[]): void {
    triggerHaptic('selection');
    setPinnedBadges.mutate(badgeIds);
    setOpenStatus(undefined);
  }

  return (
    <>
      {unlockedCount > 0 ? (
        <CollectionSummary unlockedCount={unlockedCount} totalCount={items.length} />
      ) : (
        <EmptyState
          sky="rose"
          terrain="stairs"
          icon={Award}
          title={t('badges.emptyTitle')}
          message={t('badges.emptyMessage')}
          actionLabel={t('findPark')}
          onAction={() => openExplore()}
        />
      )}
      {!isPro && unlockedCount > MAX_PINNED_BADGES && (
        <UpgradeCard
          benefit="badges"
          title={t('badges.upgradeTitle')}
          message={t('badges.upgradeMessage')}
        />
      )}
      <BadgeGrid items={items} onSelect={setOpenStatus} />
      {openStatus && (
        <BadgeSheet
          status={openStatus}
          pinnedBadges={pinnedBadgeIds.flatMap((id) => badges.filter((badge) => badge.id === id))}
          onChangePins={changePins}
          onClose={() => setOpenStatus(undefined)}
        />
      )}
    </>
  );
}

export function BadgesScreen() {
  const { t } = useTranslation('pro');
  const collection = useBadgeCollection();
  return (
    <Screen scroll title={t('badges.title')} onRefresh={collection.refetch}>
      <QueryContent query={collection} skeleton={skeletons.badges}>
        {({ items }) => <Collection items={items} />}
      </QueryContent>
    </Screen>
  );
}
