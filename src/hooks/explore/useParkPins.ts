import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ParkFilterQuery } from '@/lib/api/parks';
import { getPaddedBounds, getZoom, type Region } from '@/lib/geo/region';
import { clusterPins } from '@/lib/parks/clusterPins';
import { parkQueryKeys } from './parkQueryKeys';
import { useParkDirectory } from './useParkDirectory';

/** A pan changes the reported zoom slightly, which must not regroup the pins. */
const ZOOM_STEP = 0.25;
const PIN_CACHE_TIME_MS = 5 * 60 * 1000;

/** The pins around `region`, clustered for its zoom. The previous pins stay while new ones load. */
export function useParkPins(region: Region, filterQuery: ParkFilterQuery) {
  const directory = useParkDirectory();
  const query = { ...filterQuery, ...getPaddedBounds(region) };
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: parkQueryKeys.read('pins', query, directory),
    queryFn: ({ signal }) => directory.listPins(query, signal),
    placeholderData: keepPreviousData,
    gcTime: PIN_CACHE_TIME_MS,
    meta: { persist: false },
  });
  const zoom = Math.round(getZoom(region, useWindowDimensions().width) / ZOOM_STEP) * ZOOM_STEP;
  const pins = useMemo(() => clusterPins(data?.items ?? [], zoom), [data, zoom]);
  const isEmpty = data?.items.length === 0 && !isFetching;
  return { pins, isEmpty, isStored: data?.isStored ?? false, error, refetch };
}
