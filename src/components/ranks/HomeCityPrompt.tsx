import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CityField } from '@/components/places';
import { EmptyState } from '@/components/ui';
import { spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';
import { useSetHomeCity } from '@/hooks/ranks/useSetHomeCity';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

/** Stands in for the local leaderboard until the rider has a home city. */
export function HomeCityPrompt() {
  const { t } = useTranslation('ranks');
  const { homeCountry } = useMe();
  const { mutate: setHomeCity, error } = useSetHomeCity();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        title={t('homeCity.title')}
        message={t('homeCity.message')}
        sky="ocean"
        terrain="stairs"
        icon={MapPin}
      >
        <View style={styles.field}>
          <CityField
            label={t('homeCity.label')}
            hint={t('homeCity.hint')}
            country={homeCountry}
            value={null}
            error={error ? getErrorMessage(error) : undefined}
            onChange={(city) => city && setHomeCity(city.id)}
          />
        </View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', marginTop: spacing.md },
  content: { paddingHorizontal: spacing.screen },
});
