import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Row, Stack, Text, useIsLargeText } from '@/components/ui';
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
  const isLongName = park.name.length > LONG_NAME_LENGTH;
  const isRatingBelow = useIsLargeText() || isLongName;
  const details = [
    formatPlace(park),
    position && formatDistance(getDistanceMeters(position, park)),
  ];
  return (
    <>
      <Stack>
        <Row align="flex-start" gap="md">
          <Text
            role="heading"
            variant="title"
            align="left"
            style={[styles.name, isLongName && styles.longName]}
          >
            {park.name}
          </Text>
          {!isRatingBelow && (
            <View style={styles.rating}>
              <RatingSummary park={park} />
            </View>
          )}
        </Row>
        <Text color="textSecondary">{details.filter(Boolean).join(' · ')}</Text>
        {isRatingBelow && <RatingSummary park={park} />}
      </Stack>
      {(status === 'pending' || status === 'rejected' || status === 'closed') && (
        <Banner tone="warning" icon={CircleAlert} message={t(`detail.status.${status}`)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, fontSize: 32, lineHeight: 37 },
  longName: { fontSize: 26, lineHeight: 31 },
  rating: { paddingTop: spacing.md },
});
