import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ParkFilterQuery } from '@/lib/api/parks';
import { getPaddedBounds, getZoom, type Region } from '@/lib/geo/region';
import { clusterPins } from '@/lib/parks/clusterPins';
import { parkQueryKeys } from './parkQueryKeys';
import { useParkDirectory } from './useParkDirectory';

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
  const zoom = Math.floor(getZoom(region, useWindowDimensions().width));
  const pins = useMemo(() => clusterPins(data?.items ?? [], zoom), [data, zoom]);
  const isEmpty = data?.items.length === 0 && !isFetching;
  return { pins, isEmpty, isStored: data?.isStored ?? false, error, refetch };
}
