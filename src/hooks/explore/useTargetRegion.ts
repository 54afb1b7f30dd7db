import { useMemo, useState } from 'react';
import { useMe } from '@/hooks/account/useMe';
import { useLocation } from '@/hooks/useLocation';
import { createRegion, fitRegion, type Region, spans, WORLD_REGION } from '@/lib/geo/region';
import type { Place } from '@/lib/parks/filters';
import { useCountryFacets } from './useFacets';

/**
 * Where the Explore map should be: on `place`, else on the rider, else on their home country.
 * The returned setter overrides that until `place` changes.
 */
export function useTargetRegion(place: Place | null): [Region, (region: Region) => void] {
  const { homeCountry } = useMe();
  const { position } = useLocation();
  // Later positions must not pull the map away from where the rider has panned.
  const [firstPosition, setFirstPosition] = useState(position);
  if (position && !firstPosition) setFirstPosition(position);

  const country = place?.country ?? (firstPosition ? undefined : homeCountry);
  const countryFacet = useCountryFacets().data?.items.find((facet) => facet.country === country);
  const bounds = place?.city?.bounds ?? place?.state?.bounds ?? countryFacet?.bounds;
  const center = bounds ? undefined : firstPosition;
  const defaultRegion = useMemo(() => {
    if (bounds) return fitRegion(bounds, spans.neighbourhood);
    return center ? createRegion(center, spans.city) : WORLD_REGION;
  }, [bounds, center]);

  const [override, setOverride] = useState<{ place: Place | null; region: Region } | null>(null);
  if (override && override.place !== place) setOverride(null);
  return [override?.region ?? defaultRegion, (region) => setOverride({ place, region })];
}
