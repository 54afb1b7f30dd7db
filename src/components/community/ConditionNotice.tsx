import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useParkConditions } from '@/hooks/community/useConditions';
import { usePark } from '@/hooks/explore/usePark';
import { useFormat } from '@/hooks/useFormat';
import { useLocation } from '@/hooks/useLocation';
import { CONDITION_RANGE_METERS } from '@/lib/community/conditions';
import { getDistanceMeters } from '@/lib/geo/distance';

/** Says before the form is filled in why the server would refuse the report, if it would. */
export function ConditionNotice({ parkId }: { parkId: string }) {
  const { t } = useTranslation(['community', 'common']);
  const { formatTime } = useFormat();
  const { permission, position, openSettings } = useLocation();
  const nextReportAt = useParkConditions(parkId).data?.nextReportAt;
  const { data: park } = usePark(parkId);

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
  if (!position || !park) return null;
  const distanceMeters = getDistanceMeters(position, park);
  if (distanceMeters - position.accuracyMeters <= CONDITION_RANGE_METERS) return null;
  const distances = { distanceMeters, maxDistanceMeters: CONDITION_RANGE_METERS };
  return (
    <Banner tone="warning" icon={MapPinOff} message={t('errors.condition_too_far', distances)} />
  );
}
