import { useQuery } from '@tanstack/react-query';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useLocation } from '@/hooks/useLocation';
import { conditionsApi } from '@/lib/api/conditions';
import { isConditionCurrent } from '@/lib/community/conditions';
import type { ConditionValues } from '@/lib/community/forms';
import { useDependencies } from '@/lib/dependencies';
import { LocationError } from '@/lib/device/location';
import { communityQueryKeys } from './communityQueryKeys';
import { useContribution } from './useContribution';

/** The reports that are current, and the time of the rider's next one, which is null once it is due. */
export function useParkConditions(parkId: string) {
  const nowMs = useCurrentTimeMs();
  return useQuery({
    queryKey: communityQueryKeys.conditions(parkId),
    queryFn: ({ signal }) => conditionsApi.listConditions(parkId, signal),
    select: ({ items, nextReportAt }) => ({
      reports: items.filter((report) => isConditionCurrent(report, nowMs)),
      nextReportAt: nextReportAt && Date.parse(nextReportAt) > nowMs ? nextReportAt : null,
    }),
  });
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
