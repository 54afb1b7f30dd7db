import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useNearbyParks } from '@/hooks/community/useSubmissions';
import { useFormat } from '@/hooks/useFormat';
import { type Coordinates, getDistanceMeters } from '@/lib/geo/distance';

const DUPLICATE_RADIUS_METERS = 150;

/** Names the listed park nearest to `pin`, if it is close enough to be the same one. */
export function DuplicateWarning({ pin }: { pin: Coordinates }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { formatDistance } = useFormat();
  const [park] = useNearbyParks(pin, DUPLICATE_RADIUS_METERS).data ?? [];
  if (!park) return null;
  const distance = formatDistance(getDistanceMeters(pin, park));
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('submit.duplicate', { name: park.name, distance })}
      actionLabel={t('submit.viewDuplicate')}
      onAction={() => navigation.navigate('ParkDetail', { parkId: park.id })}
    />
  );
}
