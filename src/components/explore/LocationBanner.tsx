import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useLocation } from '@/hooks/useLocation';

/** Explains why the list is not sorted by distance, and offers the fix. */
export function LocationBanner() {
  const { t } = useTranslation(['explore', 'common']);
  const { permission, position, isLocating, requestPermission, openSettings, refresh } =
    useLocation();
  if (position || isLocating || !permission) {
    return null;
  }
  const content = {
    undetermined: {
      message: t('location.undetermined'),
      actionLabel: t('location.allow'),
      onAction: requestPermission,
    },
    denied: {
      message: t('location.denied'),
      actionLabel: t('location.settings'),
      onAction: openSettings,
    },
    granted: {
      message: t('location.unavailable'),
      actionLabel: t('common:retry'),
      onAction: refresh,
    },
  };
  return <Banner icon={LocateFixed} {...content[permission]} />;
}
