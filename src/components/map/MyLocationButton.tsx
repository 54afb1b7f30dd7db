import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, FillContext, IconButton, useToast } from '@/components/ui';
import { useLocation } from '@/hooks/useLocation';
import { useDependencies } from '@/lib/dependencies';
import type { Position } from '@/lib/device/location';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

/** Asks for location permission if needed, and passes the rider's position to `onLocate`. */
export function MyLocationButton({ onLocate }: { onLocate: (position: Position) => void }) {
  const { t } = useTranslation(['explore', 'common']);
  const { location } = useDependencies();
  const { requestPermission, openSettings, refresh } = useLocation();
  const showToast = useToast();
  const [isRefusalShown, setIsRefusalShown] = useState(false);

  async function locate() {
    if ((await requestPermission()) !== 'granted') {
      setIsRefusalShown(true);
      return;
    }
    onLocate(await location.getRecentPosition());
    await refresh();
  }

  return (
    <>
      <FillContext value="floating">
        <IconButton
          icon={LocateFixed}
          label={t('map.myLocation')}
          onPress={() => locate().catch((error) => showToast(getErrorMessage(error), 'error'))}
        />
      </FillContext>
      <ConfirmSheet
        visible={isRefusalShown}
        title={t('location.deniedTitle')}
        message={t('location.deniedMessage')}
        confirmLabel={t('common:openSettings')}
        onClose={() => setIsRefusalShown(false)}
        onConfirm={() => {
          setIsRefusalShown(false);
          openSettings();
        }}
      />
    </>
  );
}
