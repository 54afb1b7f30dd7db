import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ParkConditionsSection } from '@/components/community/ParkConditionsSection';
import { ParkHero } from '@/components/community/ParkHero';
import { ParkReviewsSection } from '@/components/community/ParkReviewsSection';
import { SuggestEditPrompt } from '@/components/community/SuggestEditPrompt';
import { ParkActions } from '@/components/explore/ParkActions';
import { ParkAmenities, ParkFacts } from '@/components/explore/ParkFacts';
import { ParkHeading } from '@/components/explore/ParkHeading';
import { ParkLocationSection } from '@/components/explore/ParkLocationSection';
import { ParkMenu } from '@/components/explore/ParkMenu';
import { ParkSectionsPreloader } from '@/components/explore/ParkSectionsPreloader';
import { SaveParkButton } from '@/components/explore/SaveParkButton';
import { StoredDataNotice } from '@/components/explore/StoredDataNotice';
import { ParkFriendsSection } from '@/components/friends/ParkFriendsSection';
import { ParkVisitsSection } from '@/components/sessions/ParkVisitsSection';
import {
  EmptyState,
  ErrorState,
  HeroScreen,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { radius } from '@/constants';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import { usePark } from '@/hooks/explore/usePark';
import { useRecordParkView } from '@/hooks/explore/useRecentParks';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { ParkDetail } from '@/lib/api/parks';
import type { RootScreenProps } from '@/navigation/types';

function LoadedPark({ park, isStored }: { park: ParkDetail; isStored?: boolean }) {
  const queryClient = useQueryClient();
  useRecordParkView(park);
  return (
    <HeroScreen
      title={park.name}
      renderHero={(height) => <ParkHero park={park} height={height} />}
      renderActions={(variant) => (
        <>
          <SaveParkButton park={park} variant={variant} />
          <ParkMenu park={park} variant={variant} />
        </>
      )}
      footer={<ParkActions park={park} />}
      // Each section's query key holds the park's id.
      onRefresh={() =>
        queryClient.invalidateQueries({
          predicate: ({ queryHash }) => queryHash.includes(park.id),
        })
      }
    >
      <ParkHeading park={park} />
      {isStored && <StoredDataNotice />}
      <ParkFacts park={park} />
      <ParkConditionsSection park={park} />
      <ParkFriendsSection parkId={park.id} />
      <ParkVisitsSection park={park} />
      <ParkReviewsSection park={park} />
      <ParkAmenities park={park} />
      <SuggestEditPrompt park={park} />
      <ParkLocationSection park={park} />
    </HeroScreen>
  );
}

function LoadingPark() {
  return (
    <HeroScreen renderHero={(height) => <Skeleton height={height} borderRadius={0} />}>
      <SkeletonGroup>
        <Skeleton width="70%" height={30} />
        <Skeleton width="50%" />
        <Skeleton height={60} borderRadius={radius.card} />
        <Skeleton width="60%" height={38} borderRadius={radius.pill} />
        <Skeleton height={96} borderRadius={radius.card} />
      </SkeletonGroup>
    </HeroScreen>
  );
}

function ParkDetailContent({ route, navigation }: RootScreenProps<'ParkDetail'>) {
  const { t } = useTranslation('explore');
  const openExplore = useOpenExplore();
  const { parkId } = route.params;
  const { data: park, error, refetch } = usePark(parkId);

  // A merged park's id answers with the surviving park, whose id the sections then share.
  useEffect(() => {
    if (park && park.id !== parkId) navigation.setParams({ parkId: park.id });
  }, [park, parkId, navigation]);

  if (hasErrorCode(error, 'not_found', 'validation_failed')) {
    return (
      <Screen scroll title={t('detail.title')}>
        <EmptyState
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
          sky="rose"
          terrain="bank"
          actionLabel={t('saved.findPark')}
          onAction={() => openExplore()}
        />
      </Screen>
    );
  }
  if (park) {
    return <LoadedPark park={park} isStored={park.isStored} />;
  }
  if (error) {
    return (
      <Screen scroll title={t('detail.title')}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return <LoadingPark />;
}

export function ParkDetailScreen(props: RootScreenProps<'ParkDetail'>) {
  return (
    <>
      <ParkDetailContent {...props} />
      <ParkSectionsPreloader parkId={props.route.params.parkId} />
    </>
  );
}
