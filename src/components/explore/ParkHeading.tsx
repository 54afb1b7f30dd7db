import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants';
import { useFormatPlace } from '@/hooks/explore/useFormatPlace';
import { useFormat } from '@/hooks/useFormat';
import { useLocation } from '@/hooks/useLocation';
import type { ParkDetail } from '@/lib/api/parks';
import { getDistanceMeters } from '@/lib/geo/distance';
import { RatingSummary } from './RatingSummary';

const LONG_NAME_LENGTH = 32;

export function ParkHeading({ park }: { park: ParkDetail }) {
  const { t } = useTranslation('explore');
  const { formatDistance } = useFormat();
  const formatPlace = useFormatPlace();
  const { position } = useLocation();
  const { status } = park;
  const details = [
    formatPlace(park),
    position && formatDistance(getDistanceMeters(position, park)),
  ];
  return (
    <>
      <Stack>
        <Text
          role="heading"
          variant="title"
          align="left"
          style={park.name.length > LONG_NAME_LENGTH ? styles.longName : styles.name}
        >
          {park.name}
        </Text>
        <Row wrap justify="space-between" style={styles.details}>
          <Text color="textSecondary" style={styles.place}>
            {details.filter(Boolean).join(' · ')}
          </Text>
          <RatingSummary park={park} />
        </Row>
      </Stack>
      {(status === 'pending' || status === 'rejected' || status === 'closed') && (
        <Banner tone="warning" icon={CircleAlert} message={t(`detail.status.${status}`)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 32, lineHeight: 37 },
  longName: { fontSize: 26, lineHeight: 31 },
  details: { rowGap: spacing.xxs },
  place: { flexShrink: 1 },
});
