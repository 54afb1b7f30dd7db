import type { TFunction } from 'i18next';
import { ClusterPin, ParkPin } from '@/components/map/MapPin';
import type { ParkPin as Pin } from '@/lib/api/parks';
import type { MapMarker } from '@/lib/device/mapView';

export function createPinMarker(pin: Pin, isSelected: boolean, t: TFunction<'explore'>): MapMarker {
  const { lat, lng, parkCount, parkId, name, visited } = pin;
  if (parkId === null) {
    return {
      lat,
      lng,
      key: `cluster:${lat}:${lng}:${parkCount}`,
      label: t('map.cluster', { count: parkCount }),
      content: <ClusterPin parkCount={parkCount} />,
      zIndex: 1,
    };
  }
  return {
    lat,
    lng,
    key: `park:${parkId}:${visited}:${isSelected}`,
    label: t(visited ? 'map.visitedPark' : 'map.park', { name }),
    content: <ParkPin isVisited={visited} isSelected={isSelected} />,
    zIndex: isSelected ? 2 : 1,
  };
}
