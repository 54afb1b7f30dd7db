import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PositionDot } from '@/components/map/MapPin';
import { MyLocationButton } from '@/components/map/MyLocationButton';
import {
  Banner,
  ErrorState,
  FillContext,
  LimitedText,
  QueryContent,
  RiseIn,
  SkeletonCards,
} from '@/components/ui';
import { spacing } from '@/constants';
import { usePark } from '@/hooks/explore/usePark';
import { useParkCount } from '@/hooks/explore/useParkList';
import { useParkPins } from '@/hooks/explore/useParkPins';
import { useTargetRegion } from '@/hooks/explore/useTargetRegion';
import { useOfflineTiles } from '@/hooks/offline/usePacks';
import { useLocation } from '@/hooks/useLocation';
import type { ParkPin } from '@/lib/api/parks';
import { useDependencies } from '@/lib/dependencies';
import type { MapMarker } from '@/lib/device/mapView';
import { createRegion, type Region, spans } from '@/lib/geo/region';
import { triggerHaptic } from '@/lib/haptics';
import { type ParkFilters, toFilterQuery } from '@/lib/parks/filters';
import { createPinMarker } from './createPinMarker';
import { ParkCard } from './ParkCard';

const CLUSTER_ZOOM_FACTOR = 4;

function SelectedPark({ parkId }: { parkId: string }) {
  const { position } = useLocation();
  return (
    <QueryContent compact query={usePark(parkId)} skeleton={<SkeletonCards count={1} />}>
      {(park) => <ParkCard park={park} origin={position} />}
    </QueryContent>
  );
}

function NoPinsBanner({ filters, query, onShowList }: ExploreMapProps) {
  const { t } = useTranslation('explore');
  const { unknownCount = 0 } = useParkCount(toFilterQuery(filters, query)).data ?? {};
  return unknownCount > 0 ? (
    <Banner message={t('map.noneConfirmed')} actionLabel={t('view.list')} onAction={onShowList} />
  ) : (
    <Banner message={t('map.empty')} />
  );
}

interface ExploreMapProps {
  filters: ParkFilters;
  query: string;
  onShowList: () => void;
}

export const ExploreMap = memo(function ExploreMap(props: ExploreMapProps) {
  const { filters, query } = props;
  const { t } = useTranslation('explore');
  const { MapView } = useDependencies();
  const { position } = useLocation();
  const [targetRegion, moveTo] = useTargetRegion(filters.place);
  const [visibleRegion, setVisibleRegion] = useState<Region | null>(null);
  const [selectedParkId, setSelectedParkId] = useState<string | null>(null);
  const region = visibleRegion ?? targetRegion;
  const { pins, isEmpty, isStored, error, refetch } = useParkPins(
    region,
    toFilterQuery(filters, query),
  );

  const offlineTiles = useOfflineTiles(region);
  const isFocused = useIsFocused();

  function pressPin(pin: ParkPin) {
    triggerHaptic('selection');
    setSelectedParkId(pin.parkId);
    if (pin.parkId === null) {
      moveTo(createRegion(pin, region.lngSpan / CLUSTER_ZOOM_FACTOR));
    }
  }

  const markers: MapMarker[] = pins.map((pin) => ({
    ...createPinMarker(pin, pin.parkId === selectedParkId, t),
    onPress: () => pressPin(pin),
  }));
  if (position) {
    const { lat, lng } = position;
    markers.push({ key: 'position', lat, lng, label: t('map.position'), content: <PositionDot /> });
  }
  // A filter change or a pan can remove the selected pin, and its card goes with it.
  const selectedPinId = pins.find(({ parkId }) => parkId === selectedParkId)?.parkId;

  return (
    <>
      {/* Offline tiles are dark in both themes. */}
      {isFocused && offlineTiles && <StatusBar style="light" />}
      <MapView
        label={t('map.label')}
        targetRegion={targetRegion}
        markers={markers}
        offlineTiles={offlineTiles}
        onRegionChange={setVisibleRegion}
        onPress={() => setSelectedParkId(null)}
      />
      <View style={styles.overlay}>
        <View style={styles.locate}>
          <MyLocationButton
            onLocate={(located) => moveTo(createRegion(located, spans.neighbourhood))}
          />
        </View>
        <FillContext value="floating">
          <LimitedText>
            {error && <ErrorState compact error={error} onRetry={refetch} />}
            {isStored && !selectedPinId && (
              <Banner icon={CloudDownload} message={t('storedData')} />
            )}
            {isEmpty && !isStored && <NoPinsBanner {...props} />}
            {selectedPinId && (
              <RiseIn key={selectedPinId}>
                <SelectedPark parkId={selectedPinId} />
              </RiseIn>
            )}
          </LimitedText>
        </FillContext>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    // Leaves the map provider's attribution uncovered.
    bottom: spacing.xxl,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  locate: { alignSelf: 'flex-end' },
});
