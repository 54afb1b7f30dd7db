import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Navigation from 'lucide-react-native/icons/navigation';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, IconButton, Row, useToast } from '@/components/ui';
import { useActiveSession } from '@/hooks/sessions/useOutbox';
import type { ParkDetail } from '@/lib/api/parks';
import { getDirectionsUrl } from '@/lib/links';

export function ParkActions({ park }: { park: ParkDetail }) {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const showToast = useToast();
  const isRidingHere = useActiveSession()?.park.id === park.id;

  function openDirections() {
    Linking.openURL(getDirectionsUrl(park)).catch(() =>
      showToast(t('detail.directionsFailed'), 'error'),
    );
  }

  return (
    <Row gap="md">
      <IconButton
        icon={Navigation}
        label={t('detail.directions')}
        shape="square"
        size={56}
        onPress={openDirections}
      />
      {isRidingHere ? (
        <Button
          label={t('detail.backToSession')}
          icon={Timer}
          onPress={() => navigation.navigate('ActiveSession')}
          style={{ flex: 1 }}
        />
      ) : (
        <Button
          label={t('detail.checkIn')}
          icon={MapPinCheck}
          disabled={park.status !== 'approved'}
          onPress={() => navigation.navigate('CheckIn', { parkId: park.id })}
          style={{ flex: 1 }}
        />
      )}
    </Row>
  );
}
