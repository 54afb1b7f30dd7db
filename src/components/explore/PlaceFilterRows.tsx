import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DividedList, Divider, Icon, Text, Touchable, useIsLargeText } from '@/components/ui';
import { spacing } from '@/constants';
import { useCountryFacets, useStateFacets } from '@/hooks/explore/useFacets';
import { useFormat } from '@/hooks/useFormat';
import type { Place } from '@/lib/parks/filters';
import type { PlaceLevel } from './PlacePickers';

interface LevelRowProps {
  level: PlaceLevel;
  name?: string;
  parkCount?: number;
  disabled?: boolean;
  onOpen: (level: PlaceLevel) => void;
}

function LevelRow({ level, name, parkCount, disabled, onOpen }: LevelRowProps) {
  const { t } = useTranslation('explore');
  const { formatNumber } = useFormat();
  const isLargeText = useIsLargeText();
  const value = name ?? t('places.any');
  return (
    <Touchable
      aria-label={`${t(`places.${level}`)}, ${value}`}
      disabled={disabled}
      onPress={() => onOpen(level)}
      style={styles.row}
    >
      <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
        <Text color="textSecondary" style={styles.level}>
          {t(`places.${level}`)}
        </Text>
        <Text variant="bodyStrong" style={styles.value}>
          {value}
        </Text>
      </View>
      {parkCount !== undefined && (
        <Text variant="caption" color="textSecondary">
          {formatNumber(parkCount)}
        </Text>
      )}
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

interface PlaceFilterRowsProps {
  place: Place | null;
  onOpen: (level: PlaceLevel) => void;
}

export function PlaceFilterRows({ place, onOpen }: PlaceFilterRowsProps) {
  const { formatCountry } = useFormat();
  const country = useCountryFacets().data?.items.find((facet) => facet.country === place?.country);
  const state = useStateFacets(place?.country).data?.items.find(
    ({ id }) => id === place?.state?.id,
  );
  return (
    <View>
      <Divider />
      <DividedList>
        <LevelRow
          level="country"
          name={place ? formatCountry(place.country) : undefined}
          parkCount={country?.parkCount}
          onOpen={onOpen}
        />
        <LevelRow
          level="state"
          name={place?.state?.name}
          parkCount={state?.parkCount}
          disabled={!place}
          onOpen={onOpen}
        />
        <LevelRow
          level="city"
          name={place?.city?.name}
          parkCount={place?.city?.parkCount}
          onOpen={onOpen}
        />
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  inlineTexts: { flexDirection: 'row', gap: spacing.sm },
  level: { minWidth: 72 },
  value: { flexShrink: 1 },
});
