import { useQuery } from '@tanstack/react-query';
import { useLocation } from '@/hooks/useLocation';
import { conditionsApi } from '@/lib/api/conditions';
import { isConditionCurrent } from '@/lib/community/conditions';
import type { ConditionValues } from '@/lib/community/forms';
import { useDependencies } from '@/lib/dependencies';
import { LocationError } from '@/lib/device/location';
import { communityQueryKeys } from './communityQueryKeys';
import { useContribution } from './useContribution';
import { useCurrentTimeMs } from './useCurrentTimeMs';

export function useParkConditions(parkId: string) {
  const nowMs = useCurrentTimeMs();
  const { data, error, refetch } = useQuery({
    queryKey: communityQueryKeys.conditions(parkId),
    queryFn: ({ signal }) => conditionsApi.listConditions(parkId, signal),
  });
  const nextReportMs = data?.nextReportAt ? Date.parse(data.nextReportAt) : 0;
  return {
    /** Undefined until the first response. */
    reports: data?.items.filter((report) => isConditionCurrent(report, nowMs)),
    /** Null when the rider may report now. */
    nextReportAt: nextReportMs > nowMs ? (data?.nextReportAt ?? null) : null,
    error,
    refetch,
  };
}

export function useReportConditions(parkId: string) {
  const { location } = useDependencies();
  const { requestPermission } = useLocation();
  return useContribution(async (values: ConditionValues, id) => {
    if ((await requestPermission()) !== 'granted') throw new LocationError('denied');
    const position = await location.getCurrentPosition();
    await conditionsApi.createReport(parkId, { ...values, id, position });
  });
}
