import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useParkConditions } from '@/hooks/community/useConditions';
import { useFormat } from '@/hooks/useFormat';
import { useLocation } from '@/hooks/useLocation';
import type { ParkDetail } from '@/lib/api/parks';
import { CONDITION_RANGE_METERS } from '@/lib/community/conditions';
import { getDistanceMeters } from '@/lib/geo/distance';

/** Says before the form is filled in why the server would refuse the report, if it would. */
export function ConditionNotice({ park }: { park: ParkDetail }) {
  const { t } = useTranslation(['community', 'common']);
  const { formatTime } = useFormat();
  const { permission, position, openSettings } = useLocation();
  const nextReportAt = useParkConditions(park.id).data?.nextReportAt;

  if (nextReportAt) {
    const message = t('conditions.nextReport', { time: formatTime(nextReportAt) });
    return <Banner tone="warning" icon={Clock} message={message} />;
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={MapPinOff}
        message={t('conditions.locationDenied')}
        actionLabel={t('common:openSettings')}
        onAction={openSettings}
      />
    );
  }
  if (!position) return null;
  const distanceMeters = getDistanceMeters(position, park);
  if (distanceMeters - position.accuracyMeters <= CONDITION_RANGE_METERS) return null;
  const distances = { distanceMeters, maxDistanceMeters: CONDITION_RANGE_METERS };
  return (
    <Banner tone="warning" icon={MapPinOff} message={t('errors.condition_too_far', distances)} />
  );
}
