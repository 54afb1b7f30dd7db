import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { ParkLocationMap } from '@/components/map/ParkLocationMap';
import { Icon, Row, SectionHeader, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useLocation } from '@/hooks/useLocation';
import type { Park } from '@/lib/api/parks';
import { getCompassDirection, getDistanceMeters } from '@/lib/geo/distance';

export function ParkLocationSection({ park }: { park: Park }) {
  const { t } = useTranslation('explore');
  const { formatDistance } = useFormat();
  const { position } = useLocation();
  return (
    <>
      <SectionHeader title={t('detail.location')} />
      <ParkLocationMap park={park} />
      {position && (
        <Row>
          <Icon icon={Compass} size={18} color="accentText" />
          <Text variant="control" style={{ flex: 1 }}>
            {t(`compass.${getCompassDirection(position, park)}`, {
              distance: formatDistance(getDistanceMeters(position, park)),
            })}
          </Text>
        </Row>
      )}
      <Text variant="caption" color="textSecondary">
        {t('detail.credit')}
      </Text>
    </>
  );
}
