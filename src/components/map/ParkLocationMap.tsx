import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineTiles } from '@/hooks/offline/usePacks';
import { useDependencies } from '@/lib/dependencies';
import type { Coordinates } from '@/lib/geo/distance';
import { createRegion, spans } from '@/lib/geo/region';
import { MapFrame } from './MapFrame';
import { ParkPin } from './MapPin';

/** A small fixed map with one pin. */
export function ParkLocationMap({ park }: { park: Coordinates & { name: string } }) {
  const { t } = useTranslation('explore');
  const { MapView } = useDependencies();
  const { lat, lng, name } = park;
  const offlineTiles = useOfflineTiles(park);
  // The default offline tiles have no streets, so they only help at a wider span.
  const span = offlineTiles ? spans.county : spans.park;
  const region = useMemo(() => createRegion({ lat, lng }, span), [lat, lng, span]);
  return (
    <MapFrame style={{ pointerEvents: 'none' }}>
      <MapView
        label={t('map.parkLocation', { name })}
        targetRegion={region}
        offlineTiles={offlineTiles}
        interactive={false}
        markers={[{ key: 'park', lat, lng, label: name, content: <ParkPin /> }]}
      />
    </MapFrame>
  );
}
