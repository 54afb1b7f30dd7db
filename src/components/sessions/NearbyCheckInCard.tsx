import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActionSheet, Button, Card, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants';
import { useNearestParks } from '@/hooks/explore/useParkList';
import { useActiveSession } from '@/hooks/sessions/useOutbox';
import { useFormat } from '@/hooks/useFormat';
import { useLocation } from '@/hooks/useLocation';
import { getDistanceMeters } from '@/lib/geo/distance';
import { CHECK_IN_RADIUS_METERS } from '@/lib/sessions/limits';

const MIN_TEXT_WIDTH = 90;

function useParksInRange() {
  const { position } = useLocation();
  const parks = useNearestParks();
  if (!position) return [];
  return parks
    .map((park) => ({ park, distanceMeters: getDistanceMeters(position, park) }))
    .filter(({ distanceMeters }) => distanceMeters <= CHECK_IN_RADIUS_METERS);
}

/** Offers a check-in at the park that the rider is standing at, or a choice between several. */
export function NearbyCheckInCard() {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const { formatDistance } = useFormat();
  const { fontScale } = useWindowDimensions();
  const activeSession = useActiveSession();
  const parksInRange = useParksInRange();
  const [isChoosing, setIsChoosing] = useState(false);
  const nearestPark = parksInRange[0]?.park;
  if (activeSession || !nearestPark) return null;

  const hasChoice = parksInRange.length > 1;
  const checkIn = (parkId: string) => navigation.navigate('CheckIn', { parkId });
  return (
    <Card outline="accentText" style={styles.card}>
      <Row gap="md" wrap>
        <Stack gap="xxs" style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="label" color="accentText">
            {t('nearby.title')}
          </Text>
          <Text variant="numeral" numberOfLines={2}>
            {hasChoice ? t('nearby.parkCount', { count: parksInRange.length }) : nearestPark.name}
          </Text>
        </Stack>
        <Button
          size="small"
          icon={MapPinCheck}
          label={t('checkIn.action')}
          aria-label={
            hasChoice ? t('nearby.choose') : t('nearby.checkInAt', { parkName: nearestPark.name })
          }
          onPress={() => (hasChoice ? setIsChoosing(true) : checkIn(nearestPark.id))}
        />
      </Row>
      <ActionSheet
        visible={isChoosing}
        title={t('nearby.question')}
        onClose={() => setIsChoosing(false)}
        actions={parksInRange.map(({ park, distanceMeters }) => ({
          label: `${park.name} · ${formatDistance(distanceMeters)}`,
          icon: MapPinCheck,
          onPress: () => checkIn(park.id),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs, paddingVertical: spacing.md, paddingRight: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1 },
});
