import { useTranslation } from 'react-i18next';
import { ParkAmenities, ParkFacts } from '@/components/explore/ParkFacts';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Banner, Card, ErrorState, SectionHeader, SkeletonCards, Stack } from '@/components/ui';
import { useParkPhotos } from '@/hooks/community/useParkPhotos';
import { useNearbyParks } from '@/hooks/community/useSubmissions';
import { useFormat } from '@/hooks/useFormat';
import type { Park, ParkDetail } from '@/lib/api/parks';
import { type Coordinates, getDistanceMeters } from '@/lib/geo/distance';
import { ComparisonMap } from './ComparisonMap';
import { DecisionButton } from './DecisionButton';
import { ParkLink } from './ParkLine';
import type { Decisions } from './useDecisions';

const NEARBY_RADIUS_METERS = 2000;
const MAX_PHOTO_COUNT = 9;

interface ParkInspectionProps {
  park: ParkDetail;
  flagId: string | undefined;
  decisions: Decisions;
}

function NearbyParkCard({
  park,
  flagId,
  decisions,
  nearbyPark,
}: ParkInspectionProps & { nearbyPark: Park }) {
  const { t } = useTranslation('community');
  const { formatDistance } = useFormat();
  const distance = formatDistance(getDistanceMeters(park, nearbyPark));
  const target = { targetType: 'park', targetId: park.id, flagId } as const;
  return (
    <Card>
      <Stack gap="md">
        <ParkLink park={nearbyPark} caption={t('moderation.distance', { distance })} />
        <DecisionButton
          label={t('moderation.mergeInto')}
          aria-label={t('moderation.mergeIntoName', { name: nearbyPark.name })}
          decisions={decisions}
          request={{ type: 'merge', ...target, intoParkId: nearbyPark.id }}
          confirmation={{ kind: 'merge', name: nearbyPark.name }}
        />
      </Stack>
    </Card>
  );
}

/** Starts the requests of `ParkInspection` without waiting for the park. */
export function ParkInspectionPreloader(props: { parkId: string; position?: Coordinates }) {
  useParkPhotos(props.parkId);
  useNearbyParks(props.position, NEARBY_RADIUS_METERS);
  return null;
}

/** What a moderator weighs: the park's position, its possible duplicates, photos and facts. */
export function ParkInspection(props: ParkInspectionProps) {
  const { t } = useTranslation('community');
  const { formatDistance } = useFormat();
  const { park } = props;
  const { query: photosQuery, photos, openViewer } = useParkPhotos(park.id);
  const nearby = useNearbyParks(park, NEARBY_RADIUS_METERS);
  const nearbyParks = nearby.data?.filter(({ id }) => id !== park.id);
  const distance = formatDistance(NEARBY_RADIUS_METERS);
  return (
    <>
      <ParkLink park={park} />
      <ComparisonMap subject={park} others={nearbyParks ?? []} />
      <SectionHeader title={t('moderation.nearby')} />
      {nearby.isPending && <SkeletonCards count={1} />}
      {nearby.error && <ErrorState compact error={nearby.error} onRetry={nearby.refetch} />}
      {nearbyParks?.length === 0 && <Banner message={t('moderation.noneNearby', { distance })} />}
      {nearbyParks?.map((nearbyPark) => (
        <NearbyParkCard key={nearbyPark.id} {...props} nearbyPark={nearbyPark} />
      ))}
      <SectionHeader title={t('photos.title')} />
      {photosQuery.error && (
        <ErrorState compact error={photosQuery.error} onRetry={photosQuery.refresh} />
      )}
      {park.photoCount === 0 ? (
        <Banner message={t('photos.emptyTitle')} />
      ) : (
        <PhotoGrid photos={photos.slice(0, MAX_PHOTO_COUNT)} onOpen={openViewer} />
      )}
      <SectionHeader title={t('moderation.facts')} />
      <ParkFacts park={park} />
      <ParkAmenities park={park} />
    </>
  );
}
