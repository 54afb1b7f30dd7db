import { skipToken, useQuery } from '@tanstack/react-query';
import { useQueuePhoto } from '@/hooks/photos/useQueuePhoto';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { contributionsApi } from '@/lib/api/contributions';
import { parksApi } from '@/lib/api/parks';
import type { Schemas } from '@/lib/api/types';
import type { ParkValues } from '@/lib/community/forms';
import { type Coordinates, getDistanceMeters } from '@/lib/geo/distance';
import type { LocalPhoto } from '@/lib/offline/outboxTypes';
import type { Place } from '@/lib/parks/filters';
import { communityQueryKeys } from './communityQueryKeys';
import { useContribution } from './useContribution';

const MAX_NEARBY_PARK_COUNT = 6;

export function useSubmissions() {
  return usePagedQuery({
    queryKey: communityQueryKeys.submissions,
    fetchPage: contributionsApi.listSubmissions,
  });
}

export function useOwnEdits() {
  return usePagedQuery({
    queryKey: communityQueryKeys.ownEdits,
    fetchPage: contributionsApi.listOwnEdits,
  });
}

/** The listed parks within `radiusMeters` of `center`, nearest first. */
export function useNearbyParks(center: Coordinates | undefined, radiusMeters: number) {
  const pin = center && { lat: center.lat, lng: center.lng };
  return useQuery({
    queryKey: communityQueryKeys.nearbyParks(pin),
    queryFn: pin
      ? ({ signal }) => parksApi.listParks({ ...pin, limit: MAX_NEARBY_PARK_COUNT }, signal)
      : skipToken,
    select: ({ items }) =>
      items.filter((park) => pin && getDistanceMeters(pin, park) <= radiusMeters),
    meta: { persist: false },
  });
}

interface ParkSubmission {
  values: ParkValues;
  /** Without it the server takes the place from the pin. */
  place: Place | undefined;
  photos: readonly LocalPhoto[];
}

export function useSubmitPark() {
  const queuePhoto = useQueuePhoto();
  return useContribution(async ({ values, place, photos }: ParkSubmission, id) => {
    const { pin, note: _note, ...facts } = values;
    const placeIds = {
      country: place?.country,
      stateId: place?.state?.id,
      cityId: place?.city?.id,
    };
    await contributionsApi.submitPark({ id, ...pin, ...facts, ...placeIds });
    for (const photo of photos) await queuePhoto(photo, { parkId: id });
  });
}

export function useSuggestEdit(parkId: string) {
  return useContribution((edit: Schemas['EditRequest'], id) =>
    contributionsApi.suggestEdit(parkId, { ...edit, id }),
  );
}

export function useCreateFlag() {
  return useContribution(contributionsApi.createFlag);
}
